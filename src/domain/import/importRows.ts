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

export const NOT_FOUND = createProblem('Card not found.');
const NOT_A_DECK_CARD = createSetAside('A token or another card that isn’t part of a deck.');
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

/** Returns `finish`, or the closest finish that the printing exists in. */
function resolveFinish(finish: Finish | null, { finishes }: RowPrinting): Finish {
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
  const finish = match ? resolveFinish(requestedFinish, match.printing) : requestedFinish;
  const exclusion = findExclusion(source, match);
  const isFoilChanged =
    !!requestedFinish && (requestedFinish === 'nonfoil') !== (finish === 'nonfoil');
  const finishWarning =
    finish && isFoilChanged && !source.section
      ? `This printing doesn’t exist as ${FINISH_LABELS[requestedFinish]}, so it is imported as ${FINISH_LABELS[finish]}.`
      : null;
  return {
    ...source,
    index,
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

/** Returns `row` as the user confirmed it. A printing that the user chose is certain. */
export function includeRow(row: ImportRow, printing: RowPrinting, quantity: number): ImportRow {
  const isPrintingChosen = printing !== row.printing;
  return {
    ...row,
    printing,
    quantity,
    finish: resolveFinish(row.reference.finish, printing),
    isPrintingCertain: row.isPrintingCertain || isPrintingChosen,
    exclusion: null,
    warning: isPrintingChosen ? null : row.warning,
  };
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
    reviewRows: includedRows.filter(row => !row.isPrintingCertain || row.warning !== null),
    problemRows: rows.filter(row => row.exclusion?.kind === 'problem'),
    setAsideRows: rows.filter(row => row.exclusion?.kind === 'setAside'),
  };
}
