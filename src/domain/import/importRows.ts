import clamp from 'lodash-es/clamp';
import { formatInteger } from '../formatting';
import { FINISH_LABELS } from '../labels';
import { sumPrices, type PricedTotal } from '../pricedTotal';
import { getDefaultFinish, getUnitPriceCents } from '../pricing';
import type { Finish } from '../types/catalogue';
import { LANGUAGES, MAX_ENTRY_QUANTITY } from '../types/collection';
import { MAX_DECK_CARD_QUANTITY } from '../types/deck';
import { createProblem, createSetAside } from './sourceRows';
import type {
  Exclusion,
  ImportRow,
  IncludedRow,
  PrintingMatch,
  RowPrinting,
  SourceRow,
} from './types';

const NOT_FOUND = createProblem('Card not found.');
const NOT_A_DECK_CARD = createSetAside("A token or another card that isn't part of a deck.");
const SKIPPED = createSetAside('You skipped this row.');

export interface ImportSummary extends PricedTotal {
  copyCount: number;
  includedRows: IncludedRow[];
  /** Included rows with a guessed printing or a warning. */
  reviewRows: IncludedRow[];
  problemRows: ImportRow[];
  setAsideRows: ImportRow[];
}

export function isIncluded(row: ImportRow): row is IncludedRow {
  return row.exclusion === null && row.printing !== null;
}

/** A deck has no use for the exact printing, so only a collection row counts as guessed. */
export function isPrintingGuessed(row: ImportRow): boolean {
  return row.printing !== null && !row.isPrintingCertain && row.section === null;
}

/** Returns `finish`, or the closest finish that the printing exists in. */
function findClosestFinish(finish: Finish | null, { finishes }: RowPrinting): Finish {
  if (finish && finishes.includes(finish)) {
    return finish;
  }
  const isFoil = finish === 'foil' || finish === 'etched';
  return (isFoil && finishes.find(option => option !== 'nonfoil')) || getDefaultFinish(finishes);
}

function findExclusion(source: SourceRow, match: PrintingMatch | null): Exclusion | null {
  if (source.exclusion) {
    return source.exclusion;
  }
  if (!match) {
    return NOT_FOUND;
  }
  return source.section && !match.printing.isPlayable ? NOT_A_DECK_CARD : null;
}

export function buildImportRow(
  source: SourceRow,
  match: PrintingMatch | null,
  index: number,
): ImportRow {
  const requestedFinish = source.reference.finish;
  const finish = match ? findClosestFinish(requestedFinish, match.printing) : requestedFinish;
  const exclusion = findExclusion(source, match);
  const isFoilChanged =
    !!requestedFinish && (requestedFinish === 'nonfoil') !== (finish === 'nonfoil');
  const finishWarning =
    finish && isFoilChanged && !source.section
      ? `This printing doesn't exist as ${FINISH_LABELS[requestedFinish]}, so it is imported as ${FINISH_LABELS[finish]}.`
      : null;
  // Spreading `source` into an object of another shape is many times slower than listing its fields.
  return {
    index,
    lineNumber: source.lineNumber,
    sourceText: source.sourceText,
    reference: source.reference,
    condition: source.condition,
    section: source.section,
    location: source.location,
    purchasePriceCents: source.purchasePriceCents,
    purchaseCurrency: source.purchaseCurrency,
    note: source.note,
    addedAt: source.addedAt,
    printing: match?.printing ?? null,
    quantity: source.quantity ?? (exclusion ? 0 : 1),
    finish: finish ?? 'nonfoil',
    language:
      source.language ?? LANGUAGES.find(language => language === match?.printing.language) ?? 'en',
    isPrintingCertain: source.isPrintingCertain && !!match?.isCertain && !finishWarning,
    exclusion,
    warning: source.warning ?? finishWarning,
  };
}

/** Rows with the same key become one entry, or one deck card. */
export function getMergeKey(row: IncludedRow): string {
  const { printing, section, finish, condition, language, location } = row;
  return section
    ? `${printing.cardId}/${section}`
    : `${printing.cardId}/${finish}/${condition}/${language}/${location?.name.toLowerCase() ?? ''}`;
}

export function getMaxQuantity({ section }: ImportRow): number {
  return section ? MAX_DECK_CARD_QUANTITY : MAX_ENTRY_QUANTITY;
}

/** Makes a problem of each row that takes its entry or deck card past the limit. */
export function enforceQuantityLimits(rows: readonly ImportRow[]): ImportRow[] {
  const totals = new Map<string, number>();
  return rows.map(row => {
    if (!isIncluded(row)) {
      return row;
    }
    const key = getMergeKey(row);
    const total = (totals.get(key) ?? 0) + row.quantity;
    if (total > getMaxQuantity(row)) {
      const limit = formatInteger(getMaxQuantity(row));
      return {
        ...row,
        exclusion: createProblem(`This makes more than ${limit} copies of one card.`),
      };
    }
    totals.set(key, total);
    return row;
  });
}

/** Returns `row` with a printing that the user chose, which is therefore certain. */
export function changePrinting(row: ImportRow, printing: RowPrinting): ImportRow {
  const finish = findClosestFinish(row.reference.finish, printing);
  return { ...row, printing, finish, isPrintingCertain: true };
}

/** Returns a row that has a printing as the user accepted it. */
export function includeRow(row: ImportRow): ImportRow {
  const quantity = clamp(row.quantity, 1, getMaxQuantity(row));
  return { ...row, quantity, exclusion: null, warning: null };
}

/** True when accepting `row` as it stands needs no choice of a card or quantity. */
export function canIncludeUnchanged(row: ImportRow): boolean {
  return row.printing !== null && row.quantity > 0 && row.quantity <= getMaxQuantity(row);
}

export function skipRow(row: ImportRow): ImportRow {
  return { ...row, exclusion: SKIPPED };
}

/** Returns `rows` with each of `changedRows` at its index. */
export function replaceRows(rows: readonly ImportRow[], changedRows: ImportRow[]): ImportRow[] {
  const newRows = [...rows];
  for (const row of changedRows) {
    newRows[row.index] = row;
  }
  return enforceQuantityLimits(newRows);
}

/** A deck is valued in each printing's default finish. */
export function getRowPriceCents({ printing, section, finish }: IncludedRow): number | null {
  return getUnitPriceCents(printing, section ? getDefaultFinish(printing.finishes) : finish);
}

export function summarizeRows(rows: readonly ImportRow[]): ImportSummary {
  const includedRows = rows.filter(isIncluded);
  return {
    ...sumPrices(
      includedRows.map(row => ({ quantity: row.quantity, unitPriceCents: getRowPriceCents(row) })),
    ),
    copyCount: includedRows.reduce((count, row) => count + row.quantity, 0),
    includedRows,
    reviewRows: includedRows.filter(row => isPrintingGuessed(row) || row.warning !== null),
    problemRows: rows.filter(row => row.exclusion?.kind === 'problem'),
    setAsideRows: rows.filter(row => row.exclusion?.kind === 'setAside'),
  };
}
