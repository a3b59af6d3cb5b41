import {metresPerPoint} from '../camera';
import {GROUND_COLOUR} from '../scene/colours';
import type {Layer} from '../types';
import {LINE_LAYOUT} from './trails';

const MAX_ZOOM = 24;

/**
 * A line as wide as the swath, in true metres at every zoom. It is opaque, so
 * overlaps do not darken, and lies under the roads, so they stay readable.
 */
export function groundLayer(swathM: number, lat: number): Layer {
  const pxAtZoom0 = swathM / metresPerPoint({lat, zoom: 0});
  return {
    name: 'ground',
    level: 'ground',
    type: 'line',
    filter: ['==', ['get', 'ground'], true],
    layout: LINE_LAYOUT,
    paint: {
      'line-color': GROUND_COLOUR,
      'line-width': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        pxAtZoom0,
        MAX_ZOOM,
        pxAtZoom0 * 2 ** MAX_ZOOM,
      ],
    },
  };
}
