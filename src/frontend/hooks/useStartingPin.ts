import {useEffect, useEffectEvent} from 'react';
import type {LatLon} from '../../common/geo';
import {getCurrentPlace} from '../platform/location';

/** Offers the device's position once, if it is known well enough for a pin. Never prompts. */
export function useStartingPin(offer: (place: LatLon) => void): void {
  const onFound = useEffectEvent(offer);
  useEffect(() => {
    void getCurrentPlace().then(place => place && onFound(place));
  }, []);
}
