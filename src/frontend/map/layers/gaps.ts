import {ringAround} from '../../../common/ring';
import type {Zone} from '../../../common/zone';
import {MAP_COLORS} from '../palette';
import type {Layer, Overlay} from '../types';
import {ICON_LAYER} from './pins';
import {feature, fixedData, pointAt} from './shapes';

const LAYERS: Layer[] = [
  {
    name: 'area',
    level: 'ground',
    type: 'fill',
    filter: ['!', ['has', 'icon']],
    paint: {'fill-color': MAP_COLORS.gap, 'fill-opacity': 0.4},
  },
  {
    name: 'edge',
    level: 'zone',
    type: 'line',
    filter: ['!', ['has', 'icon']],
    paint: {
      'line-color': MAP_COLORS.ink,
      'line-width': 1.5,
      'line-dasharray': [2, 2],
    },
  },
  ICON_LAYER,
];

/** Numbered from 1, in the order given. Add it before the scene, so that new ground paints over it. */
export function gapsOverlay(gaps: readonly Zone[]): Overlay {
  const features = gaps.flatMap((gap, index) => [
    feature({type: 'Polygon', coordinates: [ringAround(gap)]}),
    pointAt(gap, {gap: index + 1, icon: `gap${index + 1}`}),
  ]);
  return {id: 'gaps', layers: LAYERS, data: fixedData(features)};
}
