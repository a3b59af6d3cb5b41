import {expect, test, vi} from 'vitest';
import {distanceM} from '../../../common/geo';
import {PIN, walkEast} from '../../../common/testing/walks';
import {runScene} from './runScene';
import {startScene} from './testing/testScene';

test('a gap that someone walks through is replaced at once', () => {
  const map = startScene();
  map.run();
  expect(map.summary().gaps[0].radiusM).toBeGreaterThan(480);
  map.walk(0, walkEast(1000, {fromM: -500}));
  map.run();
  const [first, second, third] = map.summary().gaps;
  for (const gap of [first, second]) {
    expect(Math.abs(gap.radiusM - 245)).toBeLessThan(15);
    expect(Math.abs(distanceM(PIN, gap) - 255)).toBeLessThan(15);
  }
  expect(third.radiusM).toBeLessThan(150);
});

test('no gap lies over the ground of someone walking into it', () => {
  const map = startScene();
  for (let metres = 10; metres <= 600; metres += 10) {
    const fixes = walkEast(metres, {fromM: -500});
    map.walk(0, fixes);
    map.run();
    for (const gap of map.summary().gaps) {
      const nearestM = Math.min(...fixes.map(fix => distanceM(gap, fix)));
      expect(nearestM).toBeGreaterThan(gap.radiusM + 7);
    }
  }
  map.run(15);
  expect(map.summary().gaps[0].radiusM).toBeGreaterThan(230);
});

test('gaps keep their places and numbers while nobody enters them', () => {
  const map = startScene({people: 2});
  map.walk(0, walkEast(1000, {fromM: -500}));
  map.run(15);
  const {gaps, walkedFraction} = map.summary();
  map.walk(1, walkEast(60, {fromM: 100, northM: 10}));
  map.run(30);
  expect(map.summary().walkedFraction).toBeGreaterThan(walkedFraction);
  expect(map.summary().gaps).toBe(gaps);
});

test('a long history is counted in slices, upwards, with no gaps until it is done', () => {
  vi.useFakeTimers();
  const map = startScene({people: 60});
  for (let slot = 0; slot < 60; slot++) {
    map.walk(slot, walkEast(1000, {fromM: -500, northM: slot * 8 - 480}));
  }
  const seen = [];
  map.scene.summary.subscribe(() => seen.push(map.summary()));
  const stop = runScene(map.scene);
  vi.advanceTimersByTime(100);
  stop();
  expect(vi.getTimerCount()).toBe(0);
  vi.useRealTimers();

  const last = seen.pop();
  expect(last).toMatchObject({
    isCounting: false,
    walkedFraction: expect.closeTo(0.5, 1),
  });
  expect(last.gaps).toHaveLength(3);
  expect(seen.length).toBeGreaterThan(2);
  for (const early of seen) {
    expect(early).toMatchObject({isCounting: true, gaps: []});
    expect(early.walkedFraction).toBeLessThanOrEqual(last.walkedFraction);
  }
});
