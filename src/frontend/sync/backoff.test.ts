import {expect, test} from 'vitest';
import {backoffMs} from './backoff';

test.for([
  [1, 1000],
  [3, 4000],
  [2000, 30_000],
])(
  'after %i failures, waits are spread over the upper half of %i ms',
  ([failures, mostMs]) => {
    const waits = Array.from({length: 500}, () => backoffMs(failures) / mostMs);
    expect(Math.min(...waits)).toBeCloseTo(0.5, 1);
    expect(Math.max(...waits)).toBeCloseTo(1, 1);
  },
);
