import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {readGpx} from '../readGpx';

export const {WALKS_DIR} = process.env;

/** The GPX files in WALKS_DIR, or in a folder of it. None when it is not set. */
export function listRealWalks(folder = '') {
  if (!WALKS_DIR) return [];
  return readdirSync(join(WALKS_DIR, folder))
    .filter(name => name.endsWith('.gpx'))
    .map(name => ({name, path: join(WALKS_DIR, folder, name)}));
}

export function readRealWalk(name) {
  return readGpx(join(WALKS_DIR, name));
}
