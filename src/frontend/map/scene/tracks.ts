import type {Feature, MultiLineString, Position} from 'geojson';
import {indexAt} from '../../../common/trails/bisect';
import {trailLines, type Trail} from '../../../common/trails/trail';

/** A participation's trail. Without an owner (someone blocked) it only shades ground. */
export type Track = {trail: Trail; userId?: string; colour?: string};

export function linesFeature(
  coordinates: Position[][],
  properties: Feature['properties'],
): Feature<MultiLineString> {
  const geometry = {type: 'MultiLineString', coordinates} as const;
  return {type: 'Feature', properties, geometry};
}

/** Adds a feature for the lines that shade ground, and one for those that do not. */
export function addTrackFeatures(
  features: Feature[],
  {trail, userId, colour}: Track,
  from: number,
  to: number,
): void {
  if (from >= to) return;
  const shading: Position[][] = [];
  const plain: Position[][] = [];
  for (const {isGround, positions} of trailLines(trail, from, to)) {
    (isGround ? shading : plain).push(positions);
  }
  if (shading.length > 0) {
    features.push(linesFeature(shading, {userId, colour, ground: true}));
  }
  if (plain.length > 0 && colour) {
    features.push(linesFeature(plain, {userId, colour, ground: false}));
  }
}

/** Everyone's steps that end in the period `from` up to `to`. */
export function featuresBetween(
  tracks: Iterable<Track>,
  from: number,
  to: number,
): Feature[] {
  const features: Feature[] = [];
  for (const track of tracks) {
    const {vertices} = track.trail;
    const first = indexAt(vertices, from);
    addTrackFeatures(features, track, first, indexAt(vertices, to));
  }
  return features;
}

export function countBefore(tracks: Iterable<Track>, at: number): number {
  let count = 0;
  for (const {trail} of tracks) count += indexAt(trail.vertices, at);
  return count;
}
