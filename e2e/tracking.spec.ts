import {distanceM, offsetBy} from '../src/common/geo';
import {PIN} from '../src/common/testing/walks';
import {Link} from '../src/common/tracking/trace';
import {MARKER_COLOURS} from '../src/frontend/map/scene/colours';
import {coloursAt, lookAt, rendered, renderedValues} from './support/map';
import {button, expect, test as base, TABLET} from './support/test';
import {createWalker, deviceOf, watchDevice} from './support/walk';

const east = metres => offsetBy(PIN, metres, 0);
const text = (page, words) =>
  page.getByText(words, {exact: true}).filter({visible: true});
const watchesOf = async page => (await deviceOf(page)).watches;

/** How far east of the pin the trails on the rendered map reach. */
async function trailReachM(page) {
  const lons = (await rendered(page, /\/trail$/))
    .flatMap(({geometry}) => geometry.coordinates.flat(2))
    .filter(degrees => degrees < 0);
  return distanceM(PIN, {...PIN, lon: Math.max(PIN.lon, ...lons)});
}

const test = base.extend({
  /** `startSearch(options)`: Ana's search, open on Ben's phone `fromM` east of the pin. */
  startSearch: ({server, openApp}, use) =>
    use(async ({fromM = 0, prepare, ...options} = {}) => {
      const ana = await server.signUp('Ana');
      const ben = await server.signUp('Ben');
      const alert = await ana.raise();
      const path = `/search/${alert.id}`;
      const page = await openApp(ben, {
        path,
        place: east(fromM),
        prepare: page => Promise.all([watchDevice(page), prepare?.(page)]),
        ...options,
      });
      return {
        ana,
        alert,
        path,
        page,
        walker: createWalker(server, page, fromM),
        points: async () =>
          (await ana.trails(alert.id)).flatMap(trail => trail.points),
        participations: async () =>
          (await ana.get(`/alerts/${alert.id}`)).participations,
      };
    }),
});

test('one raises an alert, the other joins and walks, and the first sees the trail grow', async ({
  server,
  openApp,
}) => {
  const ana = await openApp(await server.signUp('Ana'), {place: PIN});
  await button(ana, 'Raise SOS').click();
  await ana.getByRole('radio', {name: 'Lost Pet'}).click();
  await ana.getByLabel('Title').fill('Grey tabby, red collar');
  await button(ana, 'Publish').click();
  await expect(
    ana.getByText('0 searching').filter({visible: true}),
  ).toBeVisible();
  await lookAt(ana, east(100), 15.5);
  expect(await rendered(ana, /\/trail$/)).toEqual([]);

  const ben = await openApp(await server.signUp('Ben'), {
    place: PIN,
    prepare: watchDevice,
  });
  await ben.getByRole('button', {name: /Grey tabby, red collar.*·/}).click();
  const walker = createWalker(server, ben);
  await walker.join();
  await expect(text(ana, '1 searching')).toBeVisible();

  for (const metres of [80, 200]) {
    await walker.walkTo(metres);
    await walker.stand(20);
    await expect.poll(() => trailReachM(ana)).toBeCloseTo(metres, -1);
  }
  expect(await renderedValues(ana, /\/dot$/, 'state')).toEqual(['active']);
  await expect(
    ben.getByText(/^\d+:\d\d · 1[89]0 m$/).filter({visible: true}),
  ).toBeVisible();
  await expect(text(ben, '± 5 m')).toBeVisible();
});

test('acceptance check 4: going idle', async ({startSearch, openApp}) => {
  const {ana, path, page, walker} = await startSearch();
  const watcher = await openApp(ana, {path});
  await lookAt(watcher, east(60), 16.5);
  const expectMarker = (metres, colour) =>
    expect.poll(() => coloursAt(watcher, [east(metres)])).toEqual([colour]);

  await walker.join();
  await walker.report(0);
  await walker.walkTo(100);
  await walker.stand(20);
  await expect(text(watcher, '1 searching')).toBeVisible();
  await expectMarker(100, MARKER_COLOURS.active);
  expect(await trailReachM(watcher)).toBeCloseTo(100, -1);

  await walker.stand(110);
  await expect(text(page, 'Standing still')).toBeVisible();
  await expect(text(watcher, '0 searching')).toBeVisible();
  await expectMarker(100, MARKER_COLOURS.idle);

  await walker.walkTo(140);
  await walker.stand(20);
  await expect(text(watcher, '1 searching')).toBeVisible();
  await expectMarker(140, MARKER_COLOURS.active);
});

