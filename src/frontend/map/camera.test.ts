import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {distanceM} from '../../common/geo';
import {ringAround} from '../../common/ring';
import {cameraFitting, metresPerPoint, scaleFor} from './camera';

const zones = fc.record({
  lat: fc.double({min: -75, max: 75, noNaN: true}),
  lon: fc.constantFrom(-180, -122.4, 0, 179.999),
  radiusM: fc.integer({min: 100, max: 10_000}),
});

/** Web Mercator, worked out apart from the code under test. */
function onScreen([lon, lat], camera, {width, height}) {
  const world = 512 * 2 ** camera.zoom;
  const y = degrees => Math.asinh(Math.tan((degrees * Math.PI) / 180));
  return {
    x: width / 2 + ((lon - camera.lon) / 360) * world,
    y: height / 2 - ((y(lat) - y(camera.lat)) / (2 * Math.PI)) * world,
  };
}

describe('fitting a zone', () => {
  const phone = {width: 390, height: 844, top: 72, bottom: 240};

  it('fills the width, centred between the header and the sheet', () => {
    fc.assert(
      fc.property(zones, zone => {
        const camera = cameraFitting(zone, phone);
        const points = ringAround(zone).map(at => onScreen(at, camera, phone));
        const xs = points.map(({x}) => x);
        const ys = points.map(({y}) => y);
        expect(Math.min(...xs)).toBeCloseTo(14, 0);
        expect(Math.max(...xs)).toBeCloseTo(376, 0);
        expect(
          Math.abs((Math.min(...ys) + Math.max(...ys)) / 2 - 338),
        ).toBeLessThan(2);
      }),
    );
  });

  it('still gives a camera when the sheet leaves no room', () => {
    const camera = cameraFitting(
      {lat: 50, lon: 8, radiusM: 500},
      {...phone, height: 300},
    );
    expect(camera.zoom).toBeGreaterThan(10);
  });
});

it('draws a ring at the true radius', () => {
  fc.assert(
    fc.property(zones, zone => {
      for (const [lon, lat] of ringAround(zone)) {
        expect(distanceM(zone, {lat, lon})).toBeCloseTo(zone.radiusM, 2);
      }
    }),
  );
});

it('gives the scale bar a round length that fits', () => {
  fc.assert(
    fc.property(
      zones,
      fc.double({min: 2, max: 17, noNaN: true}),
      (zone, zoom) => {
        const camera = {...zone, zoom};
        const {metres, width} = scaleFor(camera, 100);
        expect(metres.toExponential(3)).toMatch(/^[125]\.000e/);
        expect(width).toBeLessThanOrEqual(100);
        expect(width).toBeGreaterThanOrEqual(40);
        expect(
          Math.abs(metres / metresPerPoint(camera) - width),
        ).toBeLessThanOrEqual(0.5);
      },
    ),
  );
});
