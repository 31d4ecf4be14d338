import groupBy from 'lodash-es/groupBy';
import { filterBySection, sumQuantities, type DeckLine } from '../decks/deckLine';
import { FACE_SEPARATOR, type Card, type Printing } from '../types/catalogue';

export type DecklistFormat = 'arena' | 'mtgo';

type PrintingCode = Pick<Printing, 'setCode' | 'collectorNumber'>;
type ExportDeckLine = DeckLine & { printing: PrintingCode };

interface ExportWantedItem {
  quantity: number;
  name: string;
  /** Null when any printing will do. */
  printing: PrintingCode | null;
}

/** Both games name a split card by its halves and every other card by its front face. */
function formatCardName({ name, layout }: Card, halfSeparator: string): string {
  const faceNames = name.split(FACE_SEPARATOR);
  return (layout === 'split' ? faceNames : faceNames.slice(0, 1)).join(halfSeparator);
}

function formatLine(quantity: number, name: string, printing: PrintingCode | null): string {
  const suffix = printing ? ` (${printing.setCode.toUpperCase()}) ${printing.collectorNumber}` : '';
  return `${quantity} ${name}${suffix}`;
}

function joinBlocks(blocks: string[][]): string {
  return blocks
    .filter(block => block.length > 0)
    .map(block => `${block.join('\n')}\n`)
    .join('\n');
}

function formatArenaBlock(heading: string, lines: ExportDeckLine[]): string[] {
  const cardLines = lines.map(({ quantity, card, printing }) =>
    formatLine(quantity, formatCardName(card, ' // '), printing),
  );
  return lines.length > 0 ? [heading, ...cardLines] : [];
}

/** MTGO's text has no printings, so the printings of one card share a line. */
function formatMtgoBlock(lines: ExportDeckLine[]): string[] {
  return Object.entries(groupBy(lines, line => formatCardName(line.card, '/'))).map(
    ([name, cardLines]) => formatLine(sumQuantities(cardLines), name, null),
  );
}

/** MTGO keeps the commander in the sideboard. */
export function formatDecklist(lines: readonly ExportDeckLine[], format: DecklistFormat): string {
  return joinBlocks(
    format === 'arena'
      ? [
          formatArenaBlock('Commander', filterBySection(lines, 'commander')),
          formatArenaBlock('Deck', filterBySection(lines, 'main')),
          formatArenaBlock('Sideboard', filterBySection(lines, 'side')),
        ]
      : [
          formatMtgoBlock(filterBySection(lines, 'main')),
          formatMtgoBlock(filterBySection(lines, 'commander', 'side')),
        ],
  );
}

export function formatWantedList(items: readonly ExportWantedItem[]): string {
  return joinBlocks([items.map(item => formatLine(item.quantity, item.name, item.printing))]);
}
