import {useStore} from 'zustand';
import type {LatLon} from '../../../common/geo';
import {useClient} from '../../contexts/ClientContext';
import {useChoice, useLiveMap} from './liveMap';

/** The viewer's latest fix while they record this search; otherwise where they last asked to be shown. */
export function useOwnPlace(): LatLon | null {
  const {alertId} = useLiveMap();
  const located = useChoice(choices => choices.located);
  return useStore(useClient().recorder.store, ({recording}) =>
    recording?.alertId === alertId ? recording.here : located,
  );
}
