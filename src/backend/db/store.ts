import {EventEmitter} from 'eventemitter3';
import type {Clock} from '../../common/time';
import type {Config} from '../config';
import type {Signal} from '../live/signals';
import {migrate} from './migrate';
import {openPostgres} from './postgres';
import {openSqlite} from './sqlite';
import type {Db} from './tables';

export type Tx = {
  db: Db;
  now: number;
  /** Tells every node, if and when this transaction commits. */
  publish(signal: Signal): void;
};

export type Store = {
  /** For reading. Inside `write`, use the transaction's own, or it hangs. */
  db: Db;
  now: Clock;
  /**
   * Runs a transaction, and resolves after its commit. The work may be run
   * again, and holds up other writers: it must await nothing but its queries.
   */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  signals: EventEmitter<{signal: [Signal]}>;
  close(): Promise<void>;
};

export async function openStore(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  now: Clock,
): Promise<Store> {
  const signals: Store['signals'] = new EventEmitter();
  const hear = (signal: Signal) => void signals.emit('signal', signal);
  const engine = config.DATABASE_URL
    ? await openPostgres(config.DATABASE_URL, hear)
    : openSqlite(config.DATA_DIR, hear);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return {
    db: engine.db,
    now,
    write: work =>
      engine.transact((db, published) =>
        work({db, now: now(), publish: signal => published.push(signal)}),
      ),
    signals,
    close: engine.close,
  };
}
