import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import type {Config} from '../config';
import {SQLITE_FILE} from '../db/sqlite';
import {openStore, type Store} from '../db/store';

export function cannotOpen(
  error: NodeJS.ErrnoException,
  config: Config,
): Error {
  // Not the URL itself, which holds a password.
  const where = config.DATABASE_URL
    ? 'at DATABASE_URL'
    : `in DATA_DIR (${resolve(config.DATA_DIR)})`;
  return new Error(
    `Cannot open the database ${where}: ${error.message || error.code}`,
  );
}

/** Run from the wrong folder, a command must not act on a new, empty database. */
export function existingSqliteFile({DATA_DIR}: Config): string {
  const file = resolve(DATA_DIR, SQLITE_FILE);
  if (existsSync(file)) return file;
  throw new Error(
    `There is no database in ${resolve(DATA_DIR)}. Set DATA_DIR as it is set for the server.`,
  );
}

export async function withStore<T>(
  config: Config,
  use: (store: Store) => Promise<T>,
): Promise<T> {
  if (!config.DATABASE_URL) existingSqliteFile(config);
  const store = await openStore(config, Date.now).catch(error => {
    throw cannotOpen(error, config);
  });
  try {
    return await use(store);
  } finally {
    await store.close();
  }
}
