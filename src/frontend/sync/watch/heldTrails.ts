import {EventEmitter} from 'eventemitter3';
import type {Cursor} from '../../../common/schemas/tracking';
import type {TrailPoint} from '../../../common/tracking/trace';
import type {TrailPatch} from '../../../common/wire/patches';

export type TrailListener = {
  /** Everything given so far is void. */
  reset(): void;
  apply(patches: TrailPatch[]): void;
};

export type HeldTrails = {
  /** How far into the search's log these trails reach. */
  cursor(): Cursor | null;
  /**
   * Changes nothing and returns false if a patch starts beyond the points
   * held: bridging that gap could shade ground that nobody walked.
   */
  apply(patches: TrailPatch[], upTo: Cursor): boolean;
  reset(): void;
  /** All that is held, as one patch for each participation. */
  all(): TrailPatch[];
  pointCount(): number;
  /** Replays what is held, then passes on each change. */
  listen(listener: TrailListener): () => void;
};

export function createHeldTrails(): HeldTrails {
  const changes = new EventEmitter<{reset: []; apply: [TrailPatch[]]}>();
  const bySlot = new Map<number, TrailPoint[]>();
  let cursor: Cursor | null = null;

  function fits(patches: TrailPatch[]): boolean {
    const lengths = new Map<number, number>();
    return patches.every(({slot, from, points}) => {
      const length = lengths.get(slot) ?? bySlot.get(slot)?.length ?? 0;
      lengths.set(slot, from + points.length);
      return from <= length;
    });
  }

  const all = () =>
    [...bySlot].map(([slot, points]) => ({slot, from: 0, points: [...points]}));

  return {
    cursor: () => cursor,
    apply(patches, {epoch, seq}) {
      if (!fits(patches)) return false;
      for (const {slot, from, points} of patches) {
        const held = bySlot.get(slot) ?? [];
        bySlot.set(slot, held);
        held.length = from;
        for (const point of points) held.push(point);
      }
      cursor = {epoch, seq};
      if (patches.length > 0) changes.emit('apply', patches);
      return true;
    },
    reset() {
      if (!cursor) return;
      cursor = null;
      bySlot.clear();
      changes.emit('reset');
    },
    all,
    pointCount: () =>
      [...bySlot.values()].reduce((sum, {length}) => sum + length, 0),
    listen(listener) {
      const reset = () => listener.reset();
      const apply = (patches: TrailPatch[]) => listener.apply(patches);
      reset();
      if (bySlot.size > 0) apply(all());
      changes.on('reset', reset).on('apply', apply);
      return () => void changes.off('reset', reset).off('apply', apply);
    },
  };
}
