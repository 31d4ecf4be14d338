import { and, desc, eq, gt, ne, sql } from 'drizzle-orm';
import groupBy from 'lodash-es/groupBy';
import { sumQuantities, type DeckLine } from '../../domain/decks/deckLine';
import { summarizeDeck, type DeckCover, type DeckOverview } from '../../domain/decks/deckOverview';
import {
  allocateOwnedCopies,
  type CardQuantities,
  type LineOwnership,
} from '../../domain/decks/deckOwnership';
import { checkDeck } from '../../domain/decks/deckRules';
import type { DeckWarning } from '../../domain/decks/deckWarning';
import { sumPrices, type PricedTotal } from '../../domain/pricedTotal';
import { getDefaultPriceCents } from '../../domain/pricing';
import type { Card, PrintingSummary } from '../../domain/types/catalogue';
import type { Deck, DeckCard } from '../../domain/types/deck';
import { getCheapestPrices } from '../catalogue/cheapestPrices';
import type { Queryable } from '../database/database';
import { buildInListSql, printingSummaryColumns } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';
import { deckCards, decks, locations } from '../database/schema/userData';
import { DECK_LIST_SOURCE_TABLES } from './deckListQueries';

/** The tables whose writes can change a `DeckDetail`. */
export const DECK_DETAIL_SOURCE_TABLES = [...DECK_LIST_SOURCE_TABLES, locations] as const;

/** Copies of a card in one location or deck. `name` is null for copies without a location. */
export interface NamedQuantity {
  name: string | null;
  quantity: number;
}

export interface DeckDetailLine extends DeckCard, DeckLine, CardQuantities, LineOwnership {
  printing: PrintingSummary & DeckCover;
  /** The price in the printing's default finish. */
  unitPriceCents: number | null;
  /** Where the owned copies of the card are, largest quantity first. */
  locations: NamedQuantity[];
  otherDecks: NamedQuantity[];
}

export interface DeckDetail {
  deck: Deck;
  /** Ordered by section, mana value and name. */
  lines: DeckDetailLine[];
  overview: DeckOverview;
  warnings: DeckWarning[];
  /** The cost of the missing copies at their cheapest printings. */
  completionCost: PricedTotal;
  /** Copies that `lines` omits because their printing has not been downloaded yet. */
  unresolvedCount: number;
}

type QuantitiesByCard = Record<string, NamedQuantity[]>;

/** Returns null for an unknown or deleted deck. */
export async function getDeck(db: Queryable, deckId: string): Promise<Deck | null> {
  const [deck] = await db
    .select()
    .from(decks)
    .where(and(eq(decks.id, deckId), eq(decks.isDeleted, false)));
  return deck ?? null;
}

export function listDeckCards(db: Queryable, deckId: string): Promise<DeckCard[]> {
  return db
    .select()
    .from(deckCards)
    .where(and(eq(deckCards.deckId, deckId), gt(deckCards.quantity, 0)))
    .orderBy(deckCards.id);
}

async function listPrintingsWithCards(
  db: Queryable,
  cardIds: readonly string[],
): Promise<{ printing: DeckDetailLine['printing']; card: Card }[]> {
  const printingRows = await db
    .select({ ...printingSummaryColumns, artUrl: printings.artUrl, artist: printings.artist })
    .from(printings)
    .innerJoin(cards, eq(cards.oracleId, printings.oracleId))
    .innerJoin(sets, eq(sets.setCode, printings.setCode))
    .where(buildInListSql(printings.cardId, cardIds));
  const printingsByCard = groupBy(printingRows, printing => printing.oracleId);
  const cardRows = await db
    .select()
    .from(cards)
    .where(buildInListSql(cards.oracleId, Object.keys(printingsByCard)))
    .orderBy(cards.manaValue, cards.normalizedName);
  return cardRows.flatMap(card =>
    (printingsByCard[card.oracleId] ?? []).map(printing => ({ printing, card })),
  );
}

