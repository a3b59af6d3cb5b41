import {readFileSync} from 'node:fs';
import {getSystemErrorMap} from 'node:util';
import {GpxError, parseGpx, type Track} from './parseGpx';

function readText(path: string): string {
  try {
    return new TextDecoder().decode(readFileSync(path));
  } catch (error) {
    const {errno = 0, message} = error as NodeJS.ErrnoException;
    throw new GpxError(getSystemErrorMap().get(errno)?.[1] ?? message);
  }
}

/** Throws a `GpxError` with the cause if the file cannot be replayed. */
export function readGpx(path: string): Track[] {
  return parseGpx(readText(path));
}
