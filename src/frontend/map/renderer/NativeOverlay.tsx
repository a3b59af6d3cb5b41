import Mapbox from '@rnmapbox/maps';
import {memo, useSyncExternalStore, type ComponentType} from 'react';
import {ceilingOf} from '../base/style';
import type {Layer, Overlay} from '../types';
import {layerId} from './contract';

type LayerProps = {
  id: string;
  belowLayerID: string;
  filter: unknown;
  style: object;
};

// Each component types its own style. Ours were checked against the style spec, as a `Layer`.
const COMPONENTS = {
  circle: Mapbox.CircleLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  symbol: Mapbox.SymbolLayer,
} as unknown as Record<Layer['type'], ComponentType<LayerProps>>;

/** Memoised, because a `ShapeSource` serialises its whole shape at every render. */
export const NativeOverlay = memo(function NativeOverlay({
  id,
  data,
  layers,
}: Overlay) {
  const shape = useSyncExternalStore(data.subscribe, data.getState);
  return (
    <Mapbox.ShapeSource id={id} shape={shape}>
      {layers.map(layer => {
        const Component = COMPONENTS[layer.type];
        return (
          <Component
            key={layer.name}
            id={layerId(id, layer)}
            belowLayerID={ceilingOf(layer.level)}
            filter={layer.filter}
            style={toNativeStyle(layer)}
          />
        );
      })}
    </Mapbox.ShapeSource>
  );
});

/** @rnmapbox/maps takes paint and layout together, with `line-width` as `lineWidth`. */
function toNativeStyle({paint, layout}: Layer): object {
  return Object.fromEntries(
    Object.entries({...layout, ...paint}).map(([key, value]) => [
      key.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}
