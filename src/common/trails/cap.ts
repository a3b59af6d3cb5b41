import {MINUTE_MS} from '../time';

export const MAX_TRAILS = 60;

/** Fixes this young count as equally recent, or trails would swap with every upload. */
const CURRENT_MS = MINUTE_MS;

export type TrailOwner = {userId: string; isViewer: boolean; latestAt: number};

/** Whose trails are drawn: the viewer's, and those with the latest fixes. `drawn` wins ties. */
export function chooseTrails(
  owners: readonly TrailOwner[],
  drawn: ReadonlySet<string>,
  now: number,
): Set<string> {
  const ranked = owners.map(({userId, isViewer, latestAt}) => ({
    userId,
    latestAt,
    rank: isViewer ? now : Math.min(latestAt, now - CURRENT_MS),
    isDrawn: drawn.has(userId) ? 1 : 0,
  }));
  ranked.sort(
    (a, b) =>
      b.rank - a.rank || b.isDrawn - a.isDrawn || b.latestAt - a.latestAt,
  );
  return new Set(ranked.slice(0, MAX_TRAILS).map(({userId}) => userId));
}
