import { sql, type SQL } from 'drizzle-orm';
import type { RecognitionIndex } from '../../domain/recognition/Recognizer';
import { SetDirectory } from '../../domain/recognition/SetDirectory';
import { TitleIndex } from '../../domain/recognition/TitleIndex';
import type { Queryable } from '../database/database';
import { cards, printings, sets } from '../database/schema/catalogue';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { isScannableCard } from './candidateSource';

type TitleRow = [rowId: number, name: string, normalizedName: string];

/** Small enough that an interpreter indexes a slice within one display frame. */
const TITLE_SLICE_SIZE = 1000;

/** Reads the rows of `buildQuery` in slices and lets the event loop run between them. */
async function readSlices(
  db: Queryable,
  buildQuery: (afterRowId: number) => SQL,
  onRow: (name: string, normalizedName: string) => void,
): Promise<void> {
  let rows: TitleRow[] = [];
  do {
    const query = buildQuery(rows.at(-1)?.[0] ?? -1);
    rows = await db.values<TitleRow>(sql`${query} ORDER BY 1 LIMIT ${TITLE_SLICE_SIZE}`);
    rows.forEach(row => onRow(row[1], row[2]));
    await yieldToEventLoop();
  } while (rows.length === TITLE_SLICE_SIZE);
}

export async function loadRecognitionIndex(db: Queryable): Promise<RecognitionIndex> {
  const titles = new TitleIndex();
  await readSlices(
    db,
    afterRowId =>
      sql`SELECT rowid, ${cards.name}, ${cards.normalizedName} FROM ${cards}
        WHERE rowid > ${afterRowId} AND ${isScannableCard}`,
    (name, normalizedName) => titles.addName(name, normalizedName),
  );
  const alternativeName = sql`coalesce(${printings.flavorName}, ${printings.printedName})`;
  await readSlices(
    db,
    afterRowId =>
      sql`SELECT ${printings.printingKey}, ${alternativeName}, ${cards.normalizedName}
        FROM ${printings} CROSS JOIN ${cards} ON ${cards.oracleId} = ${printings.oracleId}
        WHERE ${printings.printingKey} > ${afterRowId} AND ${alternativeName} IS NOT NULL`,
    (name, normalizedName) => titles.addAlternativeName(name, normalizedName),
  );
  return { titles, sets: new SetDirectory(await db.select().from(sets)) };
}
