import {PIN} from '../src/common/testing/walks';
import {signInAsGuest} from './support/forms';
import {lookAt, rendered} from './support/map';
import {button, expect, test} from './support/test';

const STYLE_URL = 'https://maps.test/style.json';
const PARK_URL = 'https://tiles.test/park.json';

const MAP_FILES = {
  [STYLE_URL]: {
    version: 8,
    sources: {park: {type: 'geojson', data: PARK_URL}},
    layers: [{id: 'park', type: 'circle', source: 'park'}],
  },
  [PARK_URL]: {type: 'Point', coordinates: [PIN.lon, PIN.lat]},
};

test.use({
  serverEnv: {GUEST_SIGN_IN: 'true', MAP_STYLE_URL: STYLE_URL},
  // Browsers trust loopback as they do HTTPS, so the server needs another name.
  launchOptions: [
    ({launchOptions}, use) =>
      use({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          '--no-proxy-server',
          '--host-resolver-rules=MAP hotspot.test 127.0.0.1',
        ],
      }),
    {scope: 'worker'},
  ],
});

test('over plain HTTP, the security policy blocks nothing that the app needs', async ({
  server,
  openApp,
}) => {
  const blocked = [];
  let socket;
  const page = await openApp(null, {
    baseURL: server.url.replace('127.0.0.1', 'hotspot.test'),
    prepare: async page => {
      page.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          blocked.push(message.text());
        }
      });
      page.on('websocket', opened => (socket = opened));
      for (const [url, json] of Object.entries(MAP_FILES)) {
        await page.context().route(url, route => route.fulfill({json}));
      }
    },
  });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signInAsGuest(page, 'Ana');
  await expect(button(page, 'Raise SOS')).toBeVisible();
  await expect.poll(() => socket?.isClosed()).toBe(false);

  await page.goto('/app/area');
  await lookAt(page, PIN, 13);
  await expect.poll(() => rendered(page, /park/)).toHaveLength(1);
  expect(blocked).toEqual([]);
});
