import type {Position} from 'geojson';
import {distanceM, wrapLon, type LatLon} from '../geo';
import {Link, type TrailPoint} from '../tracking/trace';

export const SIMPLIFY_M = 5;

/** A point that is drawn. Its `link` describes the segment that ends at it. */
export type Vertex = {
  position: Position;
  at: number;
  link: Link;
  /** Its place in `Trail.points`. */
  index: number;
  /** The drawn length of the trail up to it. */
  lengthM: number;
};

/** One participation's points, and the same simplified to one per 5 m. */
export type Trail = {
  readonly nearLon: number;
  readonly points: TrailPoint[];
  readonly vertices: Vertex[];
};

export type TrailLine = {isGround: boolean; positions: Position[]};

/** Longitudes are kept near `nearLon`, past ±180 if need be, so no line circles the globe. */
export function toPosition({lat, lon}: LatLon, nearLon: number): Position {
  const offset = lon - nearLon;
  return [Math.abs(offset) <= 180 ? lon : nearLon + wrapLon(offset), lat];
}

export function createTrail(nearLon: number): Trail {
  return {nearLon, points: [], vertices: []};
}

export function trailOf(
  points: readonly TrailPoint[],
  nearLon = points[0]?.lon ?? 0,
): Trail {
  const trail = createTrail(nearLon);
  patchTrail(trail, 0, points);
  return trail;
}

function addVertex({points, vertices, nearLon}: Trail, index: number): void {
  const point = points[index]!;
  if (point.link === Link.stray) return;
  let last = vertices[vertices.length - 1];
  const link = last ? point.link : Link.start;
  let lengthM = last?.lengthM ?? 0;
  if (last && link !== Link.start) {
    // A line always ends at its latest point, which gives way to the next while it is too close.
    const before = vertices[vertices.length - 2];
    if (before && last.link === link && lengthM - before.lengthM < SIMPLIFY_M) {
      vertices.pop();
      last = before;
    }
    lengthM = last.lengthM + distanceM(points[last.index]!, point);
  }
  const position = toPosition(point, nearLon);
  vertices.push({position, at: point.at, link, index, lengthM});
}

/** How many of the points now held would stay as they are under this patch. */
export function countKept(
  trail: Trail,
  from: number,
  points: readonly TrailPoint[],
): number {
  const end = Math.min(trail.points.length, from + points.length);
  let kept = Math.min(from, end);
  for (; kept < end; kept++) {
    const held = trail.points[kept]!;
    const {lat, lon, at, link} = points[kept - from]!;
    const isSamePlace = held.lat === lat && held.lon === lon;
    if (!isSamePlace || held.at !== at || held.link !== link) break;
  }
  return kept;
}

/** Keeps the first `from` points, then appends `points`. Costs only what changes. */
export function patchTrail(
  trail: Trail,
  from: number,
  points: readonly TrailPoint[],
): void {
  const {points: held, vertices} = trail;
  const kept = countKept(trail, from, points);
  let next = kept;
  if (kept < held.length) {
    held.length = kept;
    while ((vertices.at(-1)?.index ?? -1) >= kept) vertices.pop();
    next = (vertices.at(-1)?.index ?? -1) + 1;
  }
  // Nothing may be joined across points that never arrived.
  let isAfterHole = from > kept;
  for (let index = Math.max(0, kept - from); index < points.length; index++) {
    const point = points[index]!;
    const mustBreak = isAfterHole && point.link !== Link.stray;
    held.push(mustBreak ? {...point, link: Link.start} : point);
    if (mustBreak) isAfterHole = false;
  }
  for (; next < held.length; next++) addVertex(trail, next);
}

/** The length of the lines that are drawn: gaps between them do not count. */
export function trailLengthM({vertices}: Trail): number {
  return vertices.at(-1)?.lengthM ?? 0;
}

/**
 * The segments that end at the vertices `from` up to `to`, as lines. A line
 * also ends where it starts or stops shading ground.
 */
export function trailLines(
  {vertices}: Trail,
  from = 0,
  to = vertices.length,
): TrailLine[] {
  const lines: TrailLine[] = [];
  let positions: Position[] = [];
  let lineLink: Link = Link.start;
  for (let index = from; index < to; index++) {
    const {link, position} = vertices[index]!;
    if (link !== lineLink) {
      lineLink = link;
      positions = [];
      if (link !== Link.start) {
        positions.push(vertices[index - 1]!.position);
        lines.push({isGround: link === Link.ground, positions});
      }
    }
    positions.push(position);
  }
  return lines;
}
