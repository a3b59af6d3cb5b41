import type {Feature, GeoJsonProperties, Geometry, Position} from 'geojson';
import {METRES_PER_DEGREE, type LatLon} from '../../../common/geo';
import type {Zone} from '../../../common/zone';
import type {Overlay} from '../types';

const RING_POINTS = 128;
const RADIANS = Math.PI / 180;

export function feature(
  geometry: Geometry,
  properties: GeoJsonProperties = {},
): Feature {
  return {type: 'Feature', geometry, properties};
}

export function pointAt(
  {lat, lon}: LatLon,
  properties?: GeoJsonProperties,
): Feature {
  return feature({type: 'Point', coordinates: [lon, lat]}, properties);
}

/** A closed ring on the sphere. Its longitudes run on past ±180 rather than wrap. */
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

/** For data that changes seldom, and then through React. */
export function fixedData(features: Feature[]): Overlay['data'] {
  const collection = {type: 'FeatureCollection' as const, features};
  return {getState: () => collection, subscribe: () => () => {}};
}
