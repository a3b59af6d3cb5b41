import {indexAt} from '../trails/bisect';
import type {Trail} from '../trails/trail';
import type {Zone} from '../zone';
import {createGrid, type Grid} from './grid';
import {forEachGroundStep} from './swath';

/** How much of a zone some trails have walked, overlap counted once. */
export type Coverage = {
  grid: Grid;
  /**
   * Counts the points not yet counted, `budget` of them at most, and takes back
   * those before `since`, which may only grow. Returns whether none are left.
   */
  count(trails: Iterable<Trail>, since: number, budget: number): boolean;
  /** Takes back a trail's points from `index` on. Call it before they are replaced. */
  takeBack(trail: Trail, index: number): void;
  walkedFraction(): number;
};

export function createCoverage(zone: Zone, swathM: number): Coverage {
  const grid = createGrid(zone, swathM);
  const counted = new Map<Trail, {from: number; to: number}>();

  function stamp({points}: Trail, from: number, to: number, change: 1 | -1) {
    forEachGroundStep(points, from, to, (start, end) =>
      grid.stamp(start, end, change),
    );
  }

  return {
    grid,

    count(trails, since, budget) {
      let isDone = true;
      for (const trail of trails) {
        const {points} = trail;
        let range = counted.get(trail);
        if (!range) counted.set(trail, (range = {from: 0, to: 0}));
        if ((points[range.from]?.at ?? since) < since) {
          const from = indexAt(points, since);
          stamp(trail, range.from, Math.min(from, range.to), -1);
          range.from = from;
          range.to = Math.max(from, range.to);
        }
        if (range.to === points.length) continue;
        const to = Math.min(points.length, range.to + budget);
        stamp(trail, range.to, to, 1);
        budget -= to - range.to;
        range.to = to;
        if (to < points.length) isDone = false;
      }
      return isDone;
    },

    takeBack(trail, index) {
      const range = counted.get(trail);
      if (!range || index >= range.to) return;
      stamp(trail, Math.max(index, range.from), range.to, -1);
      range.from = Math.min(index, range.from);
      range.to = index;
    },

    walkedFraction: () => grid.walkedCells / grid.zoneCells,
  };
}
