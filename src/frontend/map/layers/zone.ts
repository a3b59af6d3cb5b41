import {ringAround} from '../../../common/ring';
import type {Zone} from '../../../common/zone';
import {MAP_COLORS} from '../palette';
import type {Layer, Overlay} from '../types';
import {feature, fixedData} from './shapes';

const LAYERS: Layer[] = [
  {
    name: 'outside',
    level: 'zone',
    type: 'fill',
    filter: ['==', ['get', 'part'], 'outside'],
    paint: {
      'fill-color': MAP_COLORS.outside,
      'fill-opacity': 0.16,
      'fill-antialias': false,
    },
  },
  {
    name: 'edge',
    level: 'zone',
    type: 'line',
    filter: ['==', ['get', 'part'], 'edge'],
    paint: {'line-color': MAP_COLORS.zone, 'line-width': 2},
  },
];

/** The circle, with the world beyond it dimmed. */
export function zoneOverlay(zone: Zone): Overlay {
  const ring = ringAround(zone);
  const [west, east] = [zone.lon - 180, zone.lon + 180];
  const world = [
    [west, -85],
    [east, -85],
    [east, 85],
    [west, 85],
    [west, -85],
  ];
  return {
    id: 'zone',
    layers: LAYERS,
    data: fixedData([
      feature({type: 'Polygon', coordinates: [world, ring]}, {part: 'outside'}),
      feature({type: 'LineString', coordinates: ring}, {part: 'edge'}),
    ]),
  };
}
