import type { Card, Printing } from '../../domain/types/catalogue';
import {
  getCard,
  getPrinting,
  listPrintingsOfCard,
  type PrintingOption,
} from '../catalogue/printingQueries';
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
