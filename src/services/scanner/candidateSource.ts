import { sql } from 'drizzle-orm';
import memoize from 'lodash-es/memoize';
import type { CandidateRows, PrintingRow } from '../../domain/recognition/candidate';
import type { CandidateSource, CollectorLineQuery } from '../../domain/recognition/CandidateFinder';
import type { CardFace, Finish } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';

// These queries run within a frame's time, where the query builder would cost more than recognition.

/** An art card repeats the name of a real card and has no text to read. */
export const isScannableCard = sql`layout <> 'art_series'`;

/** The digits to which `collectorSortKey` pads a number. */
const SORT_KEY_DIGIT_COUNT = 6;

type CardValues = [normalizedName: string, faces: string];
type PrintingValues = [
  normalizedName: string,
  cardId: string,
  setCode: string,
  collectorNumber: string,
  language: string,
  finishes: string,
  releasedAt: string,
  isRegular: number,
  artist: string | null,
  flavorName: string | null,
  printedName: string | null,
  nonfoilCents: number | null,
  foilCents: number | null,
  etchedCents: number | null,
  setType: string,
  parentSetCode: string | null,
  cardCount: number,
  name: string,
];

const parseFinishes = memoize((json: string) => JSON.parse(json) as Finish[]);

function toPrintingRow(values: PrintingValues): PrintingRow {
  return {
    cardId: values[1],
    setCode: values[2],
    collectorNumber: values[3],
    language: values[4],
    finishes: parseFinishes(values[5]),
    releasedAt: values[6],
    isRegular: values[7] === 1,
    artist: values[8],
    flavorName: values[9],
    printedName: values[10],
    nonfoilCents: values[11],
    foilCents: values[12],
    etchedCents: values[13],
    setType: values[14],
    parentSetCode: values[15],
    cardCount: values[16],
    name: values[17],
  };
}

async function loadCandidates(db: Queryable, normalizedNames: string[]): Promise<CandidateRows[]> {
  const condition = sql`normalized_name IN (SELECT value FROM json_each(${JSON.stringify(normalizedNames)}))
    AND ${isScannableCard}`;
  const cardRows = await db.values<CardValues>(
    sql`SELECT normalized_name, faces FROM cards WHERE ${condition}`,
  );
  const printingRows = await db.values<PrintingValues>(
    sql`SELECT normalized_name, card_id, set_code, collector_number, language, finishes,
        printings.released_at, is_regular, artist, flavor_name, printed_name, nonfoil_cents,
        foil_cents, etched_cents, set_type, parent_set_code, card_count, cards.name
      FROM cards CROSS JOIN printings USING (oracle_id) CROSS JOIN sets USING (set_code)
      WHERE ${condition}`,
  );

  const candidates = new Map<string, CandidateRows>();
  for (const [normalizedName, faces] of cardRows) {
    const candidate = candidates.get(normalizedName) ?? {
      normalizedName,
      faces: [],
      printings: [],
    };
    candidate.faces.push(...(JSON.parse(faces) as CardFace[]));
    candidates.set(normalizedName, candidate);
  }
  printingRows.forEach(values => candidates.get(values[0])?.printings.push(toPrintingRow(values)));
  return [...candidates.values()].filter(candidate => candidate.printings.length > 0);
}

async function findNames(
  db: Queryable,
  { setCodes, number }: CollectorLineQuery,
): Promise<string[]> {
  // The range includes numbers with a suffix, such as "256b".
  const sortKey = number.padStart(SORT_KEY_DIGIT_COUNT, '0');
  const rows = await db.values<[normalizedName: string]>(
    sql`SELECT DISTINCT normalized_name FROM printings CROSS JOIN cards USING (oracle_id)
      WHERE set_code IN (SELECT value FROM json_each(${JSON.stringify(setCodes)}))
        AND collector_sort_key BETWEEN ${sortKey} AND ${`${sortKey}z`} AND ${isScannableCard}`,
  );
  return rows.flat();
}

export function createCandidateSource(db: Queryable): CandidateSource {
  return {
    loadCandidates: normalizedNames => loadCandidates(db, normalizedNames),
    findNames: query => findNames(db, query),
  };
}
