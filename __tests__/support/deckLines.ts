import type { DeckLine } from '../../src/domain/decks/deckLine';
import { DECK_FORMATS, type DeckSection } from '../../src/domain/types/deck';
import { buildCard, type PrintingFixture } from './catalogueFixtures';

const LEGAL_EVERYWHERE = Object.fromEntries(DECK_FORMATS.map(format => [format, 'legal' as const]));

/** Builds a line of a card that is legal in every format unless `fixture` sets `legalities`. */
export function buildLine(
  quantity: number,
  fixture: PrintingFixture,
  section: DeckSection = 'main',
): DeckLine {
  return { section, quantity, card: buildCard({ legalities: LEGAL_EVERYWHERE, ...fixture }) };
}

export function buildBasicLandLine(quantity: number, section: DeckSection = 'main'): DeckLine {
  return buildLine(quantity, { name: 'Wastes', typeLine: 'Basic Land', colors: '' }, section);
}

export function buildCommanderLine(fixture: PrintingFixture): DeckLine {
  return buildLine(1, { typeLine: 'Legendary Creature — Human', ...fixture }, 'commander');
}
