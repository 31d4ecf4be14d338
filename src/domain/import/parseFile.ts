import { formatInteger } from '../formatting';
import { UserError } from '../UserError';
import { findHeader } from './header';
import { parseDecklist } from './parseDecklist';
import { parseMtgoDeck } from './parseMtgoDeck';
import { parseSpreadsheet } from './parseSpreadsheet';
import type { ParsedFile, ParseOptions, ProgressCallback } from './types';

const MAX_FILE_MEGABYTES = 64;
const MAX_LINE_COUNT = 1_000_000;
const MAX_LIST_LINE_COUNT = 50_000;
const MAX_LIST_LINE_LENGTH = 2000;
/** A cell that holds only a number. A count, a tab and a name alone are a line of a list. */
const NUMBER_CELL_PATTERN = /^"?\d+"?(?:[,;]|\t.*\t)|[,;\t] ?"?\d+"?(?:[,;\t]|$)/;

/** Throws a `UserError` for a file that is too large to be read. */
export function validateFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it and import the parts one by one.`,
    );
  }
}

function validateText(text: string): void {
  if (text.startsWith('PK\u0003\u0004')) {
    throw new UserError('This is a workbook or a zip file. Save the sheet as “CSV UTF-8” first.');
  }
  if (text.startsWith('%PDF-')) {
    throw new UserError('This is a PDF. Export your cards as CSV or plain text instead.');
  }
  if (text.includes('\0')) {
    throw new UserError("This file isn't UTF-8 text. Save it as “CSV UTF-8” or plain text first.");
  }
  if (text.trim() === '') {
    throw new UserError('There is nothing in this file.');
  }
}

function validateLineCount(text: string, maxLineCount: number, subject: string): void {
  let lineCount = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    if (++lineCount > maxLineCount) {
      throw new UserError(`${subject} can have at most ${formatInteger(maxLineCount)} lines.`);
    }
  }
}

function parseList(text: string): ParsedFile {
  validateLineCount(text, MAX_LIST_LINE_COUNT, 'A list without a header row');
  if (text.trimStart().startsWith('<')) {
    return parseMtgoDeck(text.trimStart());
  }
  const lines = text.split('\n');
  const longLineIndex = lines.findIndex(line => line.length > MAX_LIST_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw new UserError(
      `This file has no header row, and line ${longLineIndex + 1} is too long to name a card.`,
    );
  }
  const filledLines = lines.map(line => line.trim()).filter(Boolean);
  if (filledLines.filter(line => NUMBER_CELL_PATTERN.test(line)).length * 2 >= filledLines.length) {
    throw new UserError(
      'This spreadsheet has no header row that says what its columns hold. Add one, with names such as “Name”, “Quantity” and “Set”.',
    );
  }
  return parseDecklist(text);
}

/** Parses a spreadsheet, whose rows have no section, or a decklist, whose rows have one. */
export async function parseFile(
  fileText: string,
  options: ParseOptions,
  onProgress: ProgressCallback,
): Promise<ParsedFile> {
  validateText(fileText);
  const text = fileText.replace(/\uFEFF/g, '').replace(/\r*\n|\r/g, '\n');
  validateLineCount(text, MAX_LINE_COUNT, 'A file');
  const header = findHeader(text);
  const file = header ? await parseSpreadsheet(text, header, options, onProgress) : parseList(text);
  if (file.rows.length === 0) {
    throw new UserError('This file has headings but no cards.');
  }
  if (text.includes('\uFFFD')) {
    file.notices.unshift("Accented letters are damaged because the file wasn't saved as UTF-8.");
  }
  return file;
}