async function getLocationQuantities(
  db: Queryable,
  oracleIds: readonly string[],
): Promise<QuantitiesByCard> {
  const quantity = sql<number>`sum(${ownedEntries.quantity})`;
  const rows = await db
    .select({ oracleId: ownedEntries.oracleId, name: locations.name, quantity })
    .from(ownedEntries)
    .leftJoin(locations, eq(locations.id, ownedEntries.locationId))
    .where(buildInListSql(ownedEntries.oracleId, oracleIds))
    .groupBy(ownedEntries.oracleId, locations.id)
    .orderBy(desc(quantity), locations.name);
  return groupBy(rows, row => row.oracleId);
}

async function getOtherDeckQuantities(
  db: Queryable,
  deckId: string,
  oracleIds: readonly string[],
): Promise<QuantitiesByCard> {
  const quantity = sql<number>`sum(${deckCards.quantity})`;
  // CROSS JOIN fixes the join order; starting from the cards would visit each of their printings.
  const rows = await db
    .select({ oracleId: printings.oracleId, name: decks.name, quantity })
    .from(decks)
    .crossJoin(deckCards)
    .crossJoin(printings)
    .where(
      and(
        ne(decks.id, deckId),
        eq(decks.isDeleted, false),
        eq(deckCards.deckId, decks.id),
        gt(deckCards.quantity, 0),
        eq(printings.cardId, deckCards.cardId),
        buildInListSql(printings.oracleId, oracleIds),
      ),
    )
    .groupBy(printings.oracleId, decks.id)
    .orderBy(desc(quantity), decks.name);
  return groupBy(rows, row => row.oracleId);
}

async function resolveLines(
  db: Queryable,
  deckId: string,
  rows: readonly DeckCard[],
): Promise<DeckDetailLine[]> {
  const rowsByPrinting = groupBy(rows, row => row.cardId);
  const catalogueRows = await listPrintingsWithCards(db, Object.keys(rowsByPrinting));
  const oracleIds = catalogueRows.map(({ card }) => card.oracleId);
  const locationsByCard = await getLocationQuantities(db, oracleIds);
  const otherDecksByCard = await getOtherDeckQuantities(db, deckId, oracleIds);

  return allocateOwnedCopies(
    catalogueRows.flatMap(({ printing, card }) => {
      const cardLocations = locationsByCard[card.oracleId] ?? [];
      const otherDecks = otherDecksByCard[card.oracleId] ?? [];
      return (rowsByPrinting[printing.cardId] ?? []).map(row => ({
        ...row,
        card,
        printing,
        unitPriceCents: getDefaultPriceCents(printing),
        locations: cardLocations,
        ownedQuantity: sumQuantities(cardLocations),
        otherDecks,
        otherDecksQuantity: sumQuantities(otherDecks),
      }));
    }),
  );
}

async function getCompletionCost(
  db: Queryable,
  lines: readonly DeckDetailLine[],
): Promise<PricedTotal> {
  const missingLines = lines.filter(line => line.missingQuantity > 0);
  const cheapestPrices = await getCheapestPrices(
    db,
    missingLines.map(line => line.card.oracleId),
  );
  return sumPrices(
    missingLines.map(line => ({
      quantity: line.missingQuantity,
      unitPriceCents: cheapestPrices.get(line.card.oracleId) ?? line.unitPriceCents,
    })),
  );
}

/** Returns null for an unknown or deleted deck. */
export async function getDeckDetail(db: Queryable, deckId: string): Promise<DeckDetail | null> {
  const deck = await getDeck(db, deckId);
  if (!deck) {
    return null;
  }
  const rows = await listDeckCards(db, deckId);
  const lines = await resolveLines(db, deckId, rows);
  const unresolvedCount = sumQuantities(rows) - sumQuantities(lines);
  return {
    deck,
    lines,
    overview: summarizeDeck(lines),
    // A partial list would produce false warnings about the deck's size and commander.
    warnings: unresolvedCount === 0 ? checkDeck(lines, deck.format) : [],
    completionCost: await getCompletionCost(db, lines),
    unresolvedCount,
  };
}
