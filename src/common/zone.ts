import {distanceM, type LatLon} from './geo';

export type Zone = LatLon & {radiusM: number};

/** Searchers are followed a little past the circle, so that walking its edge counts. */
export const TRACKED_RADIUS_FACTOR = 1.2;

export function isInTrackedArea(zone: Zone, place: LatLon): boolean {
  return distanceM(zone, place) <= zone.radiusM * TRACKED_RADIUS_FACTOR;
}

/** The proximity rule: whether someone at `place` is told about this zone. */
export function isWithinReach(
  zone: Zone,
  place: LatLon,
  notifyRadiusM: number,
): boolean {
  return distanceM(zone, place) <= notifyRadiusM + zone.radiusM;
}
