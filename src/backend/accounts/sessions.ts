import type {IncomingHttpHeaders} from 'node:http';
import plugin from 'fastify-plugin';
import {compileOnce} from '../db/compileOnce';
import type {Tx} from '../db/store';
import type {SessionRow, UserRow} from '../db/tables';
import {Refusal} from '../http/refusal';
import {hashOf, newToken} from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    user: UserRow;
    session: Pick<SessionRow, 'tokenHash' | 'expiresAt'>;
  }
}

/** Gives the new session's token, which is stored only as a hash. */
export async function startSession(
  {db, now}: Tx,
  userId: string,
  expiresAt: number | null,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashOf(token), userId, createdAt: now, expiresAt})
    .execute();
  return token;
}

/** A browser cannot set a header on a socket, so it offers the token as a subprotocol. */
function tokenOf(headers: IncomingHttpHeaders): string {
  const match =
    headers.authorization?.match(/^bearer (\S+)$/i) ??
    headers['sec-websocket-protocol']?.match(/^bearer, *(\S+)$/);
  return match?.[1] ?? '';
}

const selectSignedIn = compileOnce((db, {tokenHash}: {tokenHash: string}) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash),
);

/** Guards the routes of the scope it is registered in, and sets `request.user`. */
export const requireSession = plugin(async app => {
  app.decorateRequest('user');
  app.decorateRequest('session');
  app.addHook('onRequest', async request => {
    const tokenHash = hashOf(tokenOf(request.headers));
    const [row] = await selectSignedIn(app.store.db, {tokenHash});
    if (!row || (row.expiresAt ?? Infinity) <= app.store.now()) {
      throw new Refusal('unauthorized', 'Please sign in again.');
    }
    request.user = row;
    request.session = {tokenHash, expiresAt: row.expiresAt};
  });
});
