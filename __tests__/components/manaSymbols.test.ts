import {
  describeManaSymbol,
  getManaGlyph,
  parseManaCost,
} from '../../src/components/symbols/manaSymbols';

test("a split card's cost keeps its separator", () => {
  expect(parseManaCost('{1}{R} // {W/U}')).toEqual(['1', 'R', '//', 'W/U']);
});

test('a number that the font lacks has no glyph', () => {
  expect(getManaGlyph('100')).toBeNull();
});

test('a hybrid symbol is described by both colours', () => {
  expect(describeManaSymbol('W/U')).toBe('white or blue');
});
