import type {TrailPoint} from '../../../common/tracking/trace';
import {patchTrail} from '../../../common/trails/trail';
import {createHistory} from './history';
import {createRecent} from './recent';
import type {Source} from './source';
import {SLIDE_MS, type Horizon} from './timeWindow';
import {countBefore, type Track} from './tracks';

/** More new vertices than this in one update mean that the history is loading. */
const LOADING_VERTICES = 3000;

export type Lines = {
  historySources: Source[];
  recentSources: Source[];
  /** Replaces a track's points from `kept` on, and notes what must be redrawn. */
  patch(track: Track, kept: number, from: number, points: TrailPoint[]): void;
  /** Marks a whole track as out of date. */
  invalidate(track: Track): void;
  update(horizon: Horizon): void;
};

/** Everyone's trails and ground. Sends each change to the fewest and smallest sources. */
export function createLines(tracks: ReadonlyMap<number, Track>): Lines {
  const history = createHistory(tracks);
  const recent = createRecent(tracks);
  let brightSince = Infinity;
  /** Old vertices appended since the last update, and since the history was last drawn. */
  let added = 0;
  let undrawn = 0;
  /** The window that the history shows, or null if it shows something that is no longer true. */
  let drawnSince: number | null = null;

  /** Redrawing after every page would be quadratic, so a loading history waits until it doubles. */
  function mayWait({since}: Horizon): boolean {
    return (
      added > LOADING_VERTICES &&
      since === drawnSince &&
      2 * undrawn < countBefore(tracks.values(), Infinity)
    );
  }

  function invalidate(from: number, to: number): void {
    history.invalidate(from, to);
    recent.invalidate();
  }

  return {
    historySources: history.sources,
    recentSources: recent.sources,

    patch(track, kept, from, points) {
      const {vertices, points: held} = track.trail;
      const oldCount = vertices.length;
      const oldEnd = vertices[oldCount - 1];
      const droppedUntil = kept < held.length ? held.at(-1)!.at : null;
      patchTrail(track.trail, from, points);
      const latestAt = held.at(-1)?.at ?? 0;

      if (droppedUntil !== null) {
        drawnSince = null;
        // The vertex at the cut may change too.
        const intact = vertices.findLast(({index}) => index < kept - 1);
        invalidate(intact?.at ?? 0, Math.max(droppedUntil, latestAt));
        return;
      }
      const isEndReplaced = vertices[oldCount - 1] !== oldEnd;
      const first = isEndReplaced ? oldCount - 1 : oldCount;
      const changedAt = (isEndReplaced ? oldEnd : vertices[first])?.at;
      if (changedAt === undefined) return;
      if (changedAt >= brightSince) return recent.append(track, first);
      invalidate(changedAt, latestAt);
      added += vertices.length - first;
    },

    invalidate({trail: {vertices}}) {
      drawnSince = null;
      if (vertices.length > 0) invalidate(vertices[0]!.at, vertices.at(-1)!.at);
    },

    update(horizon) {
      const slide = horizon.brightSince - brightSince;
      const isSmooth = slide >= 0 && slide <= SLIDE_MS;
      if (!isSmooth) recent.invalidate();
      undrawn += added;
      if (!mayWait(horizon)) {
        history.update(horizon);
        drawnSince = horizon.since;
        undrawn = 0;
      }
      added = 0;
      // The tails keep what they hand to the history a little longer, so nothing blinks.
      recent.update(isSmooth ? brightSince : horizon.brightSince);
      brightSince = horizon.brightSince;
    },
  };
}
