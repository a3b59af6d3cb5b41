import type {Signal} from '../live/signals';
import type {Db} from './tables';

/** All that differs between SQLite and PostgreSQL. The queries are the same. */
export type Engine = {
  db: Db;
  blobType: string;
  /** Resolves once the work is committed and its signals are on their way to every node. */
  transact<T>(work: Work<T>): Promise<T>;
  close(): Promise<void>;
};

export type Work<T> = (db: Db, signals: Signal[]) => Promise<T>;
