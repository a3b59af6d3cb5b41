import {expect, test} from 'vitest';
import {COMPASS_POINTS, compassPoint} from './compass';
import {offsetBy} from './geo';
import {PIN} from './testing/walks';

test.each([PIN, {lat: 70, lon: 180}])('each point covers 45° at %o', from => {
  COMPASS_POINTS.forEach((point, index) => {
    for (const degrees of [index * 45 - 22, index * 45 + 22]) {
      const angle = (degrees * Math.PI) / 180;
      const to = offsetBy(from, 900 * Math.sin(angle), 900 * Math.cos(angle));
      expect(compassPoint(from, to)).toBe(point);
    }
  });
});
