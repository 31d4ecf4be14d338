import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import sumBy from 'lodash-es/sumBy';
import type { Finish } from '../types/catalogue';

export type Period = 'week' | 'month' | 'year';

const PERIOD_DAY_COUNTS: Record<Period, number> = { week: 7, month: 30, year: 365 };
export const DEFAULT_PERIOD: Period = 'month';

export interface HistoryPoint {
  /** The UTC day of the feed, as "2026-03-01". */
  day: string;
  valueCents: number;
}

export interface ValuePoint extends HistoryPoint {
  /** The part of the change since the previous point that prices caused. */
  priceChangeCents: number;
}

/** Parallel arrays, oldest day first. */
export type PriceHistory = { days: string[] } & Record<`${Finish}Cents`, (number | null)[]>;

export interface Change {
  cents: number;
  /** Relative to the starting amount; null when that is 0. */
  ratio: number | null;
}

export interface ValueChange {
  priceChange: Change;
  /** The value of the added copies minus that of the removed ones. */
  holdingsChangeCents: number;
}

export function toDay(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function formatDay(day: string): string {
  return format(parseISO(day), 'MMM d, yyyy');
}

export function countDaysBetween(startDay: string, endDay: string): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / millisecondsInDay;
}

export function buildChange(cents: number, baseCents: number): Change {
  return { cents, ratio: baseCents > 0 ? cents / baseCents : null };
}

/** Returns the days on which `finish` had a price. */
export function listPricePoints(history: PriceHistory, finish: Finish): HistoryPoint[] {
  return history.days.flatMap((day, index) => {
    const valueCents = history[`${finish}Cents`][index] ?? null;
    return valueCents === null ? [] : [{ day, valueCents }];
  });
}

/**
 * Returns the points of the period that ends on `endDay`, or on the last point if that is earlier,
 * so that data cached before going offline stays visible. A null `endDay` sets no limit.
 */
export function selectPeriod<Point extends HistoryPoint>(
  points: readonly Point[],
  period: Period,
  endDay: string | null,
): Point[] {
  const pastPoints = points.filter(point => endDay === null || point.day <= endDay);
  const lastDay = pastPoints.at(-1)?.day ?? '';
  return pastPoints.filter(
    ({ day }) => countDaysBetween(day, lastDay) <= PERIOD_DAY_COUNTS[period],
  );
}

/** Replaces the value of the point on `current.day`, which lacks the edits since it was recorded. */
export function applyCurrentValue(
  points: readonly ValuePoint[],
  current: HistoryPoint,
): ValuePoint[] {
  return points.map(point => (point.day === current.day ? { ...point, ...current } : point));
}

/** Returns the last day of a chart that ends before `priceDay`, else null. */
export function findStaleEndDay(
  points: readonly HistoryPoint[],
  priceDay: string | null,
): string | null {
  const endDay = points.length < 2 ? undefined : points.at(-1)?.day;
  return endDay !== undefined && priceDay !== null && endDay < priceDay ? endDay : null;
}

/** Returns the change from the first point to the last. */
export function getPriceChange(points: readonly HistoryPoint[]): Change {
  const startCents = points[0]?.valueCents ?? 0;
  return buildChange((points.at(-1)?.valueCents ?? 0) - startCents, startCents);
}

/**
 * Splits the change from the first point to the last. Added copies count towards the base of the
 * ratio, because their prices moved too.
 */
export function splitValueChange(points: readonly ValuePoint[]): ValueChange {
  const startCents = points[0]?.valueCents ?? 0;
  const priceChangeCents = sumBy(points.slice(1), point => point.priceChangeCents);
  const holdingsChangeCents = (points.at(-1)?.valueCents ?? 0) - startCents - priceChangeCents;
  return {
    priceChange: buildChange(priceChangeCents, startCents + Math.max(0, holdingsChangeCents)),
    holdingsChangeCents,
  };
}
