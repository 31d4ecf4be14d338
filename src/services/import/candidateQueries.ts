import { isNotNull, like, or, sql, type SQL } from 'drizzle-orm';
import type { SetIdentity } from '../../domain/import/SetResolver';
import type { CandidatePrinting } from '../../domain/import/types';
import type { Finish } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { readJsonValue } from '../database/readJsonValue';
import { buildInListSql } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';

/** A name of a card other than its full English one. `cardId` limits it to one printing. */
interface AlternativeName {
  name: string;
  oracleId: string;
  cardId: string | null;
}

/** A card with all of its printings. */
export interface CandidateCard {
  oracleId: string;
  normalizedName: string;
  printings: CandidatePrinting[];
}

export type NumberPair = [setCode: string, collectorNumber: string];

type CardTuple = [oracleId: string, name: string, isPlayable: number];

type PrintingTuple = [
  cardId: string,
  setCode: string,
  collectorNumber: string,
  finishes: Finish[],
  language: CandidatePrinting['language'],
  isRegular: number,
  tcgplayerId: number | null,
  nonfoilCents: number | null,
  foilCents: number | null,
  etchedCents: number | null,
];

const CARD_TUPLE_SQL = sql`json_array(${cards.oracleId}, ${cards.name}, ${cards.isPlayable})`;

const PRINTING_TUPLE_SQL = sql`json_array(
  ${printings.cardId}, ${printings.setCode}, ${printings.collectorNumber},
  json(${printings.finishes}), ${printings.language}, ${printings.isRegular},
  ${printings.tcgplayerId}, ${printings.nonfoilCents}, ${printings.foilCents},
  ${printings.etchedCents}
)`;

function buildCandidate(card: CardTuple, printing: PrintingTuple): CandidatePrinting {
  return {
    oracleId: card[0],
    name: card[1],
    isPlayable: card[2] === 1,
    cardId: printing[0],
    setCode: printing[1],
    collectorNumber: printing[2],
    finishes: printing[3],
    language: printing[4],
    isRegular: printing[5] === 1,
    tcgplayerId: printing[6],
    nonfoilCents: printing[7],
    foilCents: printing[8],
    etchedCents: printing[9],
  };
}

async function listCandidates(db: Queryable, condition: SQL): Promise<CandidatePrinting[]> {
  const rows = await readJsonValue<[CardTuple, PrintingTuple][]>(
    db,
    sql`SELECT json_group_array(json_array(${CARD_TUPLE_SQL}, ${PRINTING_TUPLE_SQL}))
      FROM ${printings}
      CROSS JOIN ${cards} INDEXED BY card_summaries ON ${cards.oracleId} = ${printings.oracleId}
      WHERE ${condition}`,
  );
  return rows.map(row => buildCandidate(row[0], row[1]));
}

async function listCandidateCards(db: Queryable, condition: SQL): Promise<CandidateCard[]> {
  const rows = await readJsonValue<[normalizedName: string, CardTuple, PrintingTuple[]][]>(
    db,
    sql`SELECT json_group_array(json_array(${cards.normalizedName}, ${CARD_TUPLE_SQL}, json((
        SELECT json_group_array(${PRINTING_TUPLE_SQL})
        FROM ${printings} WHERE ${printings.oracleId} = ${cards.oracleId}
      ))))
      FROM ${cards} WHERE ${condition}`,
  );
  return rows.map(([normalizedName, card, printingTuples]) => ({
    oracleId: card[0],
    normalizedName,
    printings: printingTuples.map(printing => buildCandidate(card, printing)),
  }));
}

export async function listCandidatesByCardId(
  db: Queryable,
  cardIds: string[],
): Promise<CandidatePrinting[]> {
  return cardIds.length === 0 ? [] : listCandidates(db, buildInListSql(printings.cardId, cardIds));
}

export async function listCandidatesByTcgplayerId(
  db: Queryable,
  ids: number[],
): Promise<CandidatePrinting[]> {
  return ids.length === 0 ? [] : listCandidates(db, buildInListSql(printings.tcgplayerId, ids));
}

export async function listCandidatesByNumber(
  db: Queryable,
  pairs: NumberPair[],
): Promise<CandidatePrinting[]> {
  if (pairs.length === 0) {
    return [];
  }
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
): Promise<CandidateCard[]> {
  return listCandidateCards(db, buildInListSql(cards.normalizedName, normalizedNames));
}

export function listCardsByOracleId(db: Queryable, oracleIds: string[]): Promise<CandidateCard[]> {
  return listCandidateCards(db, buildInListSql(cards.oracleId, oracleIds));
}

/** Returns the multi-faced cards' names and the printings' own titles, with faces still joined. */
export async function listAlternativeNames(db: Queryable): Promise<AlternativeName[]> {
  const multiFacedCards = await db
    .select({ name: cards.name, oracleId: cards.oracleId, cardId: sql<null>`NULL` })
    .from(cards)
    .where(like(cards.name, '% // %'))
    // Of cards that share a face's name, the first one is matched.
    .orderBy(sql`rowid`);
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
