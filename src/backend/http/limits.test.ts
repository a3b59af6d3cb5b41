import {expect, test} from 'vitest';
import {MAX_POINTS_PER_UPLOAD} from '../../common/limits';
import {DAY_MS, SECOND_MS} from '../../common/time';
import {MAX_BODY_BYTES} from '../app';
import {startScene, startWalker} from '../testing/scene';
import {RATES} from './rateLimits';

/** How many replies had each status. */
async function tally(count, send) {
  const statuses = {};
  let left = count;
  const work = async () => {
    while (left-- > 0) {
      const {status} = await send();
      statuses[status] = (statuses[status] ?? 0) + 1;
    }
  };
  await Promise.all(Array.from({length: 20}, work));
  return statuses;
}

function expectToldToWait({status, headers, body}) {
  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
}

test('a body over the limit is refused', async () => {
  const {ana} = await startScene();
  const send = bytes =>
    ana.request('PATCH', '/account', {padding: 'x'.repeat(bytes)});
  expect((await send(MAX_BODY_BYTES - 100)).status).toBe(200);
  expect((await send(MAX_BODY_BYTES)).body.code).toBe('too_large');
});

test('a day’s backlog goes through at full speed', async () => {
  const scene = await startScene();
  const walker = await startWalker(scene, scene.ben);
  scene.clock.advance(DAY_MS);
  const fixes = Array.from({length: DAY_MS / SECOND_MS / 10}, (_, i) =>
    walker.fix(300 * Math.cos(i / 30), 300 * Math.sin(i / 30), i * 10),
  );
  while (fixes.length > 0)
    await walker.send(fixes.splice(0, MAX_POINTS_PER_UPLOAD));
  expect((await walker.read()).pointCount).toBe(8640);
});

test('past its rate an account is told to wait, and others are not', async () => {
  const {ana, ben} = await startScene();
  const ask = () => ben.request('GET', '/account');
  // Signing up took one call.
  const left = RATES.anyCall.max - 1;
  expect(await tally(left + 5, ask)).toEqual({200: left, 429: 5});
  expectToldToWait(await ask());
  expect((await ana.request('GET', '/account')).status).toBe(200);
});

test('raising and deleting alerts in a loop is stopped, but searching is not', async () => {
  const scene = await startScene();
  const {ben} = scene;
  for (let i = 0; i < RATES['POST /alerts'].max; i++) {
    await ben.delete(`/alerts/${(await ben.raise()).id}`);
  }
  await expect(ben.raise()).rejects.toMatchObject({status: 429});
  const walker = await startWalker(scene, ben);
  expect((await walker.send(walker.east(20))).stored).toBe(3);
});

const signInFrom = (server, address) => () =>
  fetch(`${server.url}/auth/session`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(address && {'x-forwarded-for': address}),
    },
    body: '{"provider":"guest"}',
  }).then(async reply => ({
    status: reply.status,
    headers: reply.headers,
    body: await reply.json(),
  }));

test('sign-in is limited by the address that a proxy on this machine names', async () => {
  const {server} = await startScene({env: {GUEST_SIGN_IN: 'true'}});
  const {max} = RATES.signIn;
  const hotspot = signInFrom(server, '203.0.113.1');
  expect(await tally(max, hotspot)).toEqual({200: max});
  expectToldToWait(await hotspot());
  expectToldToWait(await signInFrom(server, '203.0.113.9, 203.0.113.1')());
  expect((await signInFrom(server, '203.0.113.2')()).status).toBe(200);
});

test('an address is not taken from a proxy that is not trusted, and the operator’s machine is exempt', async () => {
  const env = {GUEST_SIGN_IN: 'true', TRUST_PROXY: '10.0.0.0/8'};
  const {server} = await startScene({env});
  await tally(RATES.signIn.max, signInFrom(server, '203.0.113.1'));
  expectToldToWait(await signInFrom(server, '203.0.113.2')());
  expect((await signInFrom(server, null)()).status).toBe(200);
});
