import { describeChange, formatSignedCents } from '../../../src/domain/valuation/changeText';
import {
  applyCurrentValue,
  findStaleEndDay,
  getPriceChange,
  listPricePoints,
  selectPeriod,
  splitValueChange,
} from '../../../src/domain/valuation/history';

function buildPoint(dayOfMonth: number, valueCents = 100, priceChangeCents = 0) {
  return { day: `2026-03-${String(dayOfMonth).padStart(2, '0')}`, valueCents, priceChangeCents };
}

test('a day without a price in the finish has no point', () => {
  const history = {
    days: ['2026-03-01', '2026-03-02'],
    nonfoilCents: [100, 110],
    foilCents: [null, 300],
    etchedCents: [null, null],
  };

  expect(listPricePoints(history, 'foil')).toEqual([{ day: '2026-03-02', valueCents: 300 }]);
});

test.each([
  ['the last point without an end day', null, [3, 9, 10]],
  ['the last point when the end day is later', '2026-06-01', [3, 9, 10]],
  ['the end day when the history is newer', '2026-03-09', [2, 3, 9]],
  ['nothing when every point is newer', '2026-02-01', []],
])('a week ends on %s', (_name, endDay, expectedDays) => {
  const points = [1, 2, 3, 9, 10].map(day => buildPoint(day));

  expect(selectPeriod(points, 'week', endDay)).toEqual(expectedDays.map(day => buildPoint(day)));
});

test('the current value replaces the point of its day and keeps its price movement', () => {
  const points = [buildPoint(1), buildPoint(2, 120, 20)];

  expect(applyCurrentValue(points, buildPoint(3, 500))).toEqual(points);
  expect(applyCurrentValue(points, { day: '2026-03-02', valueCents: 500 })).toEqual([
    buildPoint(1),
    buildPoint(2, 500, 20),
  ]);
});

test.each([
  [[1, 2], '2026-03-05', '2026-03-02'],
  [[1, 5], '2026-03-05', null],
  [[1], '2026-03-05', null],
  [[1, 2], null, null],
])('days %j with prices of %s have the stale end day %s', (days, priceDay, expectedDay) => {
  const points = days.map(day => buildPoint(day));

  expect(findStaleEndDay(points, priceDay)).toBe(expectedDay);
});

test("added cards are not a gain, and the first point's movement is outside the period", () => {
  const points = [buildPoint(1, 1000, 999), buildPoint(2, 1100, 100), buildPoint(3, 4060, -40)];

  expect(splitValueChange(points)).toEqual({
    priceChange: { cents: 60, ratio: 60 / 4000 },
    holdingsChangeCents: 3000,
  });
});

test('removed cards are not a loss', () => {
  expect(splitValueChange([buildPoint(1, 1000), buildPoint(2, 110, 10)])).toEqual({
    priceChange: { cents: 10, ratio: 0.01 },
    holdingsChangeCents: -900,
  });
});

test.each([
  [200, 250, 'up $0.50 (25.0%)'],
  [200, 150, 'down $0.50 (25.0%)'],
  [200, 200, 'unchanged'],
  [0, 50, 'up $0.50'],
])('a price from %i to %i cents is "%s"', (startCents, endCents, expectedText) => {
  const change = getPriceChange([buildPoint(1, startCents), buildPoint(2, endCents)]);

  expect(describeChange(change)).toBe(expectedText);
});

test('only a nonzero amount has a sign', () => {
  expect([150, -150, 0].map(formatSignedCents)).toEqual(['+$1.50', '−$1.50', '$0.00']);
});
