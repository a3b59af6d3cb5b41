import {describe, expect} from 'vitest';
import {fixAt} from '../../../common/testing/walks';
import {DAY_MS, HOUR_MS, MINUTE_MS, toIso} from '../../../common/time';
import {Link} from '../../../common/tracking/trace';
import {createMemoryStore} from '../storage';
import {
  clueFor,
  expectSameWalk,
  expectWalkStored,
  test,
} from '../testing/searchTest';
import {errorReply, fates} from '../testing/testLink';
import {STEP_MS} from '../testing/testPhone';

const participationsIn = async (user, alert) =>
  (await user.get(`/alerts/${alert.id}`)).participations;

/** Queues a Join made long ago, and a fix for each second since. */
function queueLongWalk(phone, alert, count) {
  const {queue, clock} = phone.client;
  const start = clock.now() - count * 1000;
  queue.addJoin({id: 'long', alertId: alert.id, at: start});
  const fixes = Array.from({length: count}, (_, second) =>
    fixAt(second % 300, 0, second, {start}),
  );
  for (const fix of fixes) queue.addFix('long', fix);
  return fixes;
}

test('the first point goes at once, and the rest every 15 s', async ({
  phone,
  alert,
}) => {
  await phone.join(alert);
  await phone.walk(9);
  const sizes = phone.link
    .sent('POST /track')
    .map(({body}) => body.points.length);
  expect(sizes).toEqual([1, 2, 2, 2, 2]);
});

test('25 minutes of walking offline: left after 10, then the whole trail arrives and they are active again', async ({
  phone,
  creator,
  alert,
}) => {
  const state = async () => (await participationsIn(creator, alert))[0].state;
  await phone.join(alert);
  await phone.walk(5);
  phone.link.goOffline();
  await phone.walk((10 * MINUTE_MS) / STEP_MS);
  await expect.poll(state).toBe('left');
  await phone.walk((15 * MINUTE_MS) / STEP_MS);
  expect(phone.queued()).toMatchObject({isOffline: true, waitingPoints: 150});

  phone.link.goOnline();
  await phone.client.queue.flush();
  await expectWalkStored(phone, alert);
  expect(await participationsIn(creator, alert)).toMatchObject([
    {state: 'active'},
  ]);
  const [{points}] = await creator.trails(alert.id);
  expect(points.slice(1).every(point => point.link === Link.ground)).toBe(true);
  expect(phone.queued().isOffline).toBe(false);
});

test('the reply to an upload is lost, and the retry is batched differently: each point is stored once', async ({
  phone,
  creator,
  alert,
}) => {
  await phone.join(alert);
  phone.link.fate = fates.loseReply;
  await phone.walk(3);
  expect(await participationsIn(creator, alert)).toMatchObject([
    {pointCount: 3},
  ]);
  expect(phone.queued().waitingPoints).toBe(3);

  phone.link.goOnline();
  await phone.walk(1);
  await phone.client.queue.flush();
  expect(phone.link.sent('POST /track').at(-1).body.points).toHaveLength(4);
  await expectWalkStored(phone, alert);
});

test.for([
  ['200 with a login page', fates.loginPage],
  [
    '404 from something in between',
    () => ({status: 404, body: '{"code":"x","message":"y"}'}),
  ],
  ['a redirect', () => ({status: 302, headers: {location: '/login'}})],
  ['401', now => errorReply(401, 'unauthorized', now)],
  ['408', now => errorReply(408, 'timeout', now)],
  ['429', now => errorReply(429, 'rate_limited', now)],
  ['500', now => errorReply(500, 'internal', now)],
  ['503', now => errorReply(503, 'unavailable', now)],
])(
  'Wi-Fi answers %s: nothing leaves the queue',
  async ([, reply], {server, phone, creator, alert}) => {
    const {queue, recorder} = phone.client;
    await phone.join(alert);
    phone.link.fate = () => reply(server.clock.now());
    await phone.walk(3);
    queue.addClue(clueFor(alert));
    await recorder.leave();
    await queue.flush();
    expect(phone.queued()).toMatchObject({
      waitingPoints: 3,
      clues: [{state: 'waiting'}],
      isOffline: true,
    });
    expect(phone.refusals).toEqual([]);

    phone.link.goOnline();
    await queue.flush();
    await expectWalkStored(phone, alert);
    expect(await creator.get(`/alerts/${alert.id}`)).toMatchObject({
      participations: [{leftAt: expect.any(String)}],
      clues: [{kind: 'sighting'}],
    });
  },
);

