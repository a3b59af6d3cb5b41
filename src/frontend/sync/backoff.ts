import {SECOND_MS} from '../../common/time';

const FIRST_MS = SECOND_MS;
const LONGEST_MS = 30 * SECOND_MS;

/** Doubles with each failure. The jitter keeps a crowd from coming back all at once. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1));
  return (ceiling * (1 + Math.random())) / 2;
}
