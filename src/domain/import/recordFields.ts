import { unescapeFormula } from '../formulaEscape';
import type { CsvRecord } from './csvRecords';
import type { Header } from './header';
import { removeNumberFormat } from './numbers';
import type { Field } from './vocabulary';

const MISSING_VALUE_PATTERN = /^(-|–|—|#?n\/a|nan|null)$/i;
const MAX_MISSING_VALUE_LENGTH = 4;
/** Exports for Excel write ="0149", so that it keeps the cell as text. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** The text of each field of a record. It is empty for a field without a column. */
export type FieldTexts = Record<Field, string>;

function readText(cells: string[], index: number | undefined): string {
  if (index === undefined) {
    return '';
  }
  const cell = (cells[index] ?? '').trim();
  return cell[0] === '=' ? cell.replace(TEXT_FORMULA_PATTERN, '$1') : unescapeFormula(cell);
}

/** Like `readText`, but a placeholder such as “n/a” is empty. */
function readValue(cells: string[], index: number | undefined): string {
  const text = readText(cells, index);
  const isShort = text !== '' && text.length <= MAX_MISSING_VALUE_LENGTH;
  return isShort && MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

export function readFieldTexts({ cells }: CsvRecord, { columnIndexes }: Header): FieldTexts {
  return {
    name: readValue(cells, columnIndexes.name),
    quantity: readValue(cells, columnIndexes.quantity),
    foilQuantity: readValue(cells, columnIndexes.foilQuantity),
    cardId: readValue(cells, columnIndexes.cardId),
    tcgplayerId: removeNumberFormat(readValue(cells, columnIndexes.tcgplayerId)),
    setCode: readValue(cells, columnIndexes.setCode),
    setName: readValue(cells, columnIndexes.setName),
    collectorNumber: removeNumberFormat(readValue(cells, columnIndexes.collectorNumber)),
    finish: readValue(cells, columnIndexes.finish),
    condition: readValue(cells, columnIndexes.condition),
    language: removeNumberFormat(readValue(cells, columnIndexes.language)),
    location: readText(cells, columnIndexes.location),
    locationType: readValue(cells, columnIndexes.locationType),
    purchasePrice: readValue(cells, columnIndexes.purchasePrice),
    currency: readValue(cells, columnIndexes.currency),
    addedAt: removeNumberFormat(readValue(cells, columnIndexes.addedAt)),
    note: readText(cells, columnIndexes.note),
    proxy: readValue(cells, columnIndexes.proxy),
    checkPrinting: readValue(cells, columnIndexes.checkPrinting),
  };
}

export function listDistinctValues(records: CsvRecord[], header: Header, field: Field): string[] {
  const index = header.columnIndexes[field];
  return [...new Set(records.map(record => readValue(record.cells, index)))];
}