test('Retry-After holds every lane, even on a flush, until it has passed', async ({
  server,
  phone,
  alert,
}) => {
  const {queue} = phone.client;
  await phone.join(alert);
  phone.link.fate = () =>
    errorReply(429, 'rate_limited', server.clock.now(), {'retry-after': 300});
  await phone.walk(1);
  phone.link.goOnline();
  phone.link.requests.length = 0;

  queue.addClue(clueFor(alert));
  server.clock.advance(200_000);
  await queue.flush();
  expect(phone.link.requests).toEqual([]);

  server.clock.advance(102_000);
  await queue.flushIfDue();
  expect(phone.queued()).toMatchObject({waitingPoints: 0, clues: []});
});

test('a Wi-Fi portal cannot hold the queue for more than a minute', async ({
  phone,
  alert,
}) => {
  await phone.join(alert);
  phone.link.fate = () => ({status: 503, headers: {'retry-after': 86_400}});
  await phone.walk(1);
  phone.link.goOnline();
  await phone.walk(7);
  await phone.client.queue.flush();
  await expectWalkStored(phone, alert);
});

test('a refused item ahead of good ones is dropped with its reason, and the rest arrive', async ({
  phone,
  creator,
  alert,
}) => {
  const gone = await creator.raise();
  phone.link.goOffline();
  await phone.join(gone);
  await phone.walk(3);
  phone.walked.length = 0;
  await phone.join(alert);
  await phone.walk(3);
  await creator.delete(`/alerts/${gone.id}`);

  phone.link.goOnline();
  await phone.client.queue.flush();
  expect(phone.refusals).toMatchObject([
    {
      kind: 'join',
      alertId: gone.id,
      code: 'not_found',
      message: expect.stringMatching(/\w/),
    },
    {kind: 'leave'},
    {kind: 'points'},
  ]);
  await expectWalkStored(phone, alert);
  expect(phone.isGpsOn).toBe(true);
});

test('Leave while offline: GPS stops, and Leave arrives with its time', async ({
  server,
  phone,
  creator,
  alert,
}) => {
  await phone.join(alert);
  phone.link.goOffline();
  await phone.walk(4);
  await phone.client.recorder.leave();
  const leftAt = server.clock.now();
  expect(phone.isGpsOn).toBe(false);

  server.clock.advance(HOUR_MS);
  await phone.restart();
  phone.link.goOnline();
  await phone.client.queue.flush();
  const [participation] = await participationsIn(creator, alert);
  expect(Math.abs(Date.parse(participation.leftAt) - leftAt)).toBeLessThan(
    5000,
  );
  await expectWalkStored(phone, alert);
});

test('Joins and Leaves made offline arrive in order, each Join before its points', async ({
  phone,
  creator,
  alert,
}) => {
  const other = await creator.raise();
  phone.link.goOffline();
  const ids = [];
  for (const search of Array(6).fill([alert, other]).flat()) {
    ids.push(await phone.join(search));
    await phone.walk(1);
  }
  phone.link.goOnline();
  await phone.client.queue.flush();

  const all = [
    ...(await participationsIn(creator, alert)),
    ...(await participationsIn(creator, other)),
  ];
  expect(all.map(({pointCount}) => pointCount)).toEqual(ids.map(() => 1));
  expect(all.filter(({leftAt}) => !leftAt)).toMatchObject([{id: ids.at(-1)}]);
  expect(phone.refusals).toEqual([]);
});

test('a backlog that straddles the end of the search keeps all that came before the end', async ({
  server,
  phone,
  creator,
  alert,
}) => {
  await phone.join(alert);
  phone.link.goOffline();
  await phone.walk(45);
  const inTime = [...phone.walked];
  server.clock.advance(1000);
  await creator.patch(`/alerts/${alert.id}`, {status: 'found'});
  await phone.walk(45);

  phone.link.goOnline();
  await phone.client.queue.flush();
  expectSameWalk((await creator.trails(alert.id))[0].points, inTime);
  expect(phone.refusals[0]).toMatchObject({
    kind: 'points',
    code: 'search_ended',
  });
  expect(phone.queued().waitingPoints).toBe(0);
  expect(phone.isGpsOn).toBe(false);
});

