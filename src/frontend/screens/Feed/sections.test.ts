import {expect, test} from 'vitest';
import {offsetBy} from '../../../common/geo';
import {PIN} from '../../../common/testing/walks';
import {feedSections} from './sections';

const alertAt = (id, northM, fields) => ({
  id,
  ...offsetBy(PIN, 0, northM),
  radiusM: 500,
  status: 'open',
  ...fields,
});

test('near alerts come nearest first, then farther ones, then ended ones', () => {
  const alerts = [
    alertAt('found', 100, {status: 'found'}),
    alertAt('joined', 40_000, {joined: true}),
    alertAt('only in the rounding margin', 5600),
    alertAt('its circle reaches', 5400),
    alertAt('edge', 4990),
    alertAt('next door', 200),
  ];
  const sections = feedSections({alerts}, PIN, {id: 'me', notifyRadiusM: 5000});
  expect(
    sections.map(({key, data}) => [key, data.map(row => row.alert.id)]),
  ).toEqual([
    ['near', ['next door', 'edge']],
    ['farther', ['its circle reaches', 'joined']],
    ['ended', ['found']],
  ]);
});
