import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';
import { UserError } from '../UserError';
import { COLUMN_ALIASES, toVocabularyKey, type Field } from './vocabulary';

/** Tab comes first: a one-column file ties on every delimiter, and card names contain commas. */
const DELIMITERS = ['\t', ',', ';', '|'];
const SEARCHED_LINE_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 50_000;
const UNSPECIFIC_NUMBER_KEYS = ['number', 'no', 'num', 'nr'];

export interface Header {
  lineIndex: number;
  delimiter: string;
  labels: string[];
  keys: string[];
  columnIndexes: Partial<Record<Field, number>>;
}

function parseHeader(line: string, lineIndex: number, delimiter: string): Header {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
  const labels = cells.map(cell => cell.trim());
  const keys = labels.map(label => toVocabularyKey(label.replace(/\(.*\)|\[.*\]/, '')));
  const columnIndexes: Header['columnIndexes'] = {};
  for (const [field, aliases] of Object.entries(COLUMN_ALIASES) as [Field, string][]) {
    const alias = aliases.split(' ').find(candidate => keys.includes(candidate));
    if (alias) {
      columnIndexes[field] = keys.indexOf(alias);
    }
  }
  return { lineIndex, delimiter, labels, keys, columnIndexes };
}

function hasColumn(header: Header, ...fields: Field[]): boolean {
  return fields.some(field => header.columnIndexes[field] !== undefined);
}

function countFields(header: Header): number {
  return Object.keys(header.columnIndexes).length;
}

function identifiesCards(header: Header): boolean {
  return (
    hasColumn(header, 'name', 'cardId', 'tcgplayerId') ||
    (hasColumn(header, 'setCode', 'setName') && hasColumn(header, 'collectorNumber'))
  );
}

/** Returns the line and delimiter that give the most known columns, or null for a plain list. */
export function findHeader(text: string): Header | null {
  const candidates = text
    .slice(0, SEARCHED_CHARACTER_COUNT)
    .split('\n', SEARCHED_LINE_COUNT)
    .flatMap((line, index) => DELIMITERS.map(delimiter => parseHeader(line, index, delimiter)))
    .filter(header => identifiesCards(header) || countFields(header) > 1);
  return maxBy(candidates, countFields) ?? null;
}

/** Throws a `UserError` when the columns of `header` are insufficient or ambiguous. */
export function validateHeader(header: Header): void {
  const { keys, labels, columnIndexes } = header;
  if (!identifiesCards(header)) {
    throw new UserError(
      `No column on line ${header.lineIndex + 1} says which card a row is. Call the column with the card names “Name”.`,
    );
  }
  for (const index of Object.values(columnIndexes)) {
    if (keys.lastIndexOf(keys[index] ?? '') !== index) {
      throw new UserError(`Two columns are called “${labels[index]}”. Rename or remove one.`);
    }
  }
  const numberIndex = columnIndexes.collectorNumber ?? -1;
  if (
    UNSPECIFIC_NUMBER_KEYS.includes(keys[numberIndex] ?? '') &&
    !hasColumn(header, 'quantity', 'setCode', 'setName', 'cardId')
  ) {
    throw new UserError(
      `The column “${labels[numberIndex]}” could be a quantity or a collector number. Call it “Quantity” or “Collector number”.`,
    );
  }
}

/** Tells the user which columns are ignored, and what a missing quantity column means. */
export function describeHeader(header: Header): string[] {
  const usedIndexes = Object.values(header.columnIndexes);
  const ignoredLabels = header.labels.filter(
    (label, index) => label && !usedIndexes.includes(index),
  );
  const notices: string[] = [];
  if (!hasColumn(header, 'quantity', 'foilQuantity')) {
    notices.push('There is no “Quantity” column, so each row counts as one copy.');
  }
  if (ignoredLabels.length > 0) {
    notices.push(`Columns not imported: ${ignoredLabels.join(', ')}.`);
  }
  return notices;
}
