export const FINISHES = ['nonfoil', 'foil', 'etched'] as const;
export type Finish = (typeof FINISHES)[number];

export const RARITIES = ['common', 'uncommon', 'rare', 'mythic', 'special'] as const;
export type Rarity = (typeof RARITIES)[number];

export const COLORS = ['W', 'U', 'B', 'R', 'G'] as const;
export type Color = (typeof COLORS)[number];

export type Legality = 'legal' | 'not_legal' | 'banned' | 'restricted';

/** Joins the faces in a name or a type line: "Fire // Ice". */
export const FACE_SEPARATOR = ' // ';

export interface CardFace {
  name: string;
  manaCost: string;
  typeLine: string;
  rulesText: string;
  power: string | null;
  toughness: string | null;
  loyalty: string | null;
}

/** The rules data that all printings with one `oracleId` share. */
export interface Card {
  oracleId: string;
  /** Full English name; faces are joined by " // ". */
  name: string;
  /** `normalizeName(name)`. */
  normalizedName: string;
  /** The normalized name, face names and alternative titles: "| fire ice | fire | ice |". */
  searchText: string;
  printingCount: number;
  layout: string;
  /** Cost of the front face, or of both halves of a split card: "{1}{R}". */
  manaCost: string;
  manaValue: number;
  typeLine: string;
  /** Color letters in WUBRG order; empty for a colorless card. */
  colors: string;
  colorIdentity: string;
  /** False for tokens, emblems, art cards and other objects that no deck contains. */
  isPlayable: boolean;
  /** One element for a single-faced card. */
  faces: CardFace[];
  /** Keyed by deck format; an absent format is `not_legal`. */
  legalities: Partial<Record<string, Legality>>;
}

export interface Prices {
  nonfoilCents: number | null;
  foilCents: number | null;
  etchedCents: number | null;
}

/** One set and collector number of a card. */
export interface Printing extends Prices {
  /** Stable integer that the server assigns; price downloads are keyed by it. */
  printingKey: number;
  cardId: string;
  oracleId: string;
  setCode: string;
  collectorNumber: string;
  /** Sorts as text in the natural order of `collectorNumber`. */
  collectorSortKey: string;
  rarity: Rarity;
  language: string;
  finishes: Finish[];
  /** ISO date. */
  releasedAt: string;
  /** Frame generation: "1993", "1997", "2003", "2015" or "future". */
  frame: string;
  /** False for promos, The List, special frames and borders, oversized cards and memorabilia. */
  isRegular: boolean;
  artist: string | null;
  /** Alternative title of this printing; faces are joined by " // ". */
  flavorName: string | null;
  /** Title in the printing's language; faces are joined by " // ". */
  printedName: string | null;
  tcgplayerId: number | null;
  thumbnailUrl: string | null;
  imageUrl: string | null;
  backImageUrl: string | null;
  artUrl: string | null;
}

export interface CardSet {
  setCode: string;
  name: string;
  setType: string;
  parentSetCode: string | null;
  /** Number of paper printings in the catalogue. */
  cardCount: number;
  /** ISO date. */
  releasedAt: string;
  iconUrl: string | null;
}

/** The columns that rows, tiles and pickers show for a printing. */
export interface PrintingSummary
  extends
    Prices,
    Pick<Card, 'name' | 'manaCost' | 'typeLine' | 'colors'>,
    Pick<
      Printing,
      | 'cardId'
      | 'oracleId'
      | 'setCode'
      | 'collectorNumber'
      | 'rarity'
      | 'finishes'
      | 'thumbnailUrl'
      | 'imageUrl'
    > {
  setName: string;
  setIconUrl: string | null;
}