describe('after a long outage', () => {
  test('the present position goes first, and the backlog follows', async ({
    phone,
    creator,
    alert,
  }) => {
    const fixes = queueLongWalk(phone, alert, 1500);
    await phone.client.queue.flush();
    const [first, second] = phone.link
      .sent('POST /track')
      .map(({body}) => body.points);
    expect(first.at(-1).at).toBe(toIso(fixes.at(-1).at));
    expect(second[0].at).toBe(toIso(fixes[0].at));
    expectSameWalk((await creator.trails(alert.id))[0].points, fixes);
  });

  test('neither a clue nor a new fix waits for the backlog', async ({
    phone,
    creator,
    alert,
  }) => {
    const {queue, clock} = phone.client;
    let release;
    const released = new Promise(resolve => (release = resolve));
    phone.link.fate = ({body, send}) =>
      body?.points?.length > 100 ? released.then(send) : send();
    queueLongWalk(phone, alert, 1500);
    await expect.poll(() => phone.link.sent('POST /track')).toHaveLength(2);

    queue.addClue(clueFor(alert));
    await expect.poll(() => phone.queued().clues).toEqual([]);
    expect((await creator.get(`/alerts/${alert.id}`)).clues).toHaveLength(1);

    const fix = fixAt(0, 0, 0, {start: clock.now()});
    queue.addFix('long', fix);
    release();
    await queue.flush();
    expect(phone.link.sent('POST /track')[2].body.points).toMatchObject([
      {at: toIso(fix.at)},
    ]);
  });

  test('a link too weak for a full batch still carries it all', async ({
    phone,
    alert,
  }) => {
    phone.link.fate = ({body, send}) =>
      body?.points?.length > 40 ? null : send();
    phone.walked = queueLongWalk(phone, alert, 400);
    for (let tries = 0; tries < 20; tries++) await phone.client.queue.flush();
    await expectWalkStored(phone, alert);
  });
});

test('saving a fix does the same to storage with 10 or 20,000 waiting', async ({
  server,
  newPhone,
  alert,
}) => {
  async function storageCallsWith(waiting) {
    const memory = createMemoryStore();
    const calls = [];
    const storage = Object.fromEntries(
      Object.entries(memory).map(([name, call]) => [
        name,
        (...args) => {
          if (!args[0]?.endsWith('/clock')) calls.push([name, args[1]?.length]);
          return call(...args);
        },
      ]),
    );
    const phone = await newPhone({storage});
    const {queue} = phone.client;
    phone.link.goOffline();
    queueLongWalk(phone, alert, waiting);
    await queue.flush();
    calls.length = 0;
    queue.addFix('long', fixAt(0, 0, 0, {start: server.clock.now()}));
    const saving = [...calls];
    expect(phone.queued().waitingPoints).toBe(waiting + 1);
    return saving;
  }
  const few = await storageCallsWith(10);
  expect(few).toEqual([['set', expect.any(Number)]]);
  expect(await storageCallsWith(20_000)).toEqual(few);
});

describe('the phone’s clock', () => {
  const ERRORS = [
    ['10 minutes fast', 10 * MINUTE_MS],
    ['10 minutes slow', -10 * MINUTE_MS],
    ['a day fast', DAY_MS],
    ['a day slow', -DAY_MS],
  ];

  test.for(ERRORS)(
    '%s: tracked as usual, through a restart with no signal',
    async ([, clockErrorMs], {newPhone, creator, alert}) => {
      const phone = await newPhone({clockErrorMs});
      await phone.join(alert);
      await phone.walk(5);
      expect(await participationsIn(creator, alert)).toMatchObject([
        {state: 'active', pointCount: 5},
      ]);

      phone.link.goOffline();
      await phone.restart();
      await phone.walk(5);
      phone.link.goOnline();
      await phone.client.queue.flush();
      await expectWalkStored(phone, alert);
    },
  );

  test.for(ERRORS)(
    '%s, then put right mid-walk with no signal: no point is lost or misdated',
    async ([, clockErrorMs], {newPhone, alert}) => {
      const phone = await newPhone({clockErrorMs});
      await phone.join(alert);
      phone.link.goOffline();
      await phone.walk(5);
      phone.clockErrorMs = 0;
      await phone.walk(5);
      phone.link.goOnline();
      await phone.client.queue.flush();
      await expectWalkStored(phone, alert);
    },
  );
});
