import type {LatLon} from '../../../common/geo';
import {isInTrackedArea, type Zone} from '../../../common/zone';
import {useClient} from '../../contexts/ClientContext';
import {useStartingPin} from '../../hooks/useStartingPin';
import {isPrivate} from '../../tracking/privacy';

/** Offers the device's position only where a trail would show it too: elsewhere it may be a home. */
export function useCluePin(zone: Zone, offer: (place: LatLon) => void): void {
  const {recorder} = useClient();
  useStartingPin(place => {
    const circles = recorder.store.getState().recording?.privacy.circles ?? [];
    if (isInTrackedArea(zone, place) && !isPrivate(circles, place))
      offer(place);
  });
}
