import * as v from 'valibot';
import {isUsable, ACCURACY_M} from '../../common/tracking/fix';
import type {Fix, Reading} from '../../common/tracking/fix';
import {MAX_STEP, type Trace} from '../../common/tracking/trace';
import {MINUTE_MS} from '../../common/time';
import {isInTrackedArea, type Zone} from '../../common/zone';
import {
  Circle,
  isPrivate,
  locateStart,
  Privacy,
  somewhereOutside,
  startPrivacy,
  wouldBeJoined,
} from './privacy';
import {NEW_SAMPLER, sample, Sampler, StoredFix} from './sampler';

/** Someone who closed the app without leaving may well open it next at home. */
export const MAY_BE_HOME_AFTER_MS = 30 * MINUTE_MS;

/** One participation, as the phone holds it from Join to Leave. Times are the server's. */
export const Recording = v.object({
  alertId: v.string(),
  participationId: v.string(),
  title: v.string(),
  zone: Circle,
  joinedAt: v.number(),
  sampler: Sampler,
  privacy: Privacy,
  /** The latest fix that was believed, sampled or not. */
  here: v.nullable(StoredFix),
  /** Whether fixes have been held back since the last one that went on the trail. */
  isWithholding: v.boolean(),
  /** The time and accuracy of the latest reading, however poor. */
  heardAt: v.number(),
  accuracyM: v.nullable(v.number()),
  /** The last fix that was accurate enough to shade ground. */
  goodFixAt: v.number(),
  lastMoveAt: v.number(),
  distanceM: v.number(),
  /** A stretch of time with no readings, until the searcher has seen it. */
  gap: v.nullable(v.object({from: v.number(), to: v.number()})),
  /** When the app was last launched or returned to. */
  reopenedAt: v.optional(v.number(), 0),
  warnedOfWeakGpsAt: v.nullable(v.number()),
  askedIfSearchingAt: v.nullable(v.number()),
});
export type Recording = v.InferOutput<typeof Recording>;

export function startRecording(
  {id, title, lat, lon, radiusM}: Zone & {id: string; title: string},
  participationId: string,
  now: number,
  privacy: Privacy,
): Recording {
  return {
    alertId: id,
    participationId,
    title,
    zone: {lat, lon, radiusM},
    joinedAt: now,
    sampler: NEW_SAMPLER,
    privacy,
    here: null,
    isWithholding: false,
    heardAt: now,
    accuracyM: null,
    goodFixAt: now,
    lastMoveAt: now,
    distanceM: 0,
    gap: null,
    reopenedAt: 0,
    warnedOfWeakGpsAt: null,
    askedIfSearchingAt: null,
  };
}

/** Notes the silence before `at`, if it was long enough to break the trail. */
function withGapUntil(recording: Recording, at: number): Recording {
  const {heardAt, here, gap} = recording;
  // A slow first fix is not worth telling.
  if (at - heardAt > (here ? MAX_STEP.ms : MAY_BE_HOME_AFTER_MS)) {
    return {...recording, gap: {from: heardAt, to: at}};
  }
  // What looked like silence on return to the app was readings held up on their way.
  return gap?.from === heardAt ? {...recording, gap: null} : recording;
}

/** On launch or on return to the app, which may have been given no readings meanwhile. */
export function resumeRecording(recording: Recording, now: number): Recording {
  return {...withGapUntil(recording, now), reopenedAt: now};
}

/** Stamps by a clock that has since proved fast must not bar the fixes to come. */
export function withNothingAfter(recording: Recording, now: number): Recording {
  return {
    ...recording,
    joinedAt: Math.min(recording.joinedAt, now),
    heardAt: Math.min(recording.heardAt, now),
    goodFixAt: Math.min(recording.goodFixAt, now),
  };
}

/**
 * Whether a reading dated within a long absence stands alone. The OS greets a reopened
 * app with a position that it cached, perhaps at home; held-up readings come in a row.
 */
function mayBeCached(recording: Recording, {at}: Reading): boolean {
  const {heardAt, reopenedAt, here} = recording;
  const mayBeHomeFrom = heardAt + MAY_BE_HOME_AFTER_MS;
  const followsHere = here && at > here.at && at - here.at <= MAX_STEP.ms;
  return (
    reopenedAt >= mayBeHomeFrom &&
    at > heardAt + MAX_STEP.ms &&
    at < mayBeHomeFrom &&
    !followsHere
  );
}

function hear(recording: Recording, reading: Reading, now: number): Recording {
  const at = Math.min(reading.at, now);
  const {heardAt, reopenedAt, privacy} = recording;
  if (!(at >= heardAt)) return recording;
  const {accuracyM} = reading;
  const mayBeHome =
    reopenedAt > heardAt && at - heardAt >= MAY_BE_HOME_AFTER_MS;
  return {
    ...withGapUntil(recording, at),
    privacy: mayBeHome ? startPrivacy(privacy.circles, now, 'here') : privacy,
    heardAt: at,
    accuracyM: accuracyM !== null && accuracyM > 0 ? accuracyM : null,
  };
}

export type Step = {
  recording: Recording;
  /** What the server is to be told. */
  upload?: Fix;
  /** Whether `upload` is part of the trail. */
  isOnTrail?: boolean;
};

function route(recording: Recording, fix: Fix, trace: Trace | null): Step {
  const {zone, privacy} = recording;
  const isHidden = isPrivate(privacy.circles, fix);
  const isWithholding = recording.isWithholding || isHidden;
  if (!isInTrackedArea(zone, fix)) {
    return {
      recording: {...recording, isWithholding},
      upload: isHidden ? somewhereOutside(zone, fix) : fix,
    };
  }
  if (isHidden || (isWithholding && wouldBeJoined(trace, fix))) {
    return {recording: {...recording, isWithholding}};
  }
  return {
    recording: {...recording, isWithholding: false},
    upload: fix,
    isOnTrail: true,
  };
}

/** Decides what becomes of one reading. `trace` is that of the trail so far. */
export function applyReading(
  before: Recording,
  reading: Reading,
  trace: Trace | null,
  now: number,
): Step {
  const {joinedAt} = before;
  if (mayBeCached(before, reading)) {
    const here = isUsable(reading, joinedAt, now) ? reading : before.here;
    return {recording: {...before, here}};
  }
  const {privacy, ...rest} = hear(before, reading, now);
  const heard = {
    ...rest,
    privacy: locateStart(privacy, reading, joinedAt, now),
  };
  if (!isUsable(reading, joinedAt, now)) return {recording: heard};

  const {sampler, verdict} = sample(before.sampler, reading);
  if (verdict === 'outranked') {
    return {recording: {...heard, sampler, accuracyM: before.accuracyM}};
  }
  const isGood = reading.accuracyM <= ACCURACY_M.shadesGround;
  const {here} = before;
  const isLate = here && reading.at < here.at && here.at <= now;
  const recording = {
    ...heard,
    sampler,
    here: isLate ? here : reading,
    goodFixAt: isGood
      ? Math.max(before.goodFixAt, Math.min(reading.at, now))
      : before.goodFixAt,
  };
  return verdict === 'taken' ? route(recording, reading, trace) : {recording};
}
