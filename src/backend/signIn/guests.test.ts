import {expect, onTestFinished, test} from 'vitest';
import {DAY_MS} from '../../common/time';
import {buildApp} from '../app';
import {readConfig} from '../config';
import {openStore} from '../db/store';
import {startScene} from '../testing/scene';

const GOOGLE = {GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret'};
const PUBLIC = {PUBLIC_URL: 'https://search.example.org'};
const HOTSPOT = {remoteAddress: '192.168.43.7', host: '192.168.43.1:8080'};

test.each([
  [true, {}, {}],
  [true, {}, {remoteAddress: '::1', host: '[::1]:8080'}],
  [true, {}, {remoteAddress: '::ffff:127.0.0.1'}],
  [true, {}, {origin: 'http://localhost:8081'}],
  [false, {}, {remoteAddress: '192.168.43.7'}],
  [false, {}, {host: 'search.example.org'}],
  [false, {}, {host: 'localhost.example.org'}],
  [false, {}, {origin: 'https://example.org'}],
  [false, {}, {origin: 'http://127.0.0.1.example.org'}],
  [false, {}, {origin: 'null'}],
  [false, {}, {'x-forwarded-for': '127.0.0.1'}],
  [false, {}, {'x-forwarded-host': 'localhost'}],
  [false, {}, {'x-real-ip': '127.0.0.1'}],
  [false, {}, {forwarded: 'for=127.0.0.1'}],
  [false, {}, {via: '1.1 proxy'}],
  [false, PUBLIC, {}],
  [false, GOOGLE, {}],
  [false, {GUEST_SIGN_IN: 'false'}, {}],
  [true, {GUEST_SIGN_IN: 'true'}, HOTSPOT],
  [true, {GUEST_SIGN_IN: 'true', ...PUBLIC, ...GOOGLE}, HOTSPOT],
])(
  'guests allowed: %s, given %j and a request with %j',
  async (isAllowed, env, from) => {
    const config = readConfig({
      DATA_DIR: ':memory:',
      LOG_LEVEL: 'error',
      ...env,
    });
    const store = await openStore(config, Date.now);
    const app = buildApp(config, store);
    onTestFinished(() => app.close().then(store.close));
    // Injected, since a real connection could only come from loopback.
    const {remoteAddress = '127.0.0.1', ...headers} = from;
    const ask = request => app.inject({remoteAddress, headers, ...request});

    const info = await ask({url: '/config'});
    const session = await ask({
      method: 'POST',
      url: '/auth/session',
      body: {provider: 'guest'},
    });
    expect(info.json().signIn.includes('guest')).toBe(isAllowed);
    expect(session.statusCode).toBe(isAllowed ? 200 : 403);
  },
);

test('a guest’s sign-in never enters an existing account, and does not expire', async () => {
  const {clock, ana} = await startScene();
  const {user} = await ana.post('/auth/session', {
    provider: 'guest',
    id: ana.id,
    token: ana.token,
  });
  expect(user.id).not.toBe(ana.id);
  clock.advance(1000 * DAY_MS);
  expect((await ana.get('/account')).id).toBe(ana.id);
});
