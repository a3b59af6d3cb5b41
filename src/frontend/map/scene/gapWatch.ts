import {
  findGap,
  GAP_COUNT,
  shrinkToUnwalked,
  toGap,
  type Circle,
  type Gap,
} from '../../../common/ground/gaps';
import type {Grid} from '../../../common/ground/grid';

/** The least time between two routine searches, in updates. */
const REST = 10;
/** A gap left with less of its width than this is replaced at once. */
const OVERRUN = 0.75;

export type GapWatch = {
  /** Largest first, and the same array until they change. */
  update(): Gap[];
  /** Drops the gaps. The next update finds them afresh. */
  clear(): Gap[];
};

/**
 * Keeps the largest gaps current. New ground only shrinks gaps, so the largest
 * stay the largest until it touches one, or until ground is taken back.
 */
export function createGapWatch(grid: Grid): GapWatch {
  let circles: Circle[] | null = null;
  let gaps: Gap[] = [];
  /** What the search under way has found, at one gap for each update. */
  let found: Circle[] | null = null;
  let isTouched = false;
  let freedCount = 0;
  let rested = REST;

  function show(next: Circle[]): void {
    circles = next.sort((a, b) => b.radius - a.radius);
    gaps = circles.map(circle => toGap(grid, circle));
  }

  function startSearch(): void {
    found = [];
    isTouched = false;
    freedCount = grid.blocks.freedCount;
  }

  function findNext(soFar: Circle[]): void {
    const circle = findGap(grid, soFar);
    if (circle && soFar.push(circle) < GAP_COUNT) return;
    show(soFar);
    found = null;
  }

  /** No gap may lie over walked ground, not even until the next search. */
  function trim(current: Circle[]): void {
    const left = current.map(circle => shrinkToUnwalked(grid, circle));
    if (left.every((circle, index) => circle === current[index])) return;
    isTouched = true;
    if (left.some(({radius}, i) => radius < current[i]!.radius * OVERRUN)) {
      circles = null;
    } else show(left);
  }

  return {
    update() {
      const isOutdated = isTouched || grid.blocks.freedCount !== freedCount;
      if (++rested > REST && isOutdated && !found) {
        startSearch();
        rested = 0;
      }
      if (found) findNext(found);
      if (circles) trim(circles);
      if (!circles) {
        startSearch();
        while (found) findNext(found);
      }
      return gaps;
    },

    clear() {
      circles = found = null;
      if (gaps.length > 0) gaps = [];
      return gaps;
    },
  };
}