test('acceptance check 11: location-less device', async ({
  server,
  openApp,
  browser,
}) => {
  const ana = await server.signUp('Ana');
  const {id: alertId} = await ana.raise();
  await ana.post('/clues', {
    alertId,
    kind: 'sighting',
    note: 'By the bins',
    ...east(200),
  });
  const page = await openApp(await server.signUp('Base'), {
    path: `/search/${alertId}`,
    viewport: TABLET,
    prepare: page => denyLocation(browser, page),
  });

  await expect.poll(() => renderedValues(page, /./, 'clueId')).toHaveLength(1);
  expect(await rendered(page, /^zone\//)).not.toEqual([]);
  await expect(button(page, 'Location needed')).toBeVisible();
  await expect(button(page, 'Join Search')).toBeHidden();
  await expect(button(page, 'Add Clue')).toBeEnabled();
});

/** As the browser's own site settings would. */
async function denyLocation(browser, page) {
  const {targetInfo} = await (
    await page.context().newCDPSession(page)
  ).send('Target.getTargetInfo');
  await (
    await browser.newBrowserCDPSession()
  ).send('Browser.setPermission', {
    permission: {name: 'geolocation'},
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}

test.describe('obstacles', () => {
  test('a refusal at the prompt joins nothing, and allowing it later is noticed', async ({
    startSearch,
  }) => {
    const {page, participations} = await startSearch({
      place: undefined,
      prepare: page => page.context().clearPermissions(),
    });
    await button(page, 'Join Search').click();
    await expect(page.getByText('will see your name')).toBeVisible();
    await button(page, 'Start my trail here').click();
    await expect(page.getByText('Allow location for this site')).toBeVisible();
    expect(await participations()).toEqual([]);

    await page
      .context()
      .setGeolocation({latitude: PIN.lat, longitude: PIN.lon});
    await page.context().grantPermissions(['geolocation']);
    await button(page, 'Start my trail here').click();
    await expect.poll(participations).toHaveLength(1);
  });

  test('a device that cannot find a position cannot join', async ({
    startSearch,
  }) => {
    const {page} = await startSearch({
      prepare: page => page.context().setGeolocation(null),
    });
    await button(page, 'Location needed').click();
    await expect(text(page, 'No GPS on this device')).toBeVisible();
    await page
      .context()
      .setGeolocation({latitude: PIN.lat, longitude: PIN.lon});
    await expect(button(page, 'Start my trail here')).toBeVisible();
  });

  test('a plain http address, as on a hotspot, says why it has no location', async ({
    startSearch,
  }) => {
    const {page} = await startSearch({
      prepare: page =>
        page.addInitScript(() =>
          Object.defineProperty(window, 'isSecureContext', {value: false}),
        ),
    });
    await button(page, 'Location needed').click();
    await expect(text(page, 'Secure address needed')).toBeVisible();
  });

  test('losing permission mid-walk is shown, and recording goes on when it is back', async ({
    startSearch,
    browser,
  }) => {
    const {page, walker} = await startSearch();
    await walker.join();
    await walker.walkTo(40);
    await denyLocation(browser, page);
    await expect(text(page, 'Not recording')).toBeVisible();
    await page.context().grantPermissions(['geolocation']);
    await expect(text(page, 'Not recording')).toBeHidden();
    await walker.walkTo(100);
    await expect.poll(() => trailReachM(page)).toBeCloseTo(100, -1);
  });

  test('weak GPS is shown, and vibrates after 30 s', async ({startSearch}) => {
    const {page, walker} = await startSearch();
    await walker.join();
    await walker.walkTo(40);
    await walker.stand(40, 80);
    await expect(text(page, 'Weak GPS')).toBeVisible();
    await expect(text(page, '± 80 m')).toBeVisible();
    expect((await deviceOf(page)).vibrations).toBe(1);
    await walker.walkTo(60);
    await expect(text(page, 'Recording')).toBeVisible();
  });
});

test('keeping the start private: no request carries a fix within 150 m of it', async ({
  startSearch,
  server,
}) => {
  const {page, walker} = await startSearch();
  const sent = [];
  page.on('request', request => {
    if (request.url() === `${server.url}/track`)
      sent.push(...request.postDataJSON().points);
  });
  await walker.join('Keep 150 m around here private');
  await walker.report(0);
  await expect(text(page, 'Private area')).toBeVisible();
  await walker.walkTo(240);
  await expect(text(page, 'Recording')).toBeVisible();
  await walker.walkTo(100);
  await expect(text(page, 'All points sent')).toBeVisible();

  expect(sent.length).toBeGreaterThan(5);
  for (const point of sent) expect(distanceM(PIN, point)).toBeGreaterThan(150);
});

test('joining from 3 km away asks nothing about privacy, and is on the way', async ({
  startSearch,
}) => {
  const {page, walker, participations} = await startSearch({fromM: 3000});
  await walker.join('Join and head there');
  await walker.stand(30);
  await expect(text(page, 'Outside the zone')).toBeVisible();
  await expect(page.getByText('The zone is 2.5 km away')).toBeVisible();
  await expect
    .poll(participations)
    .toMatchObject([{state: 'idle', lastLat: null}]);
});

test('a reload mid-walk resumes, and tells how long nothing was recorded', async ({
  startSearch,
}) => {
  const {page, walker, points, participations} = await startSearch();
  await walker.join();
  await walker.walkTo(100);
  await walker.wait(200);
  await page.reload();
  await expect(page.getByText('Nothing was recorded for 3 min')).toBeVisible();
  await expect.poll(() => trailReachM(page)).toBeCloseTo(100, -1);

  await walker.walkTo(200);
  await button(page, 'OK').click();
  await expect(page.getByText('Nothing was recorded')).toBeHidden();
  await button(page, 'Leave Search').click();
  await expect.poll(participations).toMatchObject([{state: 'left'}]);
  await expect
    .poll(async () => distanceM((await points()).at(-1), east(200)))
    .toBeLessThan(2);
  expect(
    (await points()).filter(point => point.link === Link.start),
  ).toHaveLength(2);
});

test('a search opened before opens offline, and can be joined, walked and left offline', async ({
  startSearch,
  server,
}) => {
  const {page, walker, points, participations} = await startSearch();
  await expect.poll(() => rendered(page, /^zone\//)).not.toEqual([]);
  await button(page, 'Back').click();
  const row = page.getByRole('button', {name: /Lost beagle.*·/});
  await expect(row).toBeVisible();
  await server.stop();
  await page.context().setOffline(true);

  await row.click();
  await walker.join();
  await walker.walkTo(100);
  await expect(text(page, 'Offline, 5 points waiting')).toBeVisible();
  await expect.poll(() => trailReachM(page)).toBeCloseTo(100, -1);
  await button(page, 'Leave Search').click();
  await expect
    .poll(() => deviceOf(page))
    .toMatchObject({watches: 0, wakeLocks: 0});
  await expect(button(page, 'Join Search')).toBeVisible();

  await server.start();
  await page.context().setOffline(false);
  await expect.poll(points).toHaveLength(5);
  expect(await participations()).toMatchObject([{state: 'left'}]);
});

test('other screens lead back to the search, and resolving it stops GPS with the reason', async ({
  startSearch,
}) => {
  const {ana, alert, page, walker} = await startSearch();
  await walker.join();
  await button(page, 'Back').click();
  await walker.walkTo(40);
  await page
    .getByRole('button', {name: /Recording.*Back to “Lost beagle”/})
    .click();
  await expect(button(page, 'Leave Search')).toBeVisible();

  await ana.patch(`/alerts/${alert.id}`, {status: 'found'});
  await expect(page.getByText('has been marked as found')).toBeVisible();
  expect(await deviceOf(page)).toMatchObject({watches: 0, wakeLocks: 0});
  await button(page, 'OK').click();
  await expect(button(page, 'Join Search')).toBeHidden();
});

test('the page holds a wake lock, says to stay open, and asks for a fix when none comes', async ({
  startSearch,
}) => {
  const {page, walker} = await startSearch();
  await walker.join();
  await expect(text(page, 'Keep this page open')).toBeVisible();
  const {asked, wakeLocks} = await deviceOf(page);
  expect(wakeLocks).toBeGreaterThan(0);
  await expect
    .poll(async () => (await deviceOf(page)).asked)
    .toBeGreaterThan(asked);
});

test('only one tab records, and the other takes over when it closes', async ({
  startSearch,
}) => {
  const {page: first, path, walker, points} = await startSearch();
  await walker.join();
  await walker.walkTo(40);
  const second = await first.context().newPage();
  await second.goto(path);
  await expect(button(second, 'Leave Search')).toBeVisible();
  await expect
    .poll(() => Promise.all([first, second].map(watchesOf)))
    .toEqual([0, 1]);

  await second.close();
  await walker.walkTo(100);
  await button(first, 'Leave Search').click();
  await expect
    .poll(async () => distanceM((await points()).at(-1), east(100)))
    .toBeLessThan(2);
});
