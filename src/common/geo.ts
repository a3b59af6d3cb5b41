export type LatLon = {lat: number; lon: number};

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Brings a longitude, or a difference of two, into -180..180. */
export function wrapLon(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Haversine distance. */
export function distanceM(a: LatLon, b: LatLon): number {
  const alongLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const alongLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const shrink = Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS);
  const halfChord = Math.sqrt(alongLat ** 2 + shrink * alongLon ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** The place so many metres east and north of `from`. Meant for the size of a search. */
export function offsetBy(from: LatLon, eastM: number, northM: number): LatLon {
  const metresPerLon = METRES_PER_DEGREE * Math.cos(from.lat * RADIANS);
  return {
    lat: from.lat + northM / METRES_PER_DEGREE,
    lon: wrapLon(from.lon + eastM / metresPerLon),
  };
}

/** The most that `coarsen` moves a point, rounded up. */
export const COARSE_ERROR_M = 800;

/** Two decimals, about a kilometre: enough to find neighbours, too little to find a home. */
export function coarsenDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export function coarsen({lat, lon}: LatLon): LatLon {
  return {lat: coarsenDegrees(lat), lon: coarsenDegrees(lon)};
}
