import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {Kysely, SqliteAdapter, SqliteDialect} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Signal} from '../live/signals';
import type {Engine} from './engine';
import {groupCommits} from './groupCommit';
import type {Tables} from './tables';

export const SQLITE_FILE = 'community-search.db';
const IN_MEMORY = ':memory:';

/** Waiting for another process's lock stops this whole process, so it is brief. */
const LOCK_WAIT_MS = 250;
const CACHED_STATEMENTS = 500;

/** SQLite can roll back a half-run migration, though Kysely assumes not. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function openSqlite(
  dataDir: string,
  hear: (signal: Signal) => void,
): Engine {
  if (dataDir !== IN_MEMORY) mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const database = new Database(
    dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, SQLITE_FILE),
    {timeout: LOCK_WAIT_MS},
  );
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A deleted track must not linger in the file's free pages.
  database.pragma('secure_delete = ON');

  // Kysely prepares each query afresh, which costs more than running it.
  const statements = new LRUCache<string, Database.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: text => database.prepare(text),
  });
  const dialect = new SqliteDialect({
    database: {
      prepare: text => statements.memo(text),
      close: () => database.close(),
    },
  });
  dialect.createAdapter = () => new AtomicMigrations();
  const db = new Kysely<Tables>({dialect});
  const transact = groupCommits(db, database, hear);
  return {db, blobType: 'blob', transact, close: () => db.destroy()};
}
