import fc from 'fast-check';
import {expect, test} from 'vitest';
import {callLink} from './phoneNumber';

test.each([
  ['+1 (415) 555-0134', 'tel:+14155550134'],
  ['020 7946 0958', 'tel:02079460958'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['+49 30/23125000', 'tel:+493023125000'],
  ['(+33) 1.99.00.12.34', 'tel:+33199001234'],
])('%s can be called', (contact, link) => {
  expect(callLink(contact)).toBe(link);
});

test.each([
  '@ben4155550134',
  'ben@example.org',
  'https://example.org/4155550134',
  'javascript:alert(4155550134)',
  '*21*4155550134#',
  '4155550134 or 4155550135',
  '4155550134 / 4155550135',
  '555-0134 / 555-0135',
  '911',
  '',
])('"%s" is only text', contact => {
  expect(callLink(contact)).toBeNull();
});

test('whatever is typed, a link holds nothing but a number', () => {
  const unit = fc.constantFrom(...'0123456789012345 +()-#;');
  fc.assert(
    fc.property(fc.string({unit}), contact => {
      expect(callLink(contact) ?? 'tel:0').toMatch(/^tel:\+?\d+$/);
    }),
  );
});
