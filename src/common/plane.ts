import {METRES_PER_DEGREE, offsetBy, wrapLon, type LatLon} from './geo';

export type XY = {x: number; y: number};

export type Plane = {
  project(place: LatLon): XY;
  unproject(point: XY): LatLon;
};

/**
 * Flat coordinates around `origin`, good for the size of a search. With no
 * `turn` (in radians), x points east and y north.
 */
export function createPlane(origin: LatLon, unitM = 1, turn = 0): Plane {
  const perLat = METRES_PER_DEGREE / unitM;
  const perLon = perLat * Math.cos((origin.lat * Math.PI) / 180);
  const cos = Math.cos(turn);
  const sin = Math.sin(turn);
  return {
    project({lat, lon}) {
      const east = wrapLon(lon - origin.lon) * perLon;
      const north = (lat - origin.lat) * perLat;
      return {x: east * cos + north * sin, y: north * cos - east * sin};
    },
    unproject: ({x, y}) =>
      offsetBy(
        origin,
        (x * cos - y * sin) * unitM,
        (x * sin + y * cos) * unitM,
      ),
  };
}
