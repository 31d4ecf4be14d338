import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

const USD_FORMAT = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const INTEGER_FORMAT = new Intl.NumberFormat('en-US');
/** A no-break space keeps "7:33 PM" on one line. */
const TIME_FORMAT = 'h:mm\u00A0a';

/** Formats cents as "$1,234.50", and a null price as a dash. */
export function formatCents(cents: number | null): string {
  return cents === null ? '—' : USD_FORMAT.format(cents / 100);
}

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Formats a count with its noun: "1 card", "3,214 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "2 × $74.10", or the number of copies when there is nothing to multiply. */
export function formatLineQuantity(quantity: number, unitPriceCents: number | null): string {
  return quantity > 1 && unitPriceCents !== null
    ? `${formatInteger(quantity)} × ${formatCents(unitPriceCents)}`
    : formatCount(quantity, 'copy', 'copies');
}

/** Formats the number of copies that a total leaves out: "3 cards unpriced". */
export function formatUnpricedCount(copyCount: number): string {
  return `${formatCount(copyCount, 'card')} unpriced`;
}

/** Formats `timestamp` with the precision that its distance from `currentTime` requires. */
export function formatTimestamp(timestamp: number, currentTime: number): string {
  if (isSameDay(timestamp, currentTime)) {
    return format(timestamp, TIME_FORMAT);
  }
  return format(
    timestamp,
    isSameYear(timestamp, currentTime) ? `MMM d, ${TIME_FORMAT}` : 'MMM d, yyyy',
  );
}

/** Formats a printing's identifier: "DMU #107". */
export function formatPrintingCode(printing: { setCode: string; collectorNumber: string }): string {
  return `${printing.setCode.toUpperCase()} #${printing.collectorNumber}`;
}
