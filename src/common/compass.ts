import type {LatLon} from './geo';
import {createPlane} from './plane';

export const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The direction in which `to` lies, to the nearest 45°. */
export function compassPoint(from: LatLon, to: LatLon): CompassPoint {
  const {x, y} = createPlane(from).project(to);
  const turns = Math.atan2(x, y) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length))!;
}
