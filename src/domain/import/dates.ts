import { isExists } from 'date-fns/isExists';
import type { DateOrder } from './types';

// Hermes parses only ISO dates, and date-fns needs the format in advance, so the parts are read here.

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_PATTERN =
  /(?:t|,?\s+(?:at\s+)?)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,](\d+))?)?\s*([ap]m)?\s*(z|gmt|utc)?(?:([+-])(\d{2}):?(\d{2})?)?(?:\s*\(.*\))?/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})\.?|(\d{2})(\d{2}))$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.])\s?(\d{1,2})[-/.]\s?(\d{4}|\d{2})$/;
const SPREADSHEET_SERIAL_PATTERN = /^([34]\d{4}|5[0-4]\d{3})([.,]\d+)?$/;
const UNIX_TIME_PATTERN = /^1\d{9}(\d{3})?$/;
const MILLISECONDS_PER_MINUTE = 60_000;

type DateParts = [year: number, month: number, day: number];

function expandYear(digits: string): number {
  const year = Number(digits);
  return digits.length > 2 ? year : year + (year < 90 ? 2000 : 1900);
}

function removeTime(text: string): string {
  return text.replace(TIME_PATTERN, '').trim();
}

function matchYearLast(text: string): string[] {
  return (/^\d\d?\D/.test(text) && YEAR_LAST_PATTERN.exec(removeTime(text))) || [];
}

/** Returns the order that a date such as "23/4/2023" proves, if it proves one. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const [, first, , second] = matchYearLast(text);
  if (Number(first) > 12) {
    return 'dayFirst';
  }
  return Number(second) > 12 ? 'monthFirst' : undefined;
}

/** True when `text` gives two different dates in the two orders. Dots imply day first. */
export function isAmbiguousDate(text: string): boolean {
  const [match, first, separator, second] = matchYearLast(text);
  return !!match && separator !== '.' && Number(first) !== Number(second) && !detectDateOrder(text);
}

function parseNamedMonth(text: string): DateParts | undefined {
  const words: string[] = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const month = MONTH_PREFIXES.findIndex(prefix => words.some(word => word.startsWith(prefix))) + 1;
  const [first, second, ...rest] = text.match(/\d+/g) ?? [];
  if (month === 0 || !first || !second || rest.length > 0) {
    return undefined;
  }
  return first.length === 4
    ? [Number(first), month, Number(second)]
    : [expandYear(second), month, Number(first)];
}

function parseDateParts(text: string, columnOrder?: DateOrder): DateParts | undefined {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [, year, month, day, compactMonth, compactDay] = yearFirst;
    return [Number(year), Number(month ?? compactMonth), Number(day ?? compactDay)];
  }
  const [match, first, , second, year = ''] = matchYearLast(text);
  if (!match) {
    return parseNamedMonth(text);
  }
  const order = detectDateOrder(text) ?? columnOrder;
  if (!order && isAmbiguousDate(text)) {
    return undefined;
  }
  return order === 'monthFirst'
    ? [expandYear(year), Number(first), Number(second)]
    : [expandYear(year), Number(second), Number(first)];
}

function toTimestamp([year, month, day]: DateParts, timeMatch: string[]): number {
  const [, hour, minute, second, fraction, meridiem, zone, sign, offsetHour, offsetMinute] =
    timeMatch;
  const hourOfDay = meridiem
    ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0)
    : Number(hour ?? 0);
  const millisecond = Number((fraction ?? '').padEnd(3, '0').slice(0, 3));
  const time = [hourOfDay, Number(minute ?? 0), Number(second ?? 0), millisecond] as const;
  if (!zone && !sign) {
    return new Date(year, month - 1, day, ...time).getTime();
  }
  const offsetMinutes = Number(offsetHour ?? 0) * 60 + Number(offsetMinute ?? 0);
  const offset = (sign === '-' ? -offsetMinutes : offsetMinutes) * MILLISECONDS_PER_MINUTE;
  return Date.UTC(year, month - 1, day, ...time) - offset;
}

/**
 * Parses a date into epoch milliseconds, in local time unless it has an offset.
 * `columnOrder` applies where `text` itself is ambiguous.
 */
export function parseDate(text: string, columnOrder?: DateOrder): number | undefined {
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) {
    return new Date(1899, 11, 30 + parseInt(text, 10)).getTime();
  }
  if (UNIX_TIME_PATTERN.test(text)) {
    return Number(text.padEnd(13, '0'));
  }
  const timeMatch = TIME_PATTERN.exec(text);
  const parts = parseDateParts(text.replace(timeMatch?.[0] ?? '', '').trim(), columnOrder);
  if (!parts || !isExists(parts[0], parts[1] - 1, parts[2])) {
    return undefined;
  }
  const timestamp = toTimestamp(parts, timeMatch ?? []);
  return timestamp >= 0 ? timestamp : undefined;
}
