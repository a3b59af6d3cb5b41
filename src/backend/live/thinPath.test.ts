import {expect, onTestFinished, test} from 'vitest';
import {walkEast} from '../../common/testing/walks';
import {unpackPatches} from '../../common/wire/patches';
import {startTestServer} from '../testing/testServer';

test('one raises an alert, another walks, and the first sees it live', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const ana = await server.signUp('Ana');
  const ben = await server.signUp('Ben', {
    lastCoarseLat: 37.77,
    lastCoarseLon: -122.45,
  });
  const alert = await ana.raise();
  await (await ben.connect()).waitFor('notify');
  expect((await ben.get('/alerts')).alerts).toHaveLength(1);
  const socket = await ana.connect();
  const {origin} = await socket.subscribe(alert.id);
  const {id} = await ben.join(alert.id);
  await ben.track(id, walkEast(100, {start: server.clock.now()}));
  const {data} = await socket.waitFor('track');
  expect(unpackPatches(data, origin)).toEqual(await ana.trails(alert.id));
  await server.restart();
  expect((await ana.get(`/alerts/${alert.id}`)).searcherCount).toBe(1);
  expect((await server.request('GET', '/openapi.json')).status).toBe(200);
  expect((await server.request('GET', '/account')).status).toBe(401);
  expect((await server.request('GET', '/nope')).body.code).toBe('not_found');
  await ana.patch(`/alerts/${alert.id}`, {status: 'found'});
  await (await ben.connect()).waitFor('resolved');
});
