// Made format1.db.gz and format1.json: npx tsx src/backend/durability/testing/makeFormat1.ts
// They stand for a released database, so a new format gets new files and these never change.
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {walkEast} from '../../../common/testing/walks';
import {SQLITE_FILE} from '../../db/sqlite';
import {addClue, report, uploadPhoto} from '../../testing/fixtures';
import {startTestServer} from '../../testing/testServer';

const server = await startTestServer();
const ana = await server.signUp('Ana');
const ben = await server.signUp('Ben', {contact: '555 0101'});
const cy = await server.signUp('Cy');
const alert = await ana.raise();
const path = `/alerts/${alert.id}`;
const {id, joinedAt} = await ben.join(alert.id);
const fixes = walkEast(100, {start: Date.parse(joinedAt)});
await ben.track(id, fixes.slice(5));
await ben.track(id, fixes.slice(0, 5));
const photoRef = await uploadPhoto(ben);
await report(cy, 'clue', (await addClue(ben, alert.id, {photoRef})).id);
await ana.post('/blocks', {blockedId: cy.id});
await ana.patch(path, {status: 'found', thankNote: 'Thank you 🐕'});

const replies = {};
for (const asked of ['/account', '/blocks', path]) {
  replies[asked] = await ana.get(asked);
}
const session = {token: ana.token, user: {id: ana.id}};
const trails = await ana.trails(alert.id);
await server.stop();
await writeFile(
  new URL('format1.db.gz', import.meta.url),
  gzipSync(await readFile(join(server.config.DATA_DIR, SQLITE_FILE))),
);
await writeFile(
  new URL('format1.json', import.meta.url),
  JSON.stringify({session, alertId: alert.id, photoRef, replies, trails}),
);
await server.close();
