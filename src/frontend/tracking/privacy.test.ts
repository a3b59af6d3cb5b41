import fc from 'fast-check';
import {expect, onTestFinished, test, vi} from 'vitest';
import {distanceM} from '../../common/geo';
import {fixAt, PIN, START} from '../../common/testing/walks';
import {MINUTE_MS} from '../../common/time';
import {advanceTrace, Link} from '../../common/tracking/trace';
import {isPrivacyAChoice, startPrivacy} from './privacy';
import {applyReading, startRecording} from './recording';
import {placeAt, startOuting} from './testing/outing';

const HOME = placeAt(0, 0);
const nearestTo = (place, fixes) =>
  Math.min(...fixes.map(fix => distanceM(place, fix)));

function readAllTables(server) {
  return server.withStore(async ({db}) => {
    const tables = await db.introspection.getTables();
    return Promise.all(
      tables.map(({name}) => db.selectFrom(name).selectAll().execute()),
    );
  });
}

test('join from 3 km outside the zone: on the way; those coordinates are in no reply, event, log or table', async () => {
  const log = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => log.mockRestore());
  const {server, phone, alert, creator, search, points, seen} =
    await startOuting({env: {LOG_LEVEL: 'debug'}});
  const live = await creator.connect();
  await live.subscribe(alert.id);

  await phone.join(alert);
  await phone.report(2500, 2500);
  await phone.stand(60);
  await live.waitFor('participation', event => event.participation.isOutside);

  expect(await seen()).toMatchObject({state: 'idle', lastLat: null});
  expect(await points()).toEqual([]);
  expect(phone.recorder.ownTrail(alert.id)[0].points).toEqual([]);
  const everything = JSON.stringify([
    await search(),
    live.events,
    log.mock.calls,
    await readAllTables(server),
  ]);
  expect(everything).toContain('/track');
  expect(everything).toContain(String(PIN.lat));
  for (const degrees of Object.values(placeAt(2500, 2500))) {
    expect(everything).not.toContain(degrees.toFixed(6).slice(0, -2));
  }
});

test('a private start outside the zone stays private when the zone grows over it, unknown to the phone', async () => {
  const {phone, alert, creator, points, seen} = await startOuting();
  await phone.join(alert, placeAt(3000));
  await phone.report(3000, 0);
  await phone.stand(20);
  expect(await seen()).toMatchObject({state: 'idle', isOutside: true});

  await creator.patch(`/alerts/${alert.id}`, {radiusM: 5000});
  await phone.stand(200);
  expect(phone.status()).toBe('private');
  expect(await points()).toEqual([]);
  expect(nearestTo(placeAt(3000), phone.sent())).toBeGreaterThan(150);
});

test('join inside the zone, keeping the start private; walk away and back: no fix within 150 m leaves the phone', async () => {
  const {phone, alert, points, drawnM} = await startOuting();
  await phone.join(alert, HOME);
  await phone.stand(30);
  expect(phone.status()).toBe('private');
  await phone.walkTo(400);
  await phone.walkTo(0);
  await phone.stand(60);

  expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
  expect(nearestTo(HOME, await points())).toBeLessThan(170);
  expect(await drawnM()).toBeGreaterThan(450);
});

test.each([
  ['with no fix yet', []],
  ['when the first fix is a spike', [[0, 400, {}]]],
  ['when the first fix is cached from elsewhere', [[0, 400, {at: 1}]]],
  ['when the first fix is 45 m out', [[-45, 0, {accuracyM: 45}]]],
])('the start is kept private %s', async (_, first) => {
  const {phone, alert} = await startOuting();
  await phone.join(alert, 'here');
  for (const reading of first) await phone.report(...reading);
  await phone.report(0, 0, {seconds: 50});
  await phone.walkTo(300);
  await phone.walkTo(0);
  expect(phone.sent().length).toBeGreaterThan(10);
  expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
});

test('a home known only from a rough indoor position is private on the way back', async () => {
  const {phone, alert} = await startOuting();
  await phone.join(alert, 'here');
  await phone.report(20, 0, {accuracyM: 65});
  await phone.report(450, 0, {seconds: 400});
  await phone.walkTo(0);
  expect(phone.sent().length).toBeGreaterThan(0);
  expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
});

test('a start that was placed is not moved to wherever the first fix comes, much later', async () => {
  const {phone, alert, drawnM} = await startOuting();
  await phone.join(alert, placeAt(3000));
  await phone.report(0, 0, {seconds: 600});
  await phone.walkTo(100);
  expect(await drawnM()).toBeGreaterThan(90);
});

