import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {SECOND_MS} from '../../common/time';
import type {Signal} from '../live/signals';
import type {Engine, Work} from './engine';
import {isRace} from './failures';
import {listen, SIGNAL_CHANNEL} from './postgresListener';
import type {Tables} from './tables';

const ATTEMPTS = 3;
const WAIT_MS = 5 * SECOND_MS;
/** Either end gives up on the other after this, so a frozen one holds no request and no lock. */
const SILENCE_MS = 15 * SECOND_MS;

/** pg's own `query_timeout` would hand the connection on, perhaps in mid-transaction. */
function dropSilentConnections(pool: pg.Pool) {
  const timers = new WeakMap<pg.PoolClient, ReturnType<typeof setTimeout>>();
  function expectAnswer(client: pg.PoolClient) {
    const drop = () => void (client as unknown as pg.Client).end();
    clearTimeout(timers.get(client));
    timers.set(client, setTimeout(drop, SILENCE_MS));
  }
  pool.on('acquire', expectAnswer);
  pool.on('connect', client =>
    client.on('drain', () => timers.has(client) && expectAnswer(client)),
  );
  pool.on('release', (_error, client) => {
    clearTimeout(timers.get(client));
    timers.delete(client);
  });
}

export async function openPostgres(
  connectionString: string,
  hear: (signal: Signal) => void,
): Promise<Engine> {
  const types = new pg.TypeOverrides();
  // Times and counts fit a double; by default they would come as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const settings = {
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: WAIT_MS,
    lock_timeout: WAIT_MS,
    idle_in_transaction_session_timeout: SILENCE_MS,
  };
  const stopListening = await listen(settings, hear);
  const pool = new pg.Pool(settings);
  // A lost connection fails its query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  dropSilentConnections(pool);
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool})});

  function attempt<T>(work: Work<T>): Promise<T> {
    return db.transaction().execute(async tx => {
      const signals: Signal[] = [];
      const result = await work(tx, signals);
      if (signals.length > 0) {
        const payloads = signals.map(signal => JSON.stringify(signal));
        await sql`select pg_notify(${SIGNAL_CHANNEL}, unnest(${payloads}::text[]))`.execute(
          tx,
        );
      }
      return result;
    });
  }

  return {
    db,
    blobType: 'bytea',
    async transact(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt(work);
        } catch (error) {
          if (tries === ATTEMPTS || !isRace(error)) throw error;
        }
      }
    },
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
