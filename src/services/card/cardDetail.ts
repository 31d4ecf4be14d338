import type { Card, Printing } from '../../domain/types/catalogue';
import { storeSearchResults } from '../catalogue/catalogueWrites';
import {
  getCard,
  getPrinting,
  listPrintingsOfCard,
  type PrintingOption,
} from '../catalogue/printingQueries';
import type { Services } from '../createServices';
import type { Queryable } from '../database/database';

export interface CardDetail {
  card: Card;
  printing: Printing & PrintingOption;
  /** Every printing of the card, newest first. */
  allPrintings: PrintingOption[];
}

/** Returns null when the printing has not been downloaded. */
export async function getCardDetail(db: Queryable, cardId: string): Promise<CardDetail | null> {
  const printing = await getPrinting(db, cardId);
  if (!printing) {
    return null;
  }
  const card = await getCard(db, printing.oracleId);
  const allPrintings = await listPrintingsOfCard(db, printing.oracleId);
  const option = allPrintings.find(candidate => candidate.cardId === cardId);
  return card && option ? { card, printing: { ...printing, ...option }, allPrintings } : null;
}

/** Stores one printing with its card and set, ahead of the catalogue download. */
export async function downloadPrinting(
  { api, database }: Pick<Services, 'api' | 'database'>,
  cardId: string,
): Promise<void> {
  const { printing, card, set } = await api.request(client =>
    client.GET('/catalogue/cards/{card_id}', { params: { path: { card_id: cardId } } }),
  );
  await database.transaction(tx =>
    storeSearchResults(tx, { printings: [printing], cards: [card], sets: [set] }),
  );
}