test.each([
  ['a fresh fix', []],
  ['the fix cached as it closed', [3598]],
  ['a fix cached on the way', [600]],
])(
  'an app closed without leaving, and opened at home an hour later to %s, does not show the home',
  async (_, ages) => {
    const {server, phone: closed, alert} = await startOuting();
    await closed.join(alert);
    await closed.report(300, 0);
    await closed.walkTo(400);
    const phone = await closed.relaunch({afterSeconds: 3600});
    for (const seconds of ages) {
      await phone.report(0, 400, {at: server.clock.now() - seconds * 1000});
    }
    await phone.report(0, 0);
    expect(phone.status()).toBe('private');
    await phone.walkTo(300);
    expect(phone.sent().length).toBeGreaterThan(10);
    expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
  },
);

test.each([
  [180, 5],
  [40, 5],
  [40, 65],
])(
  'an app opened at home after %i minutes, to a fix of ± %i m cached there 20 minutes after it closed, does not show the home',
  async (minutes, accuracyM) => {
    const {phone: closed, alert} = await startOuting();
    await closed.join(alert);
    await closed.report(400, 0);
    const at = closed.wait(0) + 20 * MINUTE_MS;
    const phone = await closed.relaunch({afterSeconds: minutes * 60});
    await phone.report(0, 0, {at, accuracyM});
    await phone.report(0, 0, {at, accuracyM});
    await phone.stand(20);
    expect(phone.sent()).toEqual([]);
    expect(phone.status()).toBe('private');
  },
);

test('a home stays private after a restart, and after a rejoin that starts its trail elsewhere', async () => {
  const {phone: before, alert} = await startOuting();
  await before.join(alert, HOME);
  await before.walkTo(300);
  await before.recorder.leave();
  const phone = await before.relaunch();
  await phone.join(alert);
  await phone.walkTo(0);
  expect(phone.sent().length).toBeGreaterThan(10);
  expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
});

test('no line crosses a withheld stretch, though its ends are under 60 s and 60 m apart', async () => {
  const {phone, alert, points} = await startOuting();
  await phone.join(alert, HOME);
  await phone.stand(40);
  await phone.report(200, -15, {seconds: 200});
  await phone.walkTo(160, -15);
  const before = (await points()).length;
  await phone.walkTo(140, 0);
  await phone.walkTo(160, 15);
  await phone.walkTo(260, 15);

  const links = (await points()).slice(before).map(point => point.link);
  expect(links).toContain(Link.start);
  const across = (await points()).filter(
    (point, i, all) =>
      point.link !== Link.start &&
      point.lat > PIN.lat &&
      all[i - 1].lat < PIN.lat,
  );
  expect(across).toEqual([]);
});

test('on any walk near the circle, nothing inside is sent and nothing withheld is bridged', () => {
  const step = fc.tuple(
    fc.integer({min: 120, max: 200}),
    fc.integer({min: -30, max: 30}),
    fc.integer({min: 5, max: 40}),
    fc.constantFrom(4, 4, 15, 30),
  );
  const alert = {...PIN, radiusM: 500, id: 'a', title: 'Lost'};
  fc.assert(
    fc.property(fc.array(step, {minLength: 20}), steps => {
      const {circles} = startPrivacy([], START, HOME);
      let recording = startRecording(
        alert,
        'p',
        START,
        startPrivacy(circles, START),
      );
      let [trace, seconds, isCut] = [null, 0, false];
      for (const [east, north, wait, accuracyM] of steps) {
        const fix = fixAt(east, north, (seconds += wait), {accuracyM});
        const next = applyReading(recording, fix, trace, fix.at);
        recording = next.recording;
        if (!next.upload) {
          isCut ||= recording.sampler.taken === fix;
          continue;
        }
        expect(distanceM(HOME, fix)).toBeGreaterThan(150);
        trace = advanceTrace(trace, fix);
        if (isCut) expect([Link.start, Link.stray]).toContain(trace.link);
        if (trace.link === Link.start) isCut = false;
      }
    }),
    {numRuns: 500},
  );
});

test('a searcher can share the private area that they are in, and their others stay private', async () => {
  const {phone, alert} = await startOuting();
  await phone.join(alert, HOME);
  await phone.walkTo(400);
  await phone.recorder.leave();
  await phone.join(alert, 'here');
  await phone.stand(20);
  expect(phone.status()).toBe('private');
  phone.recorder.giveUpPrivacy();
  await phone.walkTo(380);
  expect(phone.status()).toBe('recording');
  await phone.walkTo(0);
  expect(nearestTo(HOME, phone.sent())).toBeGreaterThan(150);
});

test('privacy is a choice wherever it would hide part of the search, or might', () => {
  const zone = {...PIN, radiusM: 500};
  expect(isPrivacyAChoice(zone, null)).toBe(true);
  expect(isPrivacyAChoice(zone, placeAt(749))).toBe(true);
  expect(isPrivacyAChoice(zone, placeAt(751))).toBe(false);
});
