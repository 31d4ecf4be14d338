import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';
import { UserError } from '../UserError';
import { COLUMN_ALIASES, NONFOIL_COUNT_HEADERS, toVocabularyKey, type Field } from './vocabulary';

/** Tab comes first: a one-column file ties on every delimiter, and card names contain commas. */
const DELIMITERS = ['\t', ',', ';', '|'];
const SEARCHED_LINE_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 50_000;
const UNSPECIFIC_NUMBER_KEYS = ['number', 'no', 'num', 'nr', 'nummer', 'numero'];
/** A remark such as “(USD)”. In “Quantity (Foil)” the parentheses belong to the name. */
const LABEL_REMARK_PATTERN = /\((?!(?:non.?)?foil\)).*\)|\[.*\]/i;
const FIELD_ALIASES = Object.entries(COLUMN_ALIASES).map(([field, aliases]) => ({
  field: field as Field,
  aliases: aliases.split(' '),
}));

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
  const keys = labels.map(label => toVocabularyKey(label.replace(LABEL_REMARK_PATTERN, '')));
  const columnIndexes: Header['columnIndexes'] = {};
  for (const { field, aliases } of FIELD_ALIASES) {
    const alias = aliases.find(candidate => keys.includes(candidate));
    if (alias) {
      columnIndexes[field] = keys.indexOf(alias);
    }
  }
  const { quantity = -1, finish = -1 } = columnIndexes;
  if (NONFOIL_COUNT_HEADERS.includes(keys[quantity] ?? '') && /^foils?$/.test(keys[finish] ?? '')) {
    columnIndexes.foilQuantity = finish;
    delete columnIndexes.finish;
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
  const damagedLabel = labels.find(label => label.includes('\uFFFD'));
  if (damagedLabel) {
    throw new UserError(
      `The column name “${damagedLabel}” is damaged because this file isn't UTF-8. Save it as “CSV UTF-8” first.`,
    );
  }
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

/** Throws a `UserError` when the finish column counts copies, so that its “1” does not mean “yes”. */
export function validateFinishColumn({ labels, columnIndexes }: Header, cells: string[]): void {
  if (cells.every(cell => /^\d*$/.test(cell)) && cells.some(cell => Number(cell) > 1)) {
    throw new UserError(
      `The column “${labels[columnIndexes.finish ?? -1]}” holds numbers of copies. Call it “Foil quantity”, and call the other count “Nonfoil quantity” or “Total quantity”.`,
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
