import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {groundLayer} from '../layers/ground';
import {markerLayers} from '../layers/markers';
import {FOCUS_LAYERS, trailLayer} from '../layers/trails';
import type {Layer, Overlay, Watchable} from '../types';
import type {Source} from './source';

export type SceneSources = {
  history: Source[];
  recent: Source[];
  focus: Source[];
  markers: Source;
};

/** All that the layers depend on. */
export type Styling = {
  lat: number;
  swathM: number;
  /** Those within the cap, or null when everyone is. */
  drawn: ReadonlySet<string> | null;
  viewerId: string | null;
  selectedId: string | null;
  isEnded: boolean;
  markerPx: number;
};

export type Overlays = {
  store: Watchable<Overlay[]>;
  restyle(styling: Styling): void;
};

export function createOverlays(sources: SceneSources): Overlays {
  const store = createStore<Overlay[]>(() => []);
  let current: Styling | null = null;

  const overlays = (group: Source[], layers: readonly Layer[]) =>
    group.map(({id, data}): Overlay => ({id, data, layers}));

  return {
    store,
    restyle(styling) {
      if (shallow(current, styling)) return;
      current = styling;
      const ground = groundLayer(styling.swathM, styling.lat);
      const drawn = styling.drawn && [...styling.drawn];
      const isDimmed = styling.selectedId !== null;
      const lines = (level: 'history' | 'recent') =>
        overlays(sources[level], [ground, trailLayer(level, drawn, isDimmed)]);
      store.setState(
        [
          ...lines('history'),
          ...lines('recent'),
          ...overlays(sources.focus, FOCUS_LAYERS),
          ...overlays([sources.markers], markerLayers(styling)),
        ],
        true,
      );
    },
  };
}
