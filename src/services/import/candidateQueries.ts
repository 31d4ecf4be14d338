import { isNotNull, like, or, sql, type SQL } from 'drizzle-orm';
import type { SetIdentity } from '../../domain/import/SetResolver';
import type { CandidatePrinting } from '../../domain/import/types';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';

/** A name of a card other than its full English one. `cardId` limits it to one printing. */
export interface AlternativeName {
  name: string;
  oracleId: string;
  cardId: string | null;
}

/** One JSON text for all rows is several times faster to read than a result row for each. */
async function listCandidates(db: Queryable, condition: SQL): Promise<CandidatePrinting[]> {
  const [[json] = ['[]']] = await db.values<[string]>(sql`
    SELECT json_group_array(json_object(
      'cardId', ${printings.cardId}, 'oracleId', ${printings.oracleId}, 'name', ${cards.name},
      'setCode', ${printings.setCode}, 'collectorNumber', ${printings.collectorNumber},
      'finishes', json(${printings.finishes}), 'language', ${printings.language},
      'isRegular', json(iif(${printings.isRegular}, 'true', 'false')),
      'isPlayable', json(iif(${cards.isPlayable}, 'true', 'false')),
      'tcgplayerId', ${printings.tcgplayerId}, 'nonfoilCents', ${printings.nonfoilCents},
      'foilCents', ${printings.foilCents}, 'etchedCents', ${printings.etchedCents}
    ))
    FROM ${printings} JOIN ${cards} ON ${cards.oracleId} = ${printings.oracleId}
    WHERE ${condition}`);
  return JSON.parse(json) as CandidatePrinting[];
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
