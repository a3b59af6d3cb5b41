import {createContext, use, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Gap} from '../../../common/ground/gaps';
import type {Alert} from '../../../common/schemas/alert';
import type {SceneSummary} from '../../map/scene/types';
import type {SearchState} from '../../sync/watch/searchWatch';
import type {Choices, LiveMap} from './createLiveMap';

// Each part of the screen subscribes to the little that it shows, so that an
// update renders those parts alone.

export const LiveMapContext = createContext<LiveMap | null>(null);

export function useLiveMap(): LiveMap {
  const liveMap = use(LiveMapContext);
  if (!liveMap) throw new Error('useLiveMap is for parts of the Alert Map');
  return liveMap;
}

export function useWatched<T>(pick: (state: SearchState) => T): T {
  return useStore(useLiveMap().watch.store, pick);
}

/** The screen unmounts its parts in the same render as the search goes. */
export function useAlert(): Alert {
  return useWatched(({search}) => search?.alert)!;
}

export function useChoice<T>(pick: (choices: Choices) => T): T {
  return useStore(useLiveMap().choices, pick);
}

/** What `pick` returns is compared shallowly. */
export function useSummary<T>(pick: (summary: SceneSummary) => T): T {
  const {summary} = useLiveMap().scene;
  const select = useShallow(pick);
  return useSyncExternalStore(summary.subscribe, () =>
    select(summary.getState()),
  );
}

/** False while history is loading or being counted, when walked ground would pass for a gap. */
export function useIsCounted(): boolean {
  const isLoaded = useWatched(({historyProgress}) => historyProgress >= 1);
  return useSummary(({isCounting}) => !isCounting) && isLoaded;
}

const NO_GAPS: readonly Gap[] = [];

/** Largest first. None before the first steps, when all is one gap, and none once found. */
export function useGaps(): readonly Gap[] {
  const gaps = useSummary(summary =>
    summary.walkedFraction > 0 ? summary.gaps : NO_GAPS,
  );
  const isFound = useAlert().status === 'found';
  return useIsCounted() && !isFound ? gaps : NO_GAPS;
}
