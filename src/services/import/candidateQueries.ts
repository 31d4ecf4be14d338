import { isNotNull, like, or, sql, type SQL } from 'drizzle-orm';
import type { SetIdentity } from '../../domain/import/SetResolver';
import type { CandidatePrinting } from '../../domain/import/types';
import type { Finish } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';

/** A name of a card other than its full English one. `cardId` limits it to one printing. */
interface AlternativeName {
  name: string;
  oracleId: string;
  cardId: string | null;
}

type CandidateTuple = [
  cardId: string,
  oracleId: string,
  name: string,
  setCode: string,
  collectorNumber: string,
  finishes: Finish[],
  language: CandidatePrinting['language'],
  isRegular: number,
  isPlayable: number,
  tcgplayerId: number | null,
  nonfoilCents: number | null,
  foilCents: number | null,
  etchedCents: number | null,
];

function convertTuple(tuple: CandidateTuple): CandidatePrinting {
  return {
    cardId: tuple[0],
    oracleId: tuple[1],
    name: tuple[2],
    setCode: tuple[3],
    collectorNumber: tuple[4],
    finishes: tuple[5],
    language: tuple[6],
    isRegular: tuple[7] === 1,
    isPlayable: tuple[8] === 1,
    tcgplayerId: tuple[9],
    nonfoilCents: tuple[10],
    foilCents: tuple[11],
    etchedCents: tuple[12],
  };
}

/** One JSON text for all rows is several times faster to read than a result row for each. */
async function listCandidates(db: Queryable, condition: SQL): Promise<CandidatePrinting[]> {
  const [[json] = ['[]']] = await db.values<[string]>(sql`
    SELECT json_group_array(json_array(
      ${printings.cardId}, ${printings.oracleId}, ${cards.name}, ${printings.setCode},
      ${printings.collectorNumber}, json(${printings.finishes}), ${printings.language},
      ${printings.isRegular}, ${cards.isPlayable}, ${printings.tcgplayerId},
      ${printings.nonfoilCents}, ${printings.foilCents}, ${printings.etchedCents}
    ))
    FROM ${printings} JOIN ${cards} ON ${cards.oracleId} = ${printings.oracleId}
    WHERE ${condition}`);
  return (JSON.parse(json) as CandidateTuple[]).map(convertTuple);
}

export function listCandidatesByCardId(
  db: Queryable,
  cardIds: string[],
): Promise<CandidatePrinting[]> {
  return listCandidates(db, buildInListSql(printings.cardId, cardIds));
}

export function listCandidatesByTcgplayerId(
  db: Queryable,
  tcgplayerIds: number[],
): Promise<CandidatePrinting[]> {
  return listCandidates(db, buildInListSql(printings.tcgplayerId, tcgplayerIds));
}

export function listCandidatesByOracleId(
  db: Queryable,
  oracleIds: string[],
): Promise<CandidatePrinting[]> {
  return listCandidates(db, buildInListSql(printings.oracleId, oracleIds));
}

export function listCandidatesByNumber(
  db: Queryable,
  pairs: [setCode: string, collectorNumber: string][],
): Promise<CandidatePrinting[]> {
  return listCandidates(
    db,
    sql`${printings.printingKey} IN (
      SELECT printing_key FROM json_each(${JSON.stringify(pairs)}) CROSS JOIN ${printings}
      WHERE set_code = value ->> 0 AND collector_number = (value ->> 1) COLLATE NOCASE
    )`,
  );
}

export function listSetIdentities(db: Queryable): Promise<SetIdentity[]> {
  return db
    .select({ setCode: sets.setCode, name: sets.name, parentSetCode: sets.parentSetCode })
    .from(sets);
}

export function listCardsByName(
  db: Queryable,
  normalizedNames: string[],
): Promise<{ normalizedName: string; oracleId: string }[]> {
  return db
    .select({ normalizedName: cards.normalizedName, oracleId: cards.oracleId })
    .from(cards)
    .where(buildInListSql(cards.normalizedName, normalizedNames));
}

/** Returns the multi-faced cards' names and the printings' own titles, with faces still joined. */
export async function listAlternativeNames(db: Queryable): Promise<AlternativeName[]> {
  const multiFacedCards = await db
    .select({ name: cards.name, oracleId: cards.oracleId, cardId: sql<null>`NULL` })
    .from(cards)
    .where(like(cards.name, '% // %'));
  const retitledPrintings = await db
    .select({
      name: sql<string>`coalesce(${printings.flavorName}, ${printings.printedName})`,
      oracleId: printings.oracleId,
      cardId: printings.cardId,
    })
    .from(printings)
    .where(or(isNotNull(printings.flavorName), isNotNull(printings.printedName)));
  return [...multiFacedCards, ...retitledPrintings];
}
