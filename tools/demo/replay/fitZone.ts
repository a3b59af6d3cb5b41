import {distanceM, wrapLon, type LatLon} from '../../../src/common/geo';
import {ZONE_RADIUS_M} from '../../../src/common/limits';
import type {Zone} from '../../../src/common/zone';

const MARGIN_M = 30;

function ascending(values: number[]): number[] {
  return values.sort((a, b) => a - b);
}

function median(values: number[]): number {
  return ascending(values)[values.length >> 1] ?? 0;
}

function midrange(values: number[]): number {
  const sorted = ascending(values);
  return ((sorted[0] ?? 0) + (sorted.at(-1) ?? 0)) / 2;
}

/** The circle round a walk, within a zone's limits. A wild point, such as 0, 0, does not move it. */
export function fitZone(places: readonly LatLon[]): Zone {
  // Longitudes are taken relative to one of them, so that a walk may cross the 180th meridian.
  const baseLon = median(places.map(({lon}) => lon));
  const centreOf = (some: readonly LatLon[], average: typeof median) => ({
    lat: average(some.map(({lat}) => lat)),
    lon: wrapLon(
      baseLon + average(some.map(({lon}) => wrapLon(lon - baseLon))),
    ),
  });
  const middle = centreOf(places, median);
  const near = places.filter(
    place => distanceM(middle, place) <= ZONE_RADIUS_M.max,
  );
  const centre = near.length > 0 ? centreOf(near, midrange) : middle;
  const farthestM = near.reduce(
    (most, place) => Math.max(most, distanceM(centre, place)),
    0,
  );
  const radiusM = Math.ceil((farthestM + MARGIN_M) / 10) * 10;
  return {
    ...centre,
    radiusM: Math.min(Math.max(radiusM, ZONE_RADIUS_M.min), ZONE_RADIUS_M.max),
  };
}
