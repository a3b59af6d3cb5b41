import type {LatLon} from '../../common/geo';
import {askForLocationAccess, getCurrentPlace} from './location';

export async function askForCurrentPlace(
  maxErrorM = Infinity,
): Promise<LatLon | null> {
  await askForLocationAccess();
  return getCurrentPlace(maxErrorM);
}
