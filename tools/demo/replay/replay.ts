import {distanceM} from '../../../src/common/geo';
import {TEXT_LENGTH} from '../../../src/common/limits';
import {MINUTE_MS, SECOND_MS} from '../../../src/common/time';
import {isInTrackedArea} from '../../../src/common/zone';
import type {Script, ScriptedSearch} from '../script';
import {cluster} from './cluster';
import {fitZone} from './fitZone';
import type {Recording} from './recordings';

/** Walks further apart than this, edge to edge, are different searches. */
const NEIGHBOURING_M = 1000;
/** How far from its end a walk is when the demo opens. */
const LIVE_M = 200;

function areNeighbours({zone: a}: Recording, {zone: b}: Recording): boolean {
  return distanceM(a, b) <= a.radiusM + b.radiusM + NEIGHBOURING_M;
}

function overlapInTime(a: Recording, b: Recording): boolean {
  return a.from <= b.to && b.from <= a.to;
}

/** The moment of a recording that becomes now. By distance, since many end with a long stand. */
function liveFrom({fixes}: Recording): number {
  const secondHalf = fixes.slice((fixes.length - 1) >> 1).reverse();
  const [end] = secondHalf;
  const away = secondHalf.find(fix => end && distanceM(fix, end) >= LIVE_M);
  return (away ?? secondHalf.at(-1))?.at ?? 0;
}

function* replayScript(
  {readings, from, to}: Recording,
  shiftMs: number,
): Script {
  yield {type: 'join', at: from + shiftMs};
  for (const reading of readings) {
    if (reading.at < from || reading.at > to) continue;
    const at = reading.at + shiftMs;
    yield {type: 'reading', at, reading: {...reading, at}};
  }
  yield {type: 'leave', at: to + shiftMs + SECOND_MS};
}

function titleOf(recordings: Recording[]): string {
  const files = new Set(recordings.map(({file}) => file));
  const letters = [...`Replay of ${[...files].join(', ')}`];
  const {max} = TEXT_LENGTH.title;
  return (
    letters.length > max ? [...letters.slice(0, max - 1), '…'] : letters
  ).join('');
}

export type Replay = ScriptedSearch & {
  /** When its last recording ends. */
  endsAt: number;
  /** Fixes that the largest zone cannot hold. */
  outsideCount: number;
};

function replayTogether(recordings: Recording[], now: number): Replay {
  const shifted = cluster(recordings, overlapInTime).flatMap(team => {
    const shiftMs = now - Math.max(...team.map(liveFrom));
    return team.map(recording => ({recording, shiftMs}));
  });
  const fixes = recordings.flatMap(recording => recording.fixes);
  const zone = fitZone(fixes);
  return {
    alert: {
      category: 'person',
      title: titleOf(recordings),
      description: 'GPS recordings, re-timed to now. Nobody is missing.',
      ...zone,
    },
    raisedAt:
      Math.min(
        ...shifted.map(({recording, shiftMs}) => recording.from + shiftMs),
      ) - MINUTE_MS,
    endsAt: Math.max(
      ...shifted.map(({recording, shiftMs}) => recording.to + shiftMs),
    ),
    outsideCount: fixes.filter(fix => !isInTrackedArea(zone, fix)).length,
    scripts: shifted.map(({recording, shiftMs}) =>
      replayScript(recording, shiftMs),
    ),
  };
}

/** A search for each place. Recordings made at the same time there keep their relative timing. */
export function replaySearches(recordings: Recording[], now: number): Replay[] {
  return cluster(recordings, areNeighbours).map(group =>
    replayTogether(group, now),
  );
}
