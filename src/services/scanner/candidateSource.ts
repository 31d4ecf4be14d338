import { and, eq, ne, sql } from 'drizzle-orm';
import groupBy from 'lodash-es/groupBy';
import type { CandidateRows } from '../../domain/recognition/candidate';
import type { CandidateSource, CollectorLineQuery } from '../../domain/recognition/CandidateFinder';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';

/** An art card repeats the name of a real card and has no text to read. */
export const isScannableCard = ne(cards.layout, 'art_series');

/** The digits to which `collectorSortKey` pads a number. */
const SORT_KEY_DIGIT_COUNT = 6;

async function loadCandidates(db: Queryable, normalizedNames: string[]): Promise<CandidateRows[]> {
  const cardRows = await db
    .select({
      oracleId: cards.oracleId,
      name: cards.name,
      normalizedName: cards.normalizedName,
      faces: cards.faces,
    })
    .from(cards)
    .where(and(buildInListSql(cards.normalizedName, normalizedNames), isScannableCard));
  const printingRows = await db
    .select({
      oracleId: printings.oracleId,
      cardId: printings.cardId,
      setCode: printings.setCode,
      collectorNumber: printings.collectorNumber,
      language: printings.language,
      finishes: printings.finishes,
      releasedAt: printings.releasedAt,
      isRegular: printings.isRegular,
      artist: printings.artist,
      flavorName: printings.flavorName,
      printedName: printings.printedName,
      nonfoilCents: printings.nonfoilCents,
      foilCents: printings.foilCents,
      etchedCents: printings.etchedCents,
      setType: sets.setType,
      parentSetCode: sets.parentSetCode,
      cardCount: sets.cardCount,
    })
    .from(printings)
    .innerJoin(sets, eq(sets.setCode, printings.setCode))
    .where(
      buildInListSql(
        printings.oracleId,
        cardRows.map(card => card.oracleId),
      ),
    );

  const printingsByCard = groupBy(printingRows, 'oracleId');
  const candidates = new Map<string, CandidateRows>();
  for (const { oracleId, name, normalizedName, faces } of cardRows) {
    const candidate = candidates.get(normalizedName) ?? {
      normalizedName,
      name,
      faces: [],
      printings: [],
    };
    candidate.faces.push(...faces);
    candidate.printings.push(...(printingsByCard[oracleId] ?? []));
    candidates.set(normalizedName, candidate);
  }
  return [...candidates.values()].filter(candidate => candidate.printings.length > 0);
}

async function findNames(
  db: Queryable,
  { setCodes, number }: CollectorLineQuery,
): Promise<string[]> {
  // The range includes numbers with a suffix, such as "256b".
  const sortKey = number.padStart(SORT_KEY_DIGIT_COUNT, '0');
  const rows = await db
    .selectDistinct({ normalizedName: cards.normalizedName })
    .from(printings)
    .innerJoin(cards, eq(cards.oracleId, printings.oracleId))
    .where(
      and(
        buildInListSql(printings.setCode, setCodes),
        sql`${printings.collectorSortKey} BETWEEN ${sortKey} AND ${`${sortKey}z`}`,
        isScannableCard,
      ),
    );
  return rows.map(row => row.normalizedName);
}

export function createCandidateSource(db: Queryable): CandidateSource {
  return {
    loadCandidates: normalizedNames => loadCandidates(db, normalizedNames),
    findNames: query => findNames(db, query),
  };
}
