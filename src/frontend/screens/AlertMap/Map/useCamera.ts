import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import type {LatLon} from '../../../../common/geo';
import type {Zone} from '../../../../common/zone';
import type {MapHandle} from '../../../map/MapCanvas';
import {listenTo} from '../../../sync/listenTo';
import {useAlert, useChoice, useLiveMap} from '../liveMap';

/** Streets can be told apart. */
const STREET_ZOOM = 16;
/** A gap is shown with this much around it, so that the way to it shows too. */
const GAP_CONTEXT = {factor: 2.5, leastM: 150};

/** Moves the camera when the viewer asks, and with them while they are followed. Never for news. */
export function useCamera(
  ownPlace: LatLon | null,
): RefObject<MapHandle | null> {
  const map = useRef<MapHandle>(null);
  const {choices, events} = useLiveMap();
  const alert = useAlert();
  const isFollowing = useChoice(({camera}) => camera === 'me');
  const fitZone = useEffectEvent(() => map.current?.fit(alert));

  useEffect(() => {
    function look(target: LatLon | Zone | null) {
      if (!target) return;
      choices.setState({camera: 'free'});
      if (!('radiusM' in target)) return map.current?.show(target);
      const {factor, leastM} = GAP_CONTEXT;
      map.current?.fit({
        ...target,
        radiusM: Math.max(target.radiusM * factor, leastM),
      });
    }
    const stops = [
      listenTo(events, {look}),
      choices.subscribe(({camera}, before) => {
        if (camera === 'zone' && before.camera !== 'zone') fitZone();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [choices, events]);

  useEffect(() => {
    if (isFollowing && ownPlace) map.current?.show(ownPlace, STREET_ZOOM);
  }, [isFollowing, ownPlace]);

  return map;
}
