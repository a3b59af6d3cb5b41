import {expect, test} from 'vitest';
import {presenceAt} from './presence';

const secondsAgo = seconds => -seconds * 1000;

test.each([
  ['moved 119 s ago', {lastMoveAt: secondsAgo(119)}, 'active'],
  ['moved 120 s ago', {lastMoveAt: secondsAgo(120)}, 'idle'],
  ['outside the zone', {isOutside: true}, 'idle'],
  [
    'silent for 599 s',
    {lastFixAt: secondsAgo(599), lastMoveAt: secondsAgo(599)},
    'idle',
  ],
  ['silent for 600 s', {lastFixAt: secondsAgo(600)}, 'left'],
  [
    'timed out, backlog 3 min old',
    {state: 'left', lastFixAt: secondsAgo(180)},
    'left',
  ],
  [
    'timed out, fresh fix',
    {state: 'left', lastFixAt: secondsAgo(100)},
    'active',
  ],
  ['tapped Leave', {leftAt: 0}, 'left'],
])('%s', (_, facts, state) => {
  const walking = {
    state: 'active',
    leftAt: null,
    lastFixAt: 0,
    lastMoveAt: 0,
    isOutside: false,
  };
  expect(presenceAt({...walking, ...facts}, 0)).toBe(state);
});
