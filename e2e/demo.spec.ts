import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {shown, signInAsGuest} from './support/forms';
import {rendered, renderedValues} from './support/map';
import {expect, TABLET, test} from './support/test';

test.use({viewport: TABLET});

test('the link that the demo prints opens on its search, with trails on the streets', async ({
  page,
}) => {
  const demo = spawn(
    process.execPath,
    ['--import', 'tsx', 'tools/demo/main.ts', '--searchers', '12'],
    {
      env: {...process.env, PORT: '0'},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(demo, 'exit');
  try {
    let link;
    for await (const line of createInterface(demo.stdout)) {
      if ((link = line.match(/http:\S+/)?.[0])) break;
    }
    await page.goto(link);
    await signInAsGuest(page, 'Viewer');

    await expect(shown(page, 'Grey tabby, red collar').first()).toBeVisible();
    await expect
      .poll(() => renderedValues(page, /\/trail$/, 'userId'))
      .toHaveLength(12);
    expect((await rendered(page, /\/ground$/)).length).toBeGreaterThan(0);
    await expect
      .poll(async () => (await rendered(page, /^road-street$/)).length)
      .toBeGreaterThan(20);
    await expect(shown(page, '© OpenStreetMap')).toBeVisible();
  } finally {
    demo.kill();
    await exited;
  }
});
