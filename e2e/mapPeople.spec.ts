import {distanceM} from '../src/common/geo';
import {MINUTE_MS} from '../src/common/time';
import {MARKER_COLOURS} from '../src/frontend/map/scene/colours';
import {
  askMap,
  cameraOf,
  coloursAt,
  lookAt,
  mapOf,
  rendered,
  renderedValues,
  tapMap,
} from './support/map';
import {startParty} from './support/mapParty';
import {button, expect, PHONE, test} from './support/test';
import {createWalker, watchDevice} from './support/walk';

const MARKERS = /^markers\/dot/;
const row = (scope, name) =>
  scope.getByRole('button', {name: new RegExp(`^${name}`)});
const card = (page, name) => page.getByRole('group', {name});

/** The opacity and width of each trail layer that has drawn something of this person. */
function strokesOf(page, userId) {
  return askMap(
    page,
    (map, id) =>
      map
        .queryRenderedFeatures({filter: ['==', ['get', 'userId'], id]})
        .filter(({layer}) => layer.id.endsWith('/trail'))
        .map(({layer: {paint}, properties}) => ({
          opacity: paint['line-opacity'] ?? 1,
          width: paint['line-width'],
          colour: properties.colour,
        }))
        .sort((a, b) => a.width - b.width),
    userId,
  );
}

test('only the active are green and counted; all are listed', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp, {radiusM: 200});
  await party.add('Wanda', [
    [-100, 100],
    [0, 100],
  ]);
  await party
    .add(
      'Ida',
      [
        [-100, -100],
        [0, -100],
      ],
      {agoMs: 4 * MINUTE_MS},
    )
    .then(async ida => {
      const {participations} = await ida.get(`/alerts/${party.alert.id}`);
      const still = {
        ...party.at(0, -100),
        accuracyM: 5,
        at: server.clock.now(),
      };
      await ida.track(participations.at(-1).id, [still]);
    });
  await (
    await party.add('Leo', [
      [100, -50],
      [100, 50],
    ])
  ).leave();
  const page = await party.watch();

  await expect(page.getByText('1 searching')).toBeVisible();
  await expect
    .poll(() => coloursAt(page, [party.at(0, 100), party.at(0, -100)]))
    .toEqual([MARKER_COLOURS.active, MARKER_COLOURS.idle]);
  expect(await renderedValues(page, MARKERS, 'state')).toEqual([
    'active',
    'idle',
  ]);
  expect(await renderedValues(page, /^markers\/pulse/, 'state')).toEqual([
    'active',
  ]);

  await party.add('Otto');
  await expect(row(page, 'Wanda')).toHaveText(/Walking · 100 m/);
  await expect(row(page, 'Otto')).toHaveText(/On the way/);
  await expect(row(page, 'Ida')).toHaveText(/Idle for [45] min/);
  await expect(row(page, 'Leo')).toHaveText(/Left · 100 m/);
  await expect(
    page.getByText('1 walking · 1 on the way · 1 idle · 1 left'),
  ).toBeVisible();
});

test('history is thin and faint, and the last minutes bright', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp);
  const walker = await party.add('Wanda', [
    [-400, 50],
    [400, 50],
    [400, -100],
    [-300, -100],
  ]);
  const page = await party.watch();

  await expect
    .poll(
      async () =>
        new Set((await strokesOf(page, walker.id)).map(({width}) => width))
          .size,
    )
    .toBe(2);
  const strokes = await strokesOf(page, walker.id);
  expect(strokes[0].opacity).toBeLessThan(0.5);
  expect(strokes.at(-1).opacity).toBe(1);
  expect(strokes[0].colour).toBe(strokes.at(-1).colour);
});

/** Notes each position of the first marker and each radius of the pulse that is asked for. */
function noteMotion(page) {
  return askMap(page, map => {
    window.motion = {lons: [], radii: []};
    map.on('render', () => {
      const [marker] = map.queryRenderedFeatures({layers: ['markers/dot']});
      if (marker) window.motion.lons.push(marker.geometry.coordinates[0]);
      window.motion.radii.push(
        String(map.getPaintProperty('markers/pulse', 'circle-radius')),
      );
    });
  });
}

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`markers ${moves ? 'pulse and glide' : 'keep still with reduced motion'}, and updates leave the camera alone`, async ({
    server,
    openApp,
  }) => {
    const party = await startParty(server, openApp, {radiusM: 100});
    const walker = await party.add('Wanda', [
      [-60, 30],
      [-20, 30],
    ]);
    const page = await party.watch(party.creator, {
      reducedMotion,
      viewport: PHONE,
    });
    await expect.poll(() => rendered(page, MARKERS)).toHaveLength(1);
    const camera = await cameraOf(page);
    await noteMotion(page);

    await walker.walkTo([10, 30]);
    await party.creator.patch(`/alerts/${party.alert.id}`, {radiusM: 300});
    const eastOf = lon =>
      Math.round(distanceM(party.at(-20, 0), {lat: party.alert.lat, lon}));
    const seen = async () => {
      const {lons, radii} = await page.evaluate(() => window.motion);
      return {
        metres: [...new Set(lons.map(eastOf))],
        radii: new Set(radii).size,
      };
    };
    await expect
      .poll(async () => (await seen()).metres.at(-1), {timeout: 60_000})
      .toBeGreaterThanOrEqual(29);

    const {metres, radii} = await seen();
    expect(Math.max(...metres)).toBeLessThanOrEqual(31);
    expect(metres.some(east => east > 3 && east < 27)).toBe(moves);
    expect(radii > 1).toBe(moves);
    await expect(page.getByText(/300 m radius/)).toBeVisible();
    expect(await cameraOf(page)).toEqual(camera);
  });
}

