import { scaleProgress } from '../../domain/import/batches';
import { parseFile } from '../../domain/import/parseFile';
import type {
  ImportRow,
  ParsedFile,
  ParseOptions,
  ProgressCallback,
  SourceRow,
} from '../../domain/import/types';
import { UserError } from '../../domain/UserError';
import type { Queryable } from '../database/database';
import { inferCommanders } from './inferCommanders';
import { matchRows } from './matchRows';

export type ImportPreview = ParsedFile<ImportRow>;

export interface PreviewRequest {
  text: string;
  /** Without a target, the rows have the sections that the file itself marks. */
  target?: 'collection' | 'deck';
  options?: ParseOptions;
}

function convertRows(rows: SourceRow[], target: PreviewRequest['target']): SourceRow[] {
  const isDecklist = rows.some(row => row.section !== null);
  if (target === 'deck' && !isDecklist) {
    throw new UserError(
      'This is a spreadsheet, not a decklist. To add its cards to your collection, import it there.',
    );
  }
  return target === 'collection' && isDecklist
    ? rows.map(row => ({ ...row, section: null }))
    : rows;
}

/** Parses a file and matches its rows with the catalogue. It writes nothing. */
export async function previewImport(
  db: Queryable,
  { text, target, options = {} }: PreviewRequest,
  onProgress: ProgressCallback,
): Promise<ImportPreview> {
  const file = await parseFile(text, options, scaleProgress(onProgress, 0, 0.4));
  const rows = await matchRows(
    db,
    convertRows(file.rows, target),
    scaleProgress(onProgress, 0.4, 1),
  );
  if (file.rows.every(row => row.quantity === null) && rows.every(row => !row.printing)) {
    throw new UserError(
      'No cards found. A spreadsheet needs a header row with a “Name” column, and a list needs lines such as “4 Lightning Bolt”.',
    );
  }
  return { ...file, rows: target === 'deck' ? await inferCommanders(db, rows) : rows };
}
