import {offsetBy, type LatLon} from '../../../src/common/geo';
import {MINUTE_MS, SECOND_MS} from '../../../src/common/time';
import type {Reading} from '../../../src/common/tracking/fix';
import type {Chance} from './chance';

export const READING_EVERY_MS = 2 * SECOND_MS;

/** How much of its error a reading hands on to the next: GPS wanders, it does not jitter. */
const ERROR_MEMORY = 0.96;
const SPIKE = {everyMs: 40 * MINUTE_MS, metres: [70, 150]} as const;
const POOR_SPELL = {
  everyMs: 45 * MINUTE_MS,
  lastsMs: [20 * SECOND_MS, MINUTE_MS],
  accuracyM: [22, 60],
} as const;
const OUTAGE = {
  everyMs: 50 * MINUTE_MS,
  lastsMs: [70 * SECOND_MS, 4 * MINUTE_MS],
} as const;

/** Where the phone is → what its GPS says, or null while it has no signal. */
export type Receiver = (place: LatLon, at: number) => Reading | null;

export function createReceiver(chance: Chance): Receiver {
  const usualM = chance.within([3, 7]);
  const error = {east: 0, north: 0};
  let poorUntil = 0;
  let silentUntil = 0;

  const begins = ({everyMs}: {everyMs: number}) =>
    chance.happens(READING_EVERY_MS / everyMs);
  const wander = (before: number) =>
    before * ERROR_MEMORY + chance.normal() * Math.sqrt(1 - ERROR_MEMORY ** 2);

  return (place, at) => {
    if (begins(OUTAGE)) silentUntil = at + chance.within(OUTAGE.lastsMs);
    if (begins(POOR_SPELL)) poorUntil = at + chance.within(POOR_SPELL.lastsMs);
    if (at < silentUntil) return null;

    error.east = wander(error.east);
    error.north = wander(error.north);
    const accuracyM =
      at < poorUntil
        ? chance.within(POOR_SPELL.accuracyM)
        : usualM * chance.within([0.9, 1.2]);
    const spikeM = begins(SPIKE) ? chance.within(SPIKE.metres) : 0;
    const bearing = chance.within([0, 2 * Math.PI]);
    // Phones state the radius that holds about two fixes in three.
    const deviationM = accuracyM / 1.5;
    const {lat, lon} = offsetBy(
      place,
      error.east * deviationM + Math.sin(bearing) * spikeM,
      error.north * deviationM + Math.cos(bearing) * spikeM,
    );
    return {lat, lon, accuracyM, at};
  };
}
