import escapeRegExp from 'lodash-es/escapeRegExp';
import Papa from 'papaparse';
import { UserError } from '../UserError';
import type { Header } from './header';
import type { ProgressCallback } from './types';

const CHUNK_CHARACTER_COUNT = 200_000;

export interface CsvRecord {
  lineNumber: number;
  sourceText: string;
  cells: string[];
}

/** Removes the spaces around quoted cells, which papaparse would otherwise read as unquoted. */
function trimQuotedCells(text: string, delimiter: string): string {
  const separator = escapeRegExp(delimiter);
  const quotedCell = `(^|${separator}) *("[^"]*(?:""[^"]*)*") *(?=${separator}|$)`;
  return text.includes(' "') || text.includes('" ')
    ? text.replace(new RegExp(quotedCell, 'gm'), '$1$2')
    : text;
}

function removeLeadingLines(text: string, lineCount: number): string {
  return text.replace(new RegExp(`^(?:[^\\n]*(?:\\n|$)){${lineCount}}`), '');
}

/** Reads the records below `header`, without blank ones. The line separator must be "\n". */
export async function readCsvRecords(
  text: string,
  { lineIndex, delimiter }: Header,
  onProgress: ProgressCallback,
): Promise<CsvRecord[]> {
  const body = trimQuotedCells(removeLeadingLines(text, lineIndex + 1), delimiter);
  const records: CsvRecord[] = [];
  let offset = 0;
  let lineNumber = lineIndex + 2;

  await new Promise<void>((resolve, reject) => {
    const config: Papa.ParseConfig<string[]> & Pick<Papa.ParseLocalConfig, 'chunk' | 'chunkSize'> =
      {
        delimiter,
        newline: '\n',
        chunkSize: CHUNK_CHARACTER_COUNT,
        step({ data: cells, errors, meta }, parser) {
          const sourceText = body.slice(offset, meta.cursor).replace(/\n$/, '');
          const lineCount = sourceText.split('\n').length;
          // A stray quote makes one cell of the lines that follow it, which would lose their cards.
          if (errors.length > 0 && lineCount > 1) {
            reject(new UserError(`A quotation mark on line ${lineNumber} is never closed.`));
            parser.abort();
          } else if (cells.some(cell => cell.trim() !== '')) {
            records.push({ lineNumber, sourceText, cells });
          }
          offset = meta.cursor;
          lineNumber += lineCount;
        },
        chunk(_results, parser) {
          parser.pause();
          onProgress(offset / body.length).then(() => parser.resume(), reject);
        },
        complete: () => resolve(),
      };
    Papa.parse(body, config);
  });
  return records;
}
