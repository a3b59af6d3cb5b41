import type {Database} from 'better-sqlite3';
import {SECOND_MS} from '../../common/time';
import type {Signal} from '../live/signals';
import type {Engine, Work} from './engine';
import {isSqliteLocked} from './failures';
import type {Db} from './tables';

/** While another process holds the write lock. */
const LOCKED = {retryMs: 20, giveUpMs: 2 * SECOND_MS};

type Job = {
  work: Work<unknown>;
  askedAt: number;
  resolve(result: unknown): void;
  reject(error: unknown): void;
};

/**
 * Writes that arrive in one turn of the event loop share a commit, and so one
 * wait for the disk. Each has a savepoint, so a refusal undoes only its own.
 */
export function groupCommits(
  db: Db,
  database: Database,
  hear: (signal: Signal) => void,
): Engine['transact'] {
  const waiting: Job[] = [];
  const usualWaitMs = database.pragma('busy_timeout', {simple: true});

  /** Fails at once if locked: SQLite's own wait would stop the whole process, reads too. */
  function begin() {
    try {
      database.exec('pragma busy_timeout = 0; begin immediate');
    } finally {
      database.exec(`pragma busy_timeout = ${usualWaitMs}`);
    }
  }

  /** Gives what to do once the group has been committed. */
  async function attempt(job: Job, connection: Db): Promise<() => void> {
    const signals: Signal[] = [];
    database.exec('savepoint job');
    try {
      const result = await job.work(connection, signals);
      database.exec('release job');
      return () => {
        job.resolve(result);
        signals.forEach(hear);
      };
    } catch (error) {
      // A full disk rolls back the whole group.
      if (!database.inTransaction) throw error;
      database.exec('rollback to job; release job');
      return () => job.reject(error);
    }
  }

  async function commit(jobs: Job[], connection: Db) {
    begin();
    try {
      const outcomes = [];
      for (const job of jobs) outcomes.push(await attempt(job, connection));
      database.exec('commit');
      return outcomes;
    } finally {
      if (database.inTransaction) database.exec('rollback');
    }
  }

  function retryOrFail(job: Job, error: unknown) {
    const mayWait = performance.now() - job.askedAt < LOCKED.giveUpMs;
    if (!mayWait || !isSqliteLocked(error)) return job.reject(error);
    if (waiting.length === 0) setTimeout(commitWaiting, LOCKED.retryMs);
    waiting.push(job);
  }

  function commitWaiting() {
    const jobs = waiting.splice(0);
    db.connection()
      .execute(connection => commit(jobs, connection))
      .then(
        outcomes => outcomes.forEach(settle => settle()),
        error => jobs.forEach(job => retryOrFail(job, error)),
      );
  }

  return work =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(commitWaiting);
      waiting.push({work, askedAt: performance.now(), resolve, reject});
    });
}
