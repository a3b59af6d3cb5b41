import type {Position} from 'geojson';
import {MINUTE_MS, SECOND_MS} from '../../../common/time';
import {Link} from '../../../common/tracking/trace';
import {indexAt} from '../../../common/trails/bisect';
import {toPosition, type Trail} from '../../../common/trails/trail';

/** Far shorter than the 15 s between uploads: a marker spends most of its time on the last fix. */
export const GLIDE_MS = 3 * SECOND_MS;
/** A longer walk than this is a backlog, which is not replayed. */
const LONGEST_WALK_MS = MINUTE_MS;

export type Glide = {path: Position[]; startedAt: number};

/** The way walked after `sinceAt`, or null if it is long or broken, so the marker must jump. */
export function wayAfter(trail: Trail, sinceAt: number): Position[] | null {
  const {points, nearLon} = trail;
  const latestAt = points.at(-1)?.at ?? 0;
  if (latestAt <= sinceAt || latestAt - sinceAt > LONGEST_WALK_MS) return null;
  const way = points.slice(indexAt(points, sinceAt + 1));
  return way.some(({link}) => link === Link.start)
    ? null
    : way.map(point => toPosition(point, nearLon));
}

/** A position on the path, and the part of the path that is still ahead of it. */
export function glideAt(
  {path, startedAt}: Glide,
  now: number,
): {position: Position; ahead: Position[]} {
  const progress = (now - startedAt) / GLIDE_MS;
  if (progress < 0 || progress >= 1) return {position: path.at(-1)!, ahead: []};
  const along = progress * (path.length - 1);
  const index = Math.floor(along);
  const between = (axis: number) => {
    const from = path[index]![axis]!;
    const value = from + (path[index + 1]![axis]! - from) * (along - index);
    return Math.round(value * 1e6) / 1e6;
  };
  return {position: [between(0), between(1)], ahead: path.slice(index + 1)};
}
