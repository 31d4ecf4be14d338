import { computeFingerprint } from '../../src/domain/import/fingerprint';
import { isIncluded } from '../../src/domain/import/importRows';
import { parseFile } from '../../src/domain/import/parseFile';
import type { ParseOptions } from '../../src/domain/import/types';
import type { Database } from '../../src/services/database/database';
import { importCollection } from '../../src/services/import/importCollection';
import { previewImport } from '../../src/services/import/previewImport';

export async function ignoreProgress() {}

export function parseLines(lines: string[], options: ParseOptions = {}) {
  return parseFile(lines.join('\n'), options, ignoreProgress);
}

export async function previewLines(database: Database, lines: string[], target?: 'deck') {
  const request = { text: lines.join('\n'), target };
  return (await previewImport(database.reader, request, ignoreProgress)).rows;
}

export async function importLines(database: Database, lines: string[]) {
  const rows = await previewLines(database, lines);
  const request = {
    fileName: 'cards.csv',
    fingerprint: computeFingerprint(rows),
    rows: rows.filter(isIncluded),
  };
  return database.transaction(tx => importCollection(tx, request, ignoreProgress));
}
