import {mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {readConfig} from '../config';
import {SQLITE_FILE} from '../db/sqlite';
import {startCrowd, startOnEmptyDatabase} from '../durability/testing/crowd';
import {downloadPhoto} from '../testing/fixtures';
import {runCommand} from '../testing/nodeProcess';
import {backUp} from './backup';

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a backup of a busy server restores, photos included',
  async () => {
    const {node, env, startNode} = await startOnEmptyDatabase();
    const folder = await mkdtemp(join(tmpdir(), 'community-search-'));
    onTestFinished(() => rm(folder, {recursive: true}));
    const crowd = await startCrowd(node.url);
    const {creator} = crowd;
    const path = `/alerts/${crowd.alert.id}`;
    await crowd.advance(100);

    const expectAllIn = crowd.noteAcknowledged();
    expect(await runCommand(['backup', folder], env)).toMatchObject({code: 0});
    await crowd.stop();
    expect(crowd.failures).toEqual([]);
    expect(await readdir(folder)).toEqual([SQLITE_FILE]);
    expect((await stat(join(folder, SQLITE_FILE))).mode & 0o077).toBe(0);
    await expect(backUp(readConfig(env), folder)).rejects.toThrow(
      'already exists',
    );

    const {url} = await startNode({DATA_DIR: folder});
    await expectAllIn(url);
    const restored = creator.on(url);
    const {participations, clues} = await restored.get(path);
    expect(participations.map(({pointCount}) => pointCount)).toEqual(
      (await restored.trails(crowd.alert.id)).map(({points}) => points.length),
    );
    const {photoRef} = clues.at(-1);
    const photo = await downloadPhoto(url, creator, photoRef);
    expect(photo.equals(await downloadPhoto(node.url, creator, photoRef))).toBe(
      true,
    );
    const {epoch} = await creator.get(`${path}/track`);
    expect((await restored.get(`${path}/track`)).epoch).not.toBe(epoch);
  },
);

test('with no SQLite database to copy, it says what to do', async () => {
  const backUpWith = env => backUp(readConfig(env), 'unused');
  await expect(backUpWith({DATA_DIR: 'no-such-folder'})).rejects.toThrow(
    'Set DATA_DIR',
  );
  await expect(backUpWith({DATABASE_URL: 'postgres://db'})).rejects.toThrow(
    'pg_dump',
  );
});
