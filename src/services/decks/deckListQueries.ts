import { and, desc, eq, gt, sql } from 'drizzle-orm';
import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import { summarizeDeck, type DeckOverview } from '../../domain/decks/deckOverview';
import { allocateOwnedCopies } from '../../domain/decks/deckOwnership';
import type { Deck } from '../../domain/types/deck';
import { getOwnedQuantitiesByCard } from '../collection/ownedQuantities';
import type { Queryable } from '../database/database';
import { defaultPriceSql } from '../database/printingSql';
import { cards, printings } from '../database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../database/schema/ownedEntries';
import { deckCards, decks } from '../database/schema/userData';

/** The tables whose writes can change the deck list. */
export const DECK_LIST_SOURCE_TABLES = [decks, deckCards, ...OWNED_ENTRY_SOURCE_TABLES] as const;

export interface DeckListItem extends Deck {
  overview: Omit<DeckOverview, 'contendedCount'>;
}

/** Returns the decks that are not deleted, most recently edited first. */
function listDecks(db: Queryable): Promise<Deck[]> {
  const lastCardEditTime = db
    .select({ time: sql`coalesce(max(${deckCards.updatedAt}), 0)` })
    .from(deckCards)
    .where(eq(deckCards.deckId, decks.id));
  return db
    .select()
    .from(decks)
    .where(eq(decks.isDeleted, false))
    .orderBy(desc(sql`max(${decks.updatedAt}, ${lastCardEditTime})`), decks.name);
}

export async function listDecksWithOverview(db: Queryable): Promise<DeckListItem[]> {
  const rows = await db
    .select({
      deckId: deckCards.deckId,
      section: deckCards.section,
      quantity: deckCards.quantity,
      unitPriceCents: defaultPriceSql.as('unit_price_cents'),
      printing: { artUrl: printings.artUrl, artist: printings.artist },
      card: {
        oracleId: cards.oracleId,
        typeLine: cards.typeLine,
        colors: cards.colors,
        colorIdentity: cards.colorIdentity,
      },
    })
    .from(decks)
    .innerJoin(deckCards, eq(deckCards.deckId, decks.id))
    .innerJoin(printings, eq(printings.cardId, deckCards.cardId))
    .innerJoin(cards, eq(cards.oracleId, printings.oracleId))
    .where(and(eq(decks.isDeleted, false), gt(deckCards.quantity, 0)));
  const ownedQuantities = await getOwnedQuantitiesByCard(
    db,
    uniq(rows.map(row => row.card.oracleId)),
  );
  const lines = rows.map(row => ({
    ...row,
    ownedQuantity: ownedQuantities.get(row.card.oracleId) ?? 0,
    otherDecksQuantity: 0,
  }));
  const linesByDeckId = groupBy(lines, line => line.deckId);
  return (await listDecks(db)).map(deck => ({
    ...deck,
    overview: summarizeDeck(allocateOwnedCopies(linesByDeckId[deck.id] ?? [])),
  }));
}
