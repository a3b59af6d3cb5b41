import pg from 'pg';
import {SECOND_MS} from '../../common/time';
import type {Signal} from '../live/signals';

export const SIGNAL_CHANNEL = 'signals';
/** As it appears in `pg_stat_activity`. */
export const LISTENER_NAME = 'community-search signals';

const RETRY_MS = SECOND_MS;
const PROBE_MS = 10 * SECOND_MS;

/** Hears every node's signals, this one's too, in commit order. Gives a way to stop. */
export async function listen(
  settings: pg.ClientConfig,
  hear: (signal: Signal) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connect() {
    const own = new pg.Client({
      ...settings,
      application_name: LISTENER_NAME,
      query_timeout: PROBE_MS,
    });
    client = own;
    const drop = () => void own.end();
    own.on('error', drop);
    own.on('notification', ({payload}) => hear(JSON.parse(payload!)));
    try {
      await own.connect();
      await own.query(`listen ${SIGNAL_CHANNEL}`);
    } catch (error) {
      drop();
      throw error;
    }
    // A connection that only listens would never notice a silent failure.
    const probeLater = () => {
      timer = setTimeout(() => own.query('').then(probeLater, drop), PROBE_MS);
    };
    probeLater();
    own.once('end', retry);
  }

  function retry() {
    clearTimeout(timer);
    if (isStopped) return;
    timer = setTimeout(
      () => connect().then(() => hear({type: 'missed'}), retry),
      RETRY_MS,
    );
  }

  await connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    return client.end();
  };
}
