import { useConfirm } from '../../context/ConfirmContext';
import { sumQuantities } from '../../domain/decks/deckLine';
import { formatCount } from '../../domain/formatting';
import type { ImportSummary } from '../../domain/import/importRows';

/** Returns a function that resolves to whether the import may go ahead without its problem rows. */
export function useSkipConfirmation(): (summary: ImportSummary) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return async ({ problemRows }) =>
    problemRows.length === 0 ||
    requestConfirmation({
      title: `Skip ${formatCount(problemRows.length, 'problem row')}?`,
      message: `${formatCount(Math.max(problemRows.length, sumQuantities(problemRows)), 'card')} won't be imported.`,
      confirmLabel: 'Skip and import',
      cancelLabel: 'Go back',
    });
}
