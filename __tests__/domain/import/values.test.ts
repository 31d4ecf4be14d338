import { isAmbiguousDate, parseDate } from '../../../src/domain/import/dates';
import { parseCents, parseCurrency, parseQuantity } from '../../../src/domain/import/numbers';
import { parseFinish, parseLanguage } from '../../../src/domain/import/terms';

describe('parseDate', () => {
  test.each([
    '2023-04-23',
    '2023/4/23',
    '20230423',
    '4/23/2023',
    '23/04/23',
    '23.04.2023',
    '23-Apr-23',
    'April 23rd, 2023',
    'Sunday, 23 April 2023',
    '45039',
  ])('reads %s as a local date', text => {
    expect(parseDate(text)).toBe(new Date(2023, 3, 23).getTime());
  });

  test.each([
    ['2026-07-03T17:07:59.306Z', Date.UTC(2026, 6, 3, 17, 7, 59, 306)],
    ['2026-07-03T12:00:00-05:00', Date.UTC(2026, 6, 3, 17)],
    [
      'Fri May 15 2026 16:43:29 GMT+0200 (Central European Summer Time)',
      Date.UTC(2026, 4, 15, 14, 43, 29),
    ],
    ['2025-06-27 06:59:41.710000', new Date(2025, 5, 27, 6, 59, 41, 710).getTime()],
    ['4/23/2023 1:05 PM', new Date(2023, 3, 23, 13, 5).getTime()],
  ])('reads the time of %s', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });

  test.each(['2023-02-30', 'last week', '13/13/2023', '01/02/2024'])('rejects %s', text => {
    expect(parseDate(text)).toBeUndefined();
  });

  test('a date that is the same in both orders is not ambiguous', () => {
    expect(['01/02/2024', '02/02/2024'].map(isAmbiguousDate)).toEqual([true, false]);
  });
});

test.each([
  ['$5.48', 548],
  ['5,48 €', 548],
  ['1.234,50', 123450],
  ['1 234,5', 123450],
  ['USD 1,234.50', 123450],
  ['1,234,567', 123456700],
  ['0.125', 13],
  ['.5', 50],
  ['12', 1200],
  ['1.234', undefined],
  ['-1.0', undefined],
  ['1.2.3', undefined],
  ['gift', undefined],
  ['#DIV/0!', undefined],
])('parseCents(%p) is %p', (text, expected) => {
  expect(parseCents(text)).toBe(expected);
});

test.each([
  ['€2.00', 'EUR'],
  ['R$ 2,00', 'BRL'],
  ['2.00 chf', 'CHF'],
  ['2.00', undefined],
])('parseCurrency(%p) is %p', (text, expected) => {
  expect(parseCurrency(text)).toBe(expected);
});

test.each([
  ['4x', 4],
  ['4.0', 4],
  ['1,250', 1250],
  ['1,000', undefined],
  ['1.5', undefined],
  ['-1', undefined],
])('parseQuantity(%p) is %p', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each([
  ['', 'nonfoil'],
  ['Non-Foil', 'nonfoil'],
  ['FALSE', 'nonfoil'],
  ['signed/alteredArt', 'nonfoil'],
  ['✓', 'foil'],
  ['preRelease/foil', 'foil'],
  ['Double Rainbow Foil', 'foil'],
  ['foil_etched', 'etched'],
  ['shiny', undefined],
])('parseFinish(%p) is %p', (text, expected) => {
  expect(parseFinish(text)).toBe(expected);
});

test.each([
  ['zh_CN', 'zhs'],
  ['Chinese (T)', 'zht'],
  ['JP', 'ja'],
  ['Français', 'fr'],
  ['', null],
  ['Klingon', undefined],
  ['1', 'en'],
  ['3', 'de'],
  ['6', 'zhs'],
  ['11', 'zht'],
  ['0', undefined],
  ['12', undefined],
])('parseLanguage(%p) is %p', (text, expected) => {
  expect(parseLanguage(text)).toBe(expected);
});
