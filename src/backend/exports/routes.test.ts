import * as turf from '@turf/turf';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {
  traced,
  trueGround,
  windingWalk,
} from '../../common/ground/testing/truth';
import {PIN, walkEast} from '../../common/testing/walks';
import {HOUR_MS, toIso} from '../../common/time';
import {startTestServer} from '../testing/testServer';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const ofKind = ({features}, kind) =>
  features.filter(f => f.properties.kind === kind);
const areaOf = file =>
  turf.area(turf.featureCollection(ofKind(file, 'ground')));
const names = file => ofKind(file, 'trail').map(f => f.properties.displayName);

async function startSearch(fields) {
  const creator = await server.signUp('Cora');
  const alert = await creator.raise(fields);
  const path = `/alerts/${alert.id}/export`;
  const start = server.clock.now() - HOUR_MS;
  return {
    creator,
    alert,
    path,
    start,
    async walk(user, fixes) {
      const {id} = await user.join(alert.id, {at: toIso(fixes[0].at)});
      // The later half first, as after a dead zone.
      const half = fixes.length >> 1;
      await user.track(id, fixes.slice(half));
      await user.track(id, fixes.slice(0, half));
      await user.post(`/alerts/${alert.id}/leave`, {
        at: toIso(fixes.at(-1).at + 1),
      });
    },
  };
}

test.each([
  ['pet', 20],
  ['item', 10],
])(
  'a %s search exports its zone, trails, ground and clues',
  async (category, swathM) => {
    const {creator, alert, path, start, walk} = await startSearch({category});
    const ann = await server.signUp('Ann', {contact: '555-0100'});
    const walks = [0, 1, 2].map(i =>
      windingWalk(0.2 + i / 10, 60, {start: start + i * 600_000}),
    );
    await walk(ann, walks[0]);
    await walk(ann, walks[1]);
    await walk(await server.signUp('Bo'), walks[2]);
    await ann.post('/clues', {
      alertId: alert.id,
      kind: 'sighting',
      note: 'By the <pond>',
      ...PIN,
    });

    const file = await creator.get(`${path}.geojson`);
    expect(ofKind(file, 'zone')).toHaveLength(1);
    expect(names(file)).toEqual(['Ann', 'Bo']);
    expect(ofKind(file, 'trail')[0].geometry.coordinates).toEqual(
      walks.slice(0, 2).map(fixes => fixes.map(({lon, lat}) => [lon, lat])),
    );
    const truth = turf.area(trueGround(walks.map(traced), swathM));
    expect(areaOf(file) / truth).toBeCloseTo(1, 1.7);
    expect(ofKind(file, 'clue')[0].properties.note).toBe('By the <pond>');

    const gpx = await creator.get(`${path}.gpx`);
    expect(gpx.match(/<trk>/g)).toHaveLength(2);
    expect(gpx.match(/<trkseg>/g)).toHaveLength(3);
    expect(gpx.match(/<trkpt /g)).toHaveLength(180);
    expect(gpx).toContain('By the &lt;pond&gt;');
    expect(gpx + JSON.stringify(file)).not.toContain('555-0100');
  },
);

test.each(['geojson', 'gpx'])(
  'only the creator gets the %s file, safely named',
  async format => {
    const {creator, alert, path} = await startSearch({
      title: 'Zoë "Z"; ../cat',
    });
    const searcher = await server.signUp('Sam');
    await searcher.join(alert.id);
    await creator.patch(`/alerts/${alert.id}`, {status: 'found'});

    const {status, headers} = await creator.request('GET', `${path}.${format}`);
    expect(status).toBe(200);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="search-zoe-z-cat.${format}"`,
    );
    expect((await searcher.request('GET', `${path}.${format}`)).status).toBe(
      403,
    );
    expect((await server.request('GET', `${path}.${format}`)).status).toBe(401);
    expect(
      (await creator.request('GET', `/alerts/none/export.${format}`)).status,
    ).toBe(404);
  },
);

test('someone blocked leaves only ground, and someone who blocks the creator, nothing', async () => {
  const {creator, path, start, walk} = await startSearch();
  const [blocked, blocker] = [
    await server.signUp('Blocked'),
    await server.signUp('Blocker'),
  ];
  await walk(blocked, walkEast(300, {start}));
  await walk(blocker, walkEast(100, {start, northM: 100}));
  await creator.post('/blocks', {blockedId: blocked.id});
  await blocker.post('/blocks', {blockedId: creator.id});

  const file = await creator.get(`${path}.geojson`);
  expect(names(file)).toEqual([]);
  expect(areaOf(file) / (300 * 20 + Math.PI * 100)).toBeCloseTo(1, 1.7);
  expect(await creator.get(`${path}.gpx`)).not.toContain('<trk>');
});
