import {createCoverage} from '../../../common/ground/coverage';
import type {Gap} from '../../../common/ground/gaps';
import type {Trail} from '../../../common/trails/trail';
import type {Zone} from '../../../common/zone';
import {createGapWatch} from './gapWatch';

/** Points counted in one go: about a frame's work on a phone. */
const POINTS_PER_SLICE = 1500;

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
  const gapWatch = createGapWatch(coverage.grid);
  return {
    takeBack: coverage.takeBack,
    update(trails, since) {
      const isCounting = !coverage.count(trails, since, POINTS_PER_SLICE);
      const gaps = isCounting ? gapWatch.clear() : gapWatch.update();
      return {walkedFraction: coverage.walkedFraction(), isCounting, gaps};
    },
  };
}
