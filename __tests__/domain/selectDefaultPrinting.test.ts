import { selectDefaultPrinting } from '../../src/domain/selectDefaultPrinting';
import type { Printing } from '../../src/domain/types/catalogue';

function buildPrinting(overrides: Partial<Printing>) {
  const finishes: Printing['finishes'] = ['nonfoil'];
  const prices = { nonfoilCents: 100, foilCents: null, etchedCents: null };
  return { finishes, isRegular: true, ...prices, ...overrides };
}

test.each<[string, Partial<Printing>, Partial<Printing>]>([
  ['the cheaper printing', { nonfoilCents: 50 }, { nonfoilCents: 60 }],
  ['a priced printing to an unpriced one', { nonfoilCents: 5000 }, { nonfoilCents: null }],
  ['a regular printing to a cheaper promo', {}, { isRegular: false, nonfoilCents: 1 }],
  ['a nonfoil promo to a foil-only printing', { isRegular: false }, { finishes: ['foil'] }],
  [
    'the lower foil price when no printing is nonfoil',
    { finishes: ['foil'], foilCents: 10 },
    { finishes: ['foil'], foilCents: 20 },
  ],
])('prefers %s', (_description, preferred, other) => {
  const expected = buildPrinting(preferred);
  expect(selectDefaultPrinting([buildPrinting(other), expected])).toBe(expected);
});

test('returns undefined for an empty list', () => {
  expect(selectDefaultPrinting([])).toBeUndefined();
});
