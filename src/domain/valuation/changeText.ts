import { formatCents } from '../formatting';
import type { Change } from './history';

const PERCENT_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'percent',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatPercent(ratio: number): string {
  return PERCENT_FORMAT.format(ratio);
}

/** Formats cents as "+$1.50", "−$1.50" or "$0.00". */
export function formatSignedCents(cents: number): string {
  const sign = cents > 0 ? '+' : '−';
  return `${cents === 0 ? '' : sign}${formatCents(Math.abs(cents))}`;
}

/** Formats the size of a change, without its direction: "$126.40 (2.7%)". */
export function formatChangeSize({ cents, ratio }: Change): string {
  const amount = formatCents(Math.abs(cents));
  return ratio === null ? amount : `${amount} (${formatPercent(Math.abs(ratio))})`;
}

/** Describes a change for a screen reader: "up $126.40 (2.7%)". */
export function describeChange(change: Change): string {
  if (change.cents === 0) {
    return 'unchanged';
  }
  return `${change.cents > 0 ? 'up' : 'down'} ${formatChangeSize(change)}`;
}
