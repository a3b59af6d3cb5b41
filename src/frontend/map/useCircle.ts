import {useMemo} from 'react';
import type {Zone} from '../../common/zone';

/** The same object for as long as the circle is the same, whatever else of its owner changes. */
export function useCircle(circle: Zone): Zone;
export function useCircle(circle: Zone | null | undefined): Zone | null;
export function useCircle(circle: Zone | null | undefined): Zone | null {
  const {lat = 0, lon = 0, radiusM} = circle ?? {};
  return useMemo(
    () => (radiusM === undefined ? null : {lat, lon, radiusM}),
    [lat, lon, radiusM],
  );
}
