import {
  chooseTrails,
  MAX_TRAILS,
  type TrailOwner,
} from '../../../common/trails/cap';
import type {Subject} from './focus';
import type {Track} from './tracks';

export type DrawnTrails = {
  /** How many people have a trail within the time window. */
  total: number;
  /** Those within the cap, or null when everyone is. The same set until it changes. */
  drawn: ReadonlySet<string> | null;
};

export function nextDrawnTrails(
  {drawn}: DrawnTrails,
  tracks: ReadonlyMap<number, Track>,
  viewer: Subject | null,
  since: number,
  now: number,
): DrawnTrails {
  const latest = new Map<string, number>();
  const note = ({trail: {vertices}, userId}: Track) => {
    const at = vertices[vertices.length - 1]?.at ?? -1;
    if (userId && at >= (latest.get(userId) ?? since)) latest.set(userId, at);
  };
  tracks.forEach(note);
  viewer?.trails.forEach(trail => note({trail, userId: viewer.userId}));
  if (latest.size <= MAX_TRAILS) return {total: latest.size, drawn: null};

  const owners: TrailOwner[] = [];
  latest.forEach((latestAt, userId) =>
    owners.push({userId, latestAt, isViewer: userId === viewer?.userId}),
  );
  const chosen = chooseTrails(owners, drawn ?? new Set(), now);
  const isSame = [...chosen].every(userId => drawn?.has(userId));
  return {total: latest.size, drawn: isSame ? drawn : chosen};
}
