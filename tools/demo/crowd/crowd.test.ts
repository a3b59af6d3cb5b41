import {expect, test} from 'vitest';
import {distanceM} from '../../../src/common/geo';
import {START} from '../../../src/common/testing/walks';
import {HOUR_MS, MINUTE_MS} from '../../../src/common/time';
import {MAX_STEP} from '../../../src/common/tracking/trace';
import {streetNetwork} from '../streets/network';
import {stepsOf} from '../script';
import {crowdSearch} from './crowd';

const walksOf = (search, until = START) =>
  search.scripts.map(script => stepsOf(script)(until));
const readingsOf = steps => steps.flatMap(step => step.reading ?? []);

test('the same seed gives the same crowd, and another seed another', () => {
  const [first, again, other] = [7, 7, 8].map(seed =>
    walksOf(crowdSearch(3, START, seed)),
  );
  expect(readingsOf(first[0]).length).toBeGreaterThan(100);
  expect(again).toEqual(first);
  expect(other).not.toEqual(first);
});

test('in the first hour everyone joins, and some pause, lose signal, drop clues and leave', () => {
  const walks = walksOf(crowdSearch(80, START));
  const countWho = did => walks.filter(did).length;
  const silences = steps =>
    readingsOf(steps).some(
      (fix, i, all) => i > 0 && fix.at - all[i - 1].at > MAX_STEP.ms,
    );
  const stands = steps =>
    readingsOf(steps).some(
      (fix, i, all) =>
        i > 75 &&
        all.slice(i - 75, i).every(earlier => distanceM(earlier, fix) < 15),
    );

  expect(countWho(steps => steps[0]?.type === 'join')).toBe(80);
  expect(countWho(silences)).toBeGreaterThan(10);
  expect(countWho(stands)).toBeGreaterThan(10);
  expect(countWho(steps => steps.some(({type}) => type === 'clue'))).toBe(3);
  expect(countWho(steps => steps.at(-1).type === 'leave')).toBeGreaterThan(0);
});

test('searchers keep to the streets', () => {
  const search = crowdSearch(4, START);
  const spots = streetNetwork(search.alert);
  const fixes = walksOf(search)
    .flatMap(readingsOf)
    .filter((_, index) => index % 10 === 0);
  const onStreets = fixes.filter(fix =>
    spots.some(spot => distanceM(spot, fix) < 15),
  );
  expect(onStreets.length / fixes.length).toBeGreaterThan(0.95);
});

test('most are still out six hours later, their steps in time order', () => {
  const later = START + 6 * HOUR_MS;
  const walks = walksOf(crowdSearch(20, START), later);
  const out = walks.filter(
    steps => later - readingsOf(steps).at(-1).at < MINUTE_MS,
  );
  expect(out.length).toBeGreaterThan(12);
  expect(
    walks.every(steps =>
      steps.every((step, i) => i === 0 || step.at >= steps[i - 1].at),
    ),
  ).toBe(true);
});
