import type {ExpressionSpecification} from 'maplibre-gl';
import {
  MARKER_COLOURS,
  OUTLINE_COLOUR,
  OWN_TRAIL_COLOUR,
} from '../scene/colours';
import type {Layer} from '../types';

const isActive: ExpressionSpecification = ['==', ['get', 'state'], 'active'];

const radiusByZoom = (extraPx: number): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  12,
  4 + extraPx,
  17,
  7 + extraPx,
];

type Options = {
  viewerId: string | null;
  selectedId: string | null;
  isEnded: boolean;
};

/** Those who have left get a marker only while selected. Once the search ends, none is green. */
export function markerLayers({
  viewerId,
  selectedId,
  isEnded,
}: Options): Layer[] {
  const is = (userId: string | null): ExpressionSpecification => [
    '==',
    ['get', 'userId'],
    userId ?? '',
  ];
  const isShown: ExpressionSpecification = [
    'any',
    ['!=', ['get', 'state'], 'left'],
    is(selectedId),
  ];
  const pulse: Layer = {
    name: 'pulse',
    level: 'markers',
    type: 'circle',
    filter: isActive,
    pulseRadius: 15,
    paint: {
      'circle-color': MARKER_COLOURS.active,
      'circle-radius': 6,
      'circle-opacity': 0.45,
    },
  };
  const dot: Layer = {
    name: 'dot',
    level: 'markers',
    type: 'circle',
    filter: isShown,
    layout: {'circle-sort-key': ['case', isActive, 1, 0]},
    paint: {
      'circle-color': isEnded
        ? MARKER_COLOURS.idle
        : ['case', isActive, MARKER_COLOURS.active, MARKER_COLOURS.idle],
      'circle-radius': radiusByZoom(0),
      'circle-stroke-color': OUTLINE_COLOUR,
      'circle-stroke-width': 1.5,
    },
  };
  const ring: Layer = {
    name: 'ring',
    level: 'markers',
    type: 'circle',
    filter: ['all', isShown, ['any', is(viewerId), is(selectedId)]],
    paint: {
      'circle-opacity': 0,
      'circle-radius': radiusByZoom(2),
      'circle-stroke-color': OWN_TRAIL_COLOUR,
      'circle-stroke-width': 2.5,
    },
  };
  return isEnded ? [dot, ring] : [pulse, dot, ring];
}
