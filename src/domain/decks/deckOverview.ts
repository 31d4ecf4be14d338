import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import { getPrimaryCardType } from '../cardTypes';
import { sumPrices, type PricedTotal } from '../pricedTotal';
import type { Card, Color, Printing } from '../types/catalogue';
import { DECK_SECTIONS, type DeckSection } from '../types/deck';
import { filterBySection, sumQuantities, type DeckLine } from './deckLine';
import type { LineOwnership } from './deckOwnership';
import { getDeckColors } from './deckStatistics';

export type DeckCover = Pick<Printing, 'artUrl' | 'artist'>;

type OverviewLine = DeckLine<Pick<Card, 'typeLine' | 'colors' | 'colorIdentity'>> &
  LineOwnership & { unitPriceCents: number | null; printing: DeckCover };

/** The figures that both the deck list and the editor show. Counts are copies. */
export interface DeckOverview extends PricedTotal {
  cardCount: number;
  sectionCounts: Record<DeckSection, number>;
  missingCount: number;
  contendedCount: number;
  colors: Color[];
  cover: DeckCover | null;
}

/** Prefers a commander, then the main deck, then a nonland card, then the highest line value. */
function selectCover(lines: readonly OverviewLine[]): DeckCover | null {
  const [coverLine] = orderBy(
    lines.filter(line => line.printing.artUrl !== null),
    [
      line => DECK_SECTIONS.indexOf(line.section),
      line => getPrimaryCardType(line.card.typeLine) === 'land',
      line => -line.quantity * (line.unitPriceCents ?? 0),
      line => line.printing.artUrl,
    ],
  );
  return coverLine
    ? { artUrl: coverLine.printing.artUrl, artist: coverLine.printing.artist }
    : null;
}

export function summarizeDeck(lines: readonly OverviewLine[]): DeckOverview {
  const countSection = (section: DeckSection): number =>
    sumQuantities(filterBySection(lines, section));
  return {
    ...sumPrices(lines),
    cardCount: sumQuantities(lines),
    sectionCounts: {
      commander: countSection('commander'),
      main: countSection('main'),
      side: countSection('side'),
    },
    missingCount: sumBy(lines, line => line.missingQuantity),
    contendedCount: sumBy(lines, line => line.contendedQuantity),
    colors: getDeckColors(lines),
    cover: selectCover(lines),
  };
}
