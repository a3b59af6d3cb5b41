import {MINUTE_MS, SECOND_MS} from '../../common/time';
import {IDLE_AFTER_MS} from '../../common/tracking/presence';
import {isInTrackedArea} from '../../common/zone';
import {isPrivate} from './privacy';
import type {Recording} from './recording';

/** Longer than a still browser's silence, which is broken after 10 s. */
const WEAK_AFTER_MS = 15 * SECOND_MS;
const WARN_OF_WEAK_AFTER_MS = 30 * SECOND_MS;
/** Under trees GPS comes and goes, and a pocket should not buzz each time. */
const WARN_AT_MOST_EVERY_MS = 5 * MINUTE_MS;
const ASK_AFTER_IDLE_MS = 30 * MINUTE_MS;

export type Status =
  'locating' | 'outside' | 'private' | 'weak' | 'still' | 'recording';

/** What the searcher most needs to know about their trail. */
export function statusAt(recording: Recording, now: number): Status {
  const {here, zone, privacy, goodFixAt, lastMoveAt} = recording;
  if (here && !isInTrackedArea(zone, here)) return 'outside';
  if (here && isPrivate(privacy.circles, here)) return 'private';
  if (now - goodFixAt >= WEAK_AFTER_MS) return 'weak';
  if (!here) return 'locating';
  return now - lastMoveAt >= IDLE_AFTER_MS ? 'still' : 'recording';
}

function isWeakGpsWarningDue(recording: Recording, now: number): boolean {
  const {goodFixAt, warnedOfWeakGpsAt: warnedAt} = recording;
  return (
    statusAt(recording, now) === 'weak' &&
    now - goodFixAt >= WARN_OF_WEAK_AFTER_MS &&
    (warnedAt === null ||
      (warnedAt < goodFixAt && now - warnedAt >= WARN_AT_MOST_EVERY_MS))
  );
}

/** Asked once for each long rest. Moving outside the zone or in private does not end a rest. */
function isStillSearchingDue(recording: Recording, now: number): boolean {
  const {lastMoveAt, askedIfSearchingAt: askedAt} = recording;
  return (
    now - lastMoveAt >= IDLE_AFTER_MS + ASK_AFTER_IDLE_MS &&
    (askedAt === null || askedAt < lastMoveAt)
  );
}

type Reminder = {
  name: 'weakGps' | 'stillSearching';
  /** Saving this keeps it from being given again. */
  note: Partial<Recording>;
};

export function reminderDue(
  recording: Recording,
  now: number,
): Reminder | null {
  if (isWeakGpsWarningDue(recording, now)) {
    return {name: 'weakGps', note: {warnedOfWeakGpsAt: now}};
  }
  return isStillSearchingDue(recording, now)
    ? {name: 'stillSearching', note: {askedIfSearchingAt: now}}
    : null;
}

/** Null when the device has gone quiet, since its last figure no longer holds. */
export function accuracyAt(recording: Recording, now: number): number | null {
  return now - recording.heardAt < WEAK_AFTER_MS ? recording.accuracyM : null;
}
