import { priceInputSchema } from '../../src/domain/priceInput';

test.each([
  ['12.5', 1250],
  ['12,50', 1250],
  ['.99', 99],
  [' 19.99 ', 1999],
  ['', null],
])('"%s" parses to %s cents', (text, expected) => {
  expect(priceInputSchema.parse(text)).toBe(expected);
});

test.each(['1,234', '-1', 'abc', '1e3', '99999999999'])('"%s" is rejected', text => {
  expect(priceInputSchema.safeParse(text).success).toBe(false);
});
