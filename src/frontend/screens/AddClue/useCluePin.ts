import type {LatLon} from '../../../common/geo';
import type {Alert} from '../../../common/schemas/alert';
import {isInTrackedArea} from '../../../common/zone';
import {useClient} from '../../contexts/ClientContext';
import {useStartingPin} from '../../hooks/useStartingPin';
import {isPrivate} from '../../tracking/privacy';
import type {Recorder} from '../../tracking/recorder';

function mayBePrivate(
  recorder: Recorder,
  alertId: string,
  place: LatLon,
): boolean {
  const {recording} = recorder.store.getState();
  // Only a recording tells which places were kept private.
  const hasLeft =
    recording?.alertId !== alertId && recorder.ownTrail(alertId).length > 0;
  if (hasLeft) return true;
  if (!recording) return false;
  const {circles, locating} = recording.privacy;
  const isStartUnknown = locating?.placedAt === null;
  return isStartUnknown || isPrivate(circles, place);
}

/** Offers the device's position only where a trail would show it too: elsewhere it may be a home. */
export function useCluePin(alert: Alert, offer: (place: LatLon) => void): void {
  const {recorder} = useClient();
  useStartingPin(place => {
    if (
      isInTrackedArea(alert, place) &&
      !mayBePrivate(recorder, alert.id, place)
    )
      offer(place);
  });
}
