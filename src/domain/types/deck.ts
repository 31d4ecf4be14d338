export const DECK_FORMATS = [
  'standard',
  'pioneer',
  'modern',
  'legacy',
  'vintage',
  'pauper',
  'commander',
  'casual',
] as const;
export type DeckFormat = (typeof DECK_FORMATS)[number];

export const DECK_SECTIONS = ['commander', 'main', 'side'] as const;
export type DeckSection = (typeof DECK_SECTIONS)[number];

export const MAX_DECK_NAME_LENGTH = 60;
export const MAX_DECK_CARD_QUANTITY = 99;

export interface Deck {
  id: string;
  name: string;
  format: DeckFormat;
  isDeleted: boolean;
  createdAt: number;
  updatedAt: number;
}

/** The unique key of a deck card, from which its id is derived. */
export interface DeckCardKey {
  deckId: string;
  cardId: string;
  section: DeckSection;
}

export interface DeckCard extends DeckCardKey {
  id: string;
  /** 0 marks a deleted deck card. */
  quantity: number;
  updatedAt: number;
}
