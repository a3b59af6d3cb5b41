import {useEffect, useEffectEvent} from 'react';
import type {LatLon} from '../../common/geo';
import {getCurrentPlace} from '../platform/location';

/** A position poorer than this is a network's guess, and would send searchers to the wrong street. */
export const PIN_ERROR_M = 100;

/** Offers the device's position once, if it is known well enough for a pin. Never prompts. */
export function useStartingPin(offer: (place: LatLon) => void): void {
  const onFound = useEffectEvent(offer);
  useEffect(() => {
    void getCurrentPlace(PIN_ERROR_M).then(place => place && onFound(place));
  }, []);
}
