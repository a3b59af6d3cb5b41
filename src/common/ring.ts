import type {Position} from 'geojson';
import {METRES_PER_DEGREE, RADIANS} from './geo';
import type {Zone} from './zone';

const RING_POINTS = 128;

/** A closed, clockwise ring on the sphere. Its longitudes run on past ±180 rather than wrap. */
export function ringAround({lat, lon, radiusM}: Zone): Position[] {
  const arc = (radiusM / METRES_PER_DEGREE) * RADIANS;
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  return Array.from({length: RING_POINTS + 1}, (_, index) => {
    const bearing = (2 * Math.PI * (index % RING_POINTS)) / RING_POINTS;
    const sinThere =
      sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(bearing);
    const east = Math.atan2(
      Math.sin(bearing) * Math.sin(arc) * cosLat,
      Math.cos(arc) - sinLat * sinThere,
    );
    return [lon + east / RADIANS, Math.asin(sinThere) / RADIANS];
  });
}
