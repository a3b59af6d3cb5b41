import {expect, test} from 'vitest';
import {MINUTE_MS, toIso} from '../../common/time';
import {startScene, startWalker} from '../testing/scene';

const openOf = async (user, alerts) =>
  (await Promise.all(alerts.map(({id}) => user.get(`/alerts/${id}`))))
    .flatMap(({participations}) => participations)
    .filter(({leftAt}) => leftAt === null);

test('a repeated Join changes nothing, with its id or without, even after Leave', async () => {
  const {ana, ben, alert, path} = await startScene();
  const joined = await ben.join(alert.id, {id: 'once'});
  expect(joined).toMatchObject({
    state: 'active',
    displayName: 'Ben',
    pointCount: 0,
  });
  expect(await ben.post(`${path}/join`)).toEqual(joined);
  const left = await ben.post(`${path}/leave`);
  expect(await ben.join(alert.id, {id: 'once'})).toEqual(left);
  expect(await ben.post(`${path}/leave`)).toEqual(left);
  await expect(ana.join(alert.id, {id: 'once'})).rejects.toMatchObject({
    code: 'id_taken',
  });
  await expect(
    ana.post(`${path}/leave`, {participationId: 'once'}),
  ).rejects.toMatchObject({status: 403});
  await expect(ana.post(`${path}/leave`)).rejects.toMatchObject({status: 404});
});

test('Leave is final, keeps its own time and the points before it; joining again starts another', async () => {
  const scene = await startScene();
  const {ben, alert, path} = scene;
  const walker = await startWalker(scene, ben);
  walker.skipTo(60);
  const at = toIso(walker.start + 30_000);
  await ben.post(`${path}/leave`, {participationId: walker.id, at});
  expect(await walker.send(walker.east(50))).toEqual({
    stored: 4,
    repeated: 0,
    skipped: 2,
  });
  expect(await walker.read()).toMatchObject({state: 'left', leftAt: at});

  const again = await ben.join(alert.id);
  const search = await ben.get(path);
  expect(search.participations.map(({id}) => id)).toEqual([
    walker.id,
    again.id,
  ]);
  expect(search.searcherCount).toBe(1);
});

test('joining another search leaves the first, and tells the user’s other devices', async () => {
  const {ana, ben, alert} = await startScene();
  const first = await ben.join(alert.id);
  const socket = await ben.connect();
  const second = await ben.join((await ana.raise()).id);
  expect((await socket.waitFor('participation')).participation).toMatchObject({
    id: first.id,
    state: 'left',
    leftAt: second.joinedAt,
  });
});

test('people who swap searches in parallel end up in one each', async () => {
  const {server, ana, ben, alert} = await startScene();
  const alerts = [alert, await ana.raise()];
  const users = [ana, ben, await server.signUp('Cy')];
  await Promise.all(
    users.flatMap((user, u) =>
      [0, 1, 2, 3].map(turn =>
        user.join(alerts[(u + turn) % 2].id, {id: `${u}-${turn}`}),
      ),
    ),
  );
  const open = await openOf(ana, alerts);
  expect(open.map(({userId}) => userId).sort()).toEqual(
    users.map(({id}) => id).sort(),
  );
});

test('a Join made offline keeps its time and its walk, and gives way to a later one', async () => {
  const scene = await startScene();
  const {clock, ana, ben, alert} = scene;
  const at = clock.now();
  clock.advance(5 * MINUTE_MS);
  const other = await ana.raise();
  const later = await ben.join(other.id);
  const walker = await startWalker(scene, ben, {at});
  expect(walker).toMatchObject({joinedAt: toIso(at), leftAt: later.joinedAt});
  expect((await walker.send(walker.east(100))).stored).toBe(11);
  expect(await openOf(ana, [alert, other])).toEqual([later]);
});

test('a Join dated tomorrow or 1970 does not stop tracking', async () => {
  const scene = await startScene();
  const {clock, ben, alert} = scene;
  for (const at of [clock.now() + 24 * 60 * MINUTE_MS, 0]) {
    await ben.post(`${scene.path}/leave`).catch(() => {});
    const walker = await startWalker(scene, ben, {at});
    const fix = {...walker.fix(0, 0, 0), at: clock.now()};
    expect((await walker.send([{...fix, at: 1000}, fix])).stored).toBe(1);
    expect((await walker.read()).state).toBe('active');
    const [point] = (await ben.trails(alert.id)).at(-1).points;
    expect(Math.abs(point.at - fix.at)).toBeLessThanOrEqual(500);
  }
});

test('an ended search takes only a Join made before its end, and tells that joiner how it ended', async () => {
  const scene = await startScene();
  const {clock, ana, ben, alert, path} = scene;
  const at = clock.now();
  clock.advance(5 * MINUTE_MS);
  await ana.patch(path, {status: 'found', thankNote: 'Thanks'});
  await expect(ben.join(alert.id)).rejects.toMatchObject({
    code: 'search_ended',
  });
  const walker = await startWalker(scene, ben, {at});
  expect((await walker.send(walker.east(100))).stored).toBe(11);
  expect((await walker.read()).state).toBe('left');
  expect((await (await ben.connect()).waitFor('resolved')).thankNote).toBe(
    'Thanks',
  );
});
