import {createCoverage} from '../../../common/ground/coverage';
import {
  findGap,
  GAP_COUNT,
  isStillUnwalked,
  toGap,
  type Circle,
  type Gap,
} from '../../../common/ground/gaps';
import type {Trail} from '../../../common/trails/trail';
import type {Zone} from '../../../common/zone';

/** Points counted in one go: about a frame's work on a phone. */
const POINTS_PER_SLICE = 1500;
/** The least time between two searches for gaps, in updates. */
const GAP_REST = 10;

export type FigureValues = {
  /** Of the zone, 0 to 1. While `isCounting` it is still rising, and there are no gaps. */
  walkedFraction: number;
  isCounting: boolean;
  /** Largest first. */
  gaps: Gap[];
};

export type Figures = {
  takeBack(trail: Trail, index: number): void;
  /** Does one slice of work. `since` may only grow. */
  update(trails: Iterable<Trail>, since: number): FigureValues;
};

/** The percentage and the gaps, worked out a little at a time. */
export function createFigures(zone: Zone, swathM: number): Figures {
  const coverage = createCoverage(zone, swathM);
  const {grid} = coverage;
  let circles: Circle[] | null = null;
  let gaps: Gap[] = [];
  /** What the search under way has found so far. */
  let found: Circle[] | null = null;
  let freedCount = 0;
  let rested = GAP_REST;

  // New ground only shrinks gaps, so the largest stay the largest until it touches them.
  function needsSearch(current: Circle[]): boolean {
    return (
      grid.blocks.freedCount !== freedCount ||
      !current.every(circle => isStillUnwalked(grid, circle))
    );
  }

  function startSearch(): void {
    found = [];
    freedCount = grid.blocks.freedCount;
  }

  function findNext(soFar: Circle[]): void {
    const circle = findGap(grid, soFar);
    if (circle && soFar.push(circle) < GAP_COUNT) return;
    circles = soFar.sort((a, b) => b.radius - a.radius);
    gaps = circles.map(each => toGap(grid, each));
    found = null;
  }

  return {
    takeBack: coverage.takeBack,

    update(trails, since) {
      const isCounting = !coverage.count(trails, since, POINTS_PER_SLICE);
      if (isCounting) {
        circles = found = null;
        if (gaps.length > 0) gaps = [];
      } else if (!circles) {
        startSearch();
        while (found) findNext(found);
      } else {
        if (!found && ++rested > GAP_REST && needsSearch(circles)) {
          startSearch();
          rested = 0;
        }
        if (found) findNext(found);
      }
      return {walkedFraction: coverage.walkedFraction(), isCounting, gaps};
    },
  };
}
