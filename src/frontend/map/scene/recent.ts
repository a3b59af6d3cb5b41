import type {Feature} from 'geojson';
import {createSource, type Source} from './source';
import {addTrackFeatures, featuresBetween, type Track} from './tracks';

const UPDATES_PER_FOLD = 10;
/** More arrivals than this are cheaper drawn as whole tails. */
const MAX_ARRIVALS = 150;

export type Recent = {
  sources: Source[];
  /** Draws a track's vertices from `from` on, which have just been appended. */
  append(track: Track, from: number): void;
  /** Marks all that is drawn as out of date. */
  invalidate(): void;
  update(since: number): void;
};

/**
 * The bright last minutes of the trails, and the ground under them. New steps go
 * to a tiny source at once, and are folded into the tails every few seconds.
 */
export function createRecent(tracks: ReadonlyMap<number, Track>): Recent {
  const tails = createSource('tails');
  const arrivals = createSource('arrivals');
  let features: Feature[] = [];
  /** How many of `features` the tails hold too. They stay an update longer, so nothing blinks. */
  let foldedCount = 0;
  let hasChanged = false;
  let isStale = true;
  let updatesSinceFold = 0;
  let tailsSince = 0;

  return {
    sources: [tails, arrivals],

    append(track, from) {
      if (isStale) return;
      addTrackFeatures(features, track, from, track.trail.vertices.length);
      hasChanged = true;
    },

    invalidate() {
      isStale = true;
    },

    update(since) {
      if (isStale || foldedCount > 0) {
        features = isStale ? [] : features.slice(foldedCount);
        foldedCount = 0;
        hasChanged = true;
      }
      const isDue =
        ++updatesSinceFold >= UPDATES_PER_FOLD &&
        (features.length > 0 || since !== tailsSince);
      if (isStale || isDue || features.length > MAX_ARRIVALS) {
        tails.publish(featuresBetween(tracks.values(), since, Infinity));
        tailsSince = since;
        foldedCount = features.length;
        updatesSinceFold = 0;
        isStale = false;
      }
      if (hasChanged) arrivals.publish([...features]);
      hasChanged = false;
    },
  };
}
