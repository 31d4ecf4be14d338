import { MAX_NOTE_LENGTH } from '../types/collection';
import { getMergeKey } from './importRows';
import type { IncludedRow } from './types';

/** The quantity-weighted mean of the prices that are in the first price's currency. */
function mergePrices(
  rows: IncludedRow[],
): Pick<IncludedRow, 'purchasePriceCents' | 'purchaseCurrency'> {
  const purchaseCurrency = rows.find(row => row.purchaseCurrency)?.purchaseCurrency ?? null;
  let totalCents = 0;
  let pricedCount = 0;
  for (const row of rows) {
    if (row.purchasePriceCents !== null && row.purchaseCurrency === purchaseCurrency) {
      totalCents += row.purchasePriceCents * row.quantity;
      pricedCount += row.quantity;
    }
  }
  const purchasePriceCents = pricedCount > 0 ? Math.round(totalCents / pricedCount) : null;
  return { purchasePriceCents, purchaseCurrency };
}

/** Joins the distinct notes, as far as they fit. */
function mergeNotes(rows: IncludedRow[]): string | null {
  const notes = new Set(rows.flatMap(row => row.note ?? []));
  let mergedNote: string | null = null;
  for (const note of notes) {
    const joinedNote: string = mergedNote ? `${mergedNote}\n${note}` : note;
    mergedNote = joinedNote.length <= MAX_NOTE_LENGTH ? joinedNote : mergedNote;
  }
  return mergedNote;
}

function mergeGroup(rows: [IncludedRow, ...IncludedRow[]]): IncludedRow {
  const dates = rows.flatMap(row => row.addedAt ?? []);
  return {
    ...rows[0],
    ...mergePrices(rows),
    quantity: rows.reduce((count, row) => count + row.quantity, 0),
    isPrintingCertain: rows.every(row => row.isPrintingCertain),
    note: mergeNotes(rows),
    addedAt: dates.length > 0 ? Math.min(...dates) : null,
  };
}

/** Returns one row for each entry or deck card, with the earliest date and the mean price. */
export function mergeRows(rows: readonly IncludedRow[]): IncludedRow[] {
  const groups = new Map<string, [IncludedRow, ...IncludedRow[]]>();
  for (const row of rows) {
    const key = getMergeKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return Array.from(groups.values(), group => (group.length === 1 ? group[0] : mergeGroup(group)));
}