test('a marker, a trail or a row brings one person forward', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp, {radiusM: 300});
  const ana = await party.add('Ana', [
    [-250, 60],
    [-50, 60],
  ]);
  const bo = await party.add('Bo', [
    [250, -40],
    [50, -40],
  ]);
  const page = await party.watch();
  const widest = async ({id}) => (await strokesOf(page, id)).at(-1);
  await expect.poll(() => rendered(page, MARKERS)).toHaveLength(2);
  await expect.poll(() => widest(bo)).toBeDefined();

  await tapMap(page, party.at(-50, 60));
  await expect(card(page, 'Ana')).toHaveText(
    /Walking · 200 mLast fix \d+ (s|min) ago/,
  );
  await expect
    .poll(async () => (await widest(ana))?.width > (await widest(bo))?.width)
    .toBe(true);
  await expect.poll(async () => (await widest(bo))?.opacity).toBeLessThan(0.5);

  await tapMap(page, party.at(200, -40));
  await expect(card(page, 'Bo')).toBeVisible();
  await tapMap(page, party.at(-290, -290));
  await expect(card(page, 'Bo')).toBeHidden();

  await row(page, 'Ana').click();
  await expect(card(page, 'Ana')).toBeVisible();
  await expect
    .poll(async () => distanceM(await cameraOf(page), party.at(-50, 60)))
    .toBeLessThan(40);
});

test('markers and clue pins on one spot can each be reached', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp, {radiusM: 200});
  const spot = party.at(50, 50);
  const ana = await party.add('Ana', [
    [0, 50],
    [50, 50],
  ]);
  await party.add('Bo', [
    [50, 100],
    [50, 50],
  ]);
  for (const [kind, note] of [
    ['sighting', 'Saw her by the gate'],
    ['clue', 'A red collar'],
  ]) {
    await ana.post('/clues', {alertId: party.alert.id, kind, note, ...spot});
  }
  const page = await party.watch(party.creator, {viewport: PHONE});
  await expect
    .poll(() => renderedValues(page, /^clues\//, 'icon'))
    .toEqual(['clue', 'sighting']);
  await expect.poll(() => rendered(page, MARKERS)).toHaveLength(2);
  const chooser = page.getByRole('dialog', {name: 'Which one?'});

  await tapMap(page, spot);
  await expect(chooser.getByRole('button')).toHaveCount(4);
  await row(chooser, 'Bo').click();
  await expect(card(page, 'Bo')).toBeVisible();
  await expect(chooser).toBeHidden();

  await tapMap(page, spot);
  await row(chooser, 'Sighting').click();
  await expect(page).toHaveURL(/\/app\/clues\//);
  await expect(page.getByText('Saw her by the gate').last()).toBeVisible();
});

test('blocking a searcher takes their marker and trail, and leaves their ground', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp, {radiusM: 200});
  await party.add('Troll', [
    [-100, 50],
    [100, 50],
  ]);
  const page = await party.watch();
  await row(page, 'Troll').click();
  await button(page, 'Report or block Troll').click();
  await button(
    page.getByRole('dialog', {name: 'Troll', exact: true}),
    'Block',
  ).click();
  await button(
    page.getByRole('dialog', {name: /Block Troll/}),
    'Block',
  ).click();

  await expect(card(page, 'Troll')).toBeHidden();
  await expect(row(page, 'Troll')).toBeHidden();
  await expect.poll(() => rendered(page, /^markers\/|\/trail$/)).toEqual([]);
  await expect
    .poll(() => renderedValues(page, /\/ground$/, 'ground'))
    .toEqual([true]);
});

test('a searcher sees their own trail in black, is told the nearest gap, and can be followed', async ({
  server,
  openApp,
}) => {
  const party = await startParty(server, openApp, {radiusM: 300});
  await party.add('Wanda', [
    [0, -280],
    [0, 280],
  ]);
  const me = await server.signUp('Mia');
  const page = await party.watch(me, {
    viewport: PHONE,
    place: party.at(0, 0),
    prepare: watchDevice,
  });
  const walker = createWalker(server, page);
  await walker.join();
  await walker.walkTo(-60);

  await expect
    .poll(async () => (await strokesOf(page, me.id)).at(-1)?.colour)
    .toBe('#000000');
  await expect(row(page, 'Nearest large gap')).toHaveText(
    /You are in it|west of you/,
  );

  await button(page, 'Follow me').click();
  await walker.walkTo(-100);
  const cameraLon = async () => (await cameraOf(page)).lon;
  await expect.poll(cameraLon).toBeCloseTo(party.at(-100, 0).lon, 5);

  await mapOf(page).dragTo(mapOf(page), {
    sourcePosition: {x: 100, y: 200},
    targetPosition: {x: 200, y: 200},
    steps: 5,
  });
  await expect(button(page, 'Follow me')).toBeVisible();
  await lookAt(page, party.at(200, 0), 16);
  await walker.walkTo(-120);
  expect(await cameraLon()).toBeCloseTo(party.at(200, 0).lon, 5);

  await button(page, 'Show the whole zone').click();
  await expect.poll(cameraLon).toBeCloseTo(party.alert.lon, 5);
});
