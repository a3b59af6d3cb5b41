import {expect, it} from 'vitest';
import {readHits} from './hits';

const trail = userId => ({userId, colour: '#D81B60'});

it('prefers markers and pins to the trails under them, and names each once', () => {
  const marker = {userId: 'ana', state: 'active'};
  expect(
    readHits([{clueId: 'c'}, marker, marker, trail('bo'), {gap: 1}]),
  ).toEqual({
    clueIds: ['c'],
    userIds: ['ana'],
    gapIndexes: [0],
  });
});

it('gives the trails where there is nothing else', () => {
  const features = [trail('bo'), trail('cy'), {part: 'edge'}, null];
  expect(readHits(features).userIds).toEqual(['bo', 'cy']);
});
