import { forEachBatch, scaleProgress } from './batches';
import { resolveColumnFormats } from './columnFormats';
import { readCsvRecords } from './csvRecords';
import { describeHeader, validateFinishColumn, validateHeader, type Header } from './header';
import { RecordConverter } from './RecordConverter';
import { listDistinctValues } from './recordFields';
import { isSevenGradeScale } from './terms';
import type { ParsedFile, ParseOptions, ProgressCallback, SourceRow } from './types';
import type { Field } from './vocabulary';

export async function parseSpreadsheet(
  text: string,
  header: Header,
  options: ParseOptions,
  onProgress: ProgressCallback,
): Promise<ParsedFile> {
  validateHeader(header);
  const records = await readCsvRecords(text, header, scaleProgress(onProgress, 0, 0.5));
  const listDistinctCells = (field: Field): string[] => listDistinctValues(records, header, field);
  validateFinishColumn(header, listDistinctCells('finish'));
  const { ambiguity, ...formats } = resolveColumnFormats(
    listDistinctCells('addedAt'),
    listDistinctCells('purchasePrice'),
    options,
  );
  const isSevenGrade = isSevenGradeScale(header.keys, listDistinctCells('condition'));
  const converter = new RecordConverter(header, formats, isSevenGrade);

  const rows: SourceRow[] = [];
  await forEachBatch(records, scaleProgress(onProgress, 0.5, 1), batch => {
    for (const record of batch) {
      rows.push(...converter.convert(record));
    }
  });
  return { rows, deckName: null, ambiguity, notices: describeHeader(header) };
}
