import {expect, test} from 'vitest';
import {parseCoordinates} from './coordinates';

test.each([
  '37.7664, -122.4481',
  '37.7664,-122.4481',
  '  (37.7664 , −122.4481)\n',
  '37,7664; -122,4481',
  '37,7664, -122,4481',
  '37.7664° n, 122.4481° w',
  '37°45\'59.0"N 122°26\'53.2"W',
  '37° 45′ 59″ N, 122° 26′ 53.2″ W',
  "37°45.984'N 122°26.886'W",
  '３７．７６６４，－１２２．４４８１',
])('reads %s', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(37.7664, 4),
    lon: expect.closeTo(-122.4481, 4),
  });
});

test.each([
  '',
  '37.7664',
  '52,5',
  '-122.4481, 37.7664',
  '12 W, 37 N',
  'Main Street 5',
])('refuses "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});
