import {expect, it} from 'vitest';
import {resolveMapboxUrl} from './mapboxUrl';

it.each([
  ['styles/mapbox/outdoors-v12', 'styles/v1/mapbox/outdoors-v12?'],
  [
    'sprites/mapbox/outdoors-v12@2x.png',
    'styles/v1/mapbox/outdoors-v12/sprite@2x.png?',
  ],
  [
    'sprites/mapbox/outdoors-v12.json',
    'styles/v1/mapbox/outdoors-v12/sprite.json?',
  ],
  ['fonts/mapbox/DIN Pro/0-255.pbf', 'fonts/v1/mapbox/DIN Pro/0-255.pbf?'],
  [
    'mapbox.streets,mapbox.terrain',
    'v4/mapbox.streets,mapbox.terrain.json?secure&',
  ],
])('resolves mapbox://%s', (path, resolved) => {
  expect(resolveMapboxUrl(`mapbox://${path}`, 'pk.test')).toBe(
    `https://api.mapbox.com/${resolved}access_token=pk.test`,
  );
});

it('gives the token to no other server', () => {
  const url = 'https://tiles.example/style.json';
  expect(resolveMapboxUrl(url, 'pk.test')).toBe(url);
});
