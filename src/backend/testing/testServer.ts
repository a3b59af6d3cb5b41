import {readConfig} from '../config';
import {openStore} from '../db/store';
import {startServer} from '../server';
import {createTestDatabase} from './testDatabase';
import {request, signUp} from './testUser';

/**
 * The real server, on a free port and an empty database that survives
 * `restart`. Its clock runs in real time, plus whatever it was advanced by.
 */
export async function startTestServer({env = {}} = {}) {
  const database = await createTestDatabase();
  let offsetMs = 0;
  const clock = {
    now: () => Date.now() + offsetMs,
    advance: ms => void (offsetMs += ms),
  };
  const config = readConfig({
    PORT: '0',
    LOG_LEVEL: 'error',
    ...database.env,
    ...env,
  });
  let server = await startServer(config, clock);
  const {url} = server;
  const stop = async () => {
    await server?.close();
    server = null;
  };
  const start = async () => {
    const PORT = Number(new URL(url).port);
    server = await startServer({...config, PORT}, clock);
  };

  return {
    url,
    clock,
    config,
    /** `profile` is any of what `PATCH /account` takes. */
    signUp: (name, profile) => signUp(url, name, profile),
    /** As nobody. */
    request: (method, path, body) => request(url, null, method, path, body),
    /** Lends a second connection to the server's database. */
    async withStore(use) {
      const store = await openStore(config, clock.now);
      try {
        return await use(store);
      } finally {
        await store.close();
      }
    },
    stop,
    start,
    restart: () => stop().then(start),
    async close() {
      await stop();
      await database.drop();
    },
  };
}
