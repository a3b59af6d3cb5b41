import {expect, test} from 'vitest';
import {startScene, startWalker, watch} from '../testing/scene';

async function startWatchedWalk() {
  const scene = await startScene();
  const socket = await watch(scene.ana, scene.alert.id);
  const walker = await startWalker(scene, scene.ben);
  const states = () =>
    socket.ofType('participation').map(e => e.participation.state);
  const counts = () => socket.ofType('count').map(e => e.searcherCount);
  const becomes = state => expect.poll(() => states().at(-1)).toBe(state);
  await becomes('active');
  return {...scene, socket, walker, states, counts, becomes};
}

test('walk, stand for 2 minutes, walk: active, idle, active, with an event only for each change', async () => {
  const {socket, walker, states, counts, becomes} = await startWatchedWalk();
  walker.skipTo(80);
  for (const fix of walker.east(100)) await walker.send([fix]);
  await socket.waitFor('track', ({seq}) => seq === 11);
  walker.skipTo(190);
  await walker.send([walker.fix(100, 0, 190)]);
  expect((await walker.read()).state).toBe('active');
  walker.skipTo(201);
  await becomes('idle');
  walker.skipTo(220);
  await walker.send([walker.fix(110, 0, 210), walker.fix(120, 0, 218)]);
  await becomes('active');

  // The second is their arrival, from "on the way".
  expect(states()).toEqual(['active', 'active', 'idle', 'active']);
  expect(counts()).toEqual([1, 0, 1]);
});

test('standing with a drifting phone is idle, and never left', async () => {
  const {walker} = await startWatchedWalk();
  for (let seconds = 0; seconds <= 900; seconds += 60) {
    walker.skipTo(seconds);
    await walker.send([
      walker.fix(seconds % 120 ? 25 : 0, 0, seconds, {accuracyM: 30}),
    ]);
  }
  expect((await walker.read()).state).toBe('idle');
});

test('silence means left after 10 minutes; the backlog is kept, and only a fresh fix brings them back', async () => {
  const {walker, becomes} = await startWatchedWalk();
  const fixes = Array.from({length: 151}, (_, i) =>
    walker.fix(i * 6 - 450, 0, i * 10),
  );
  walker.skipTo(590);
  await becomes('idle');
  walker.skipTo(600);
  await becomes('left');
  walker.skipTo(1500);
  await walker.send(fixes.slice(0, 130));
  expect(await walker.read()).toMatchObject({
    state: 'left',
    leftAt: null,
    pointCount: 130,
  });
  await walker.send(fixes.slice(130));
  await becomes('active');
});

test('the timers survive a restart', async () => {
  const {server, walker} = await startWatchedWalk();
  await server.stop();
  walker.skipTo(601);
  await server.start();
  await expect.poll(async () => (await walker.read()).state).toBe('left');
});

test('resolving ends everyone’s tracking', async () => {
  const {ana, path, counts, becomes} = await startWatchedWalk();
  await ana.patch(path, {status: 'cancelled'});
  await becomes('left');
  expect(counts()).toEqual([1, 0]);
});
