import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import sharp from 'sharp';
import {expect, onTestFinished, test} from 'vitest';
import {SQLITE_FILE} from '../db/sqlite';
import {downloadPhoto} from '../testing/fixtures';
import {startTestServer} from '../testing/testServer';
import {actAs} from '../testing/testUser';
import saved from './testing/format1.json' with {type: 'json'};

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a database of format 1 opens whole',
  async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await server.stop();
    await writeFile(
      join(server.config.DATA_DIR, SQLITE_FILE),
      gunzipSync(
        await readFile(new URL('testing/format1.db.gz', import.meta.url)),
      ),
    );
    await server.start();

    const ana = actAs(server.url, saved.session);
    for (const [path, reply] of Object.entries(saved.replies)) {
      expect(await ana.get(path)).toMatchObject(reply);
    }
    expect(await ana.trails(saved.alertId)).toEqual(saved.trails);
    const gpx = await ana.get(`/alerts/${saved.alertId}/export.gpx`);
    expect(gpx.match(/<trkpt/g)).toHaveLength(11);
    const photo = await downloadPhoto(server.url, ana, saved.photoRef);
    expect(await sharp(photo).metadata()).toMatchObject({
      width: 40,
      height: 20,
    });
    expect((await ana.raise()).status).toBe('open');
  },
);
