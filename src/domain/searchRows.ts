import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import { selectDefaultPrinting } from './selectDefaultPrinting';
import type { Card, Printing, PrintingSummary } from './types/catalogue';

/** A card with more printings than this starts with only this many shown. */
const COLLAPSED_PRINTING_COUNT = 3;

export type SearchPrinting = PrintingSummary & Pick<Printing, 'isRegular'>;

export type SearchRow = { key: string } & (
  | { type: 'card'; card: Card; ownedQuantity: number }
  | { type: 'printing'; printing: SearchPrinting; ownedQuantity: number; isLast: boolean }
  | { type: 'expander'; card: Card; printingCount: number }
);

/** Flattens results into list rows. A card starts with its `pinnedCardIds`, then its default printing. */
export function buildSearchRows(
  results: readonly { card: Card; printings: SearchPrinting[] }[],
  ownedQuantities: ReadonlyMap<string, number>,
  pinnedCardIds: ReadonlySet<string>,
  expandedOracleIds: readonly string[],
): SearchRow[] {
  const getOwnedQuantity = (printing: SearchPrinting): number =>
    ownedQuantities.get(printing.cardId) ?? 0;
  return results.flatMap(({ card, printings }) => {
    const defaultPrinting = selectDefaultPrinting(printings);
    const isCollapsed =
      printings.length > COLLAPSED_PRINTING_COUNT && !expandedOracleIds.includes(card.oracleId);
    const shownPrintings = sortBy(printings, [
      printing => !pinnedCardIds.has(printing.cardId),
      printing => printing !== defaultPrinting,
    ]).slice(0, isCollapsed ? COLLAPSED_PRINTING_COUNT : undefined);
    const rows: SearchRow[] = [
      { type: 'card', key: card.oracleId, card, ownedQuantity: sumBy(printings, getOwnedQuantity) },
      ...shownPrintings.map((printing, index) => ({
        type: 'printing' as const,
        key: printing.cardId,
        printing,
        ownedQuantity: getOwnedQuantity(printing),
        isLast: index === printings.length - 1,
      })),
    ];
    if (isCollapsed) {
      rows.push({
        type: 'expander',
        key: `${card.oracleId} expander`,
        card,
        printingCount: printings.length,
      });
    }
    return rows;
  });
}
