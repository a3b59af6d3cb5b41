import type {Feature, FeatureCollection} from 'geojson';
import {createStore} from 'zustand/vanilla';
import type {Watchable} from '../types';

/** A renderer takes a whole source at each change, so what changes often is kept small. */
export type Source = {
  id: string;
  data: Watchable<FeatureCollection>;
  publish(features: Feature[]): void;
};

export function createSource(id: string): Source {
  const data = createStore<FeatureCollection>(() => ({
    type: 'FeatureCollection',
    features: [],
  }));
  return {
    id,
    data,
    publish(features) {
      if (features.length + data.getState().features.length === 0) return;
      data.setState({type: 'FeatureCollection', features}, true);
    },
  };
}
