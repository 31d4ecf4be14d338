import { formatLineQuantity } from '../../src/domain/formatting';

test.each([
  [1, 7410, '1 copy'],
  [1200, 7410, '1,200 × $74.10'],
  [2, null, '2 copies'],
])('%d copies at %p cents are formatted as "%s"', (quantity, unitPriceCents, expected) => {
  expect(formatLineQuantity(quantity, unitPriceCents)).toBe(expected);
});
