import sumBy from 'lodash-es/sumBy';
import type { Card } from '../types/catalogue';
import type { DeckSection } from '../types/deck';

/** A deck card with its rules data. One card has a line for each of its printings and sections. */
export interface DeckLine<CardData = Card> {
  section: DeckSection;
  quantity: number;
  card: CardData;
}

export function sumQuantities(lines: readonly { quantity: number }[]): number {
  return sumBy(lines, line => line.quantity);
}

export function filterBySection<Line extends { section: DeckSection }>(
  lines: readonly Line[],
  ...sections: DeckSection[]
): Line[] {
  return lines.filter(line => sections.includes(line.section));
}
