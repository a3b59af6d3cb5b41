import {expect, test} from 'vitest';
import {START} from '../../common/testing/walks';
import {HOUR_MS, MINUTE_MS} from '../../common/time';
import {createServerClock} from './clock';
import {createMemoryStore} from './storage';

function setUp(errorMs) {
  const storage = createMemoryStore();
  const world = {now: START, errorMs};
  const open = () =>
    createServerClock(storage, () => world.now + world.errorMs);
  const clock = open();
  function hearServer(roundTripMs = 0) {
    const onReply = clock.timeRequest();
    const serverMs = world.now;
    world.now += roundTripMs;
    onReply(serverMs);
  }
  hearServer();
  return {world, clock, open, hearServer};
}

test.for([
  [30_000, 30_000],
  [-30_000, -30_000],
  [30_001, 0],
  [-30_001, 0],
])('a clock %i ms out stamps %i ms out', ([errorMs, leftMs]) => {
  const {world, clock} = setUp(errorMs);
  expect(clock.correct(world.now + errorMs) - world.now).toBe(leftMs);
});

test('slow replies do not make the stamps wander', () => {
  const {world, clock, hearServer} = setUp(HOUR_MS);
  for (const roundTripMs of [100, 19_000, 4000, 10 * MINUTE_MS]) {
    hearServer(roundTripMs);
    expect(clock.now()).toBe(world.now);
  }
});

test('sleep is not taken for a change of the clock', () => {
  const {world, clock} = setUp(-10 * MINUTE_MS);
  world.now += 25 * MINUTE_MS;
  expect(clock.now()).toBe(world.now);
});

test('a flat battery resets the clock to 1970: stamps go on from where they were, until it is put right', () => {
  const {world, clock, open} = setUp(0);
  world.now += MINUTE_MS;
  const lastStamp = clock.now();
  world.now += HOUR_MS;
  world.errorMs = -world.now;

  const restarted = open();
  expect(restarted.now()).toBe(lastStamp);
  world.now += 10_000;
  expect(restarted.now()).toBe(lastStamp + 10_000);
  world.errorMs = 0;
  expect(restarted.now()).toBe(world.now);
});

test('a clock set forward is put right by the next reply', () => {
  const {world, clock, hearServer} = setUp(0);
  world.errorMs = HOUR_MS;
  hearServer();
  expect(clock.now()).toBe(world.now);
});
