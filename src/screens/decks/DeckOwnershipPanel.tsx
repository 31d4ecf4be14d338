import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { computeDeckStatistics } from '../../domain/decks/deckStatistics';
import { formatCents, formatUnpricedCount } from '../../domain/formatting';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { DeckDetail } from '../../services/decks/deckQueries';
import { addMissingDeckCards } from '../../services/wanted/wantedWrites';
import { SPACING } from '../../theme/tokens';
import { describeOwnedShare } from './deckLabels';
import { ManaCurve } from './ManaCurve';

export function DeckOwnershipPanel({ detail }: { detail: DeckDetail }): ReactElement {
  const runEdit = useEdit();
  const isNarrowLayout = useIsNarrowLayout();
  const { deck, lines, overview, completionCost } = detail;
  const { missingCount, contendedCount, unpricedCopyCount } = overview;
  const notes = [
    missingCount > 0 &&
      `${missingCount} missing · ${formatCents(completionCost.valueCents)} to finish`,
    contendedCount > 0 && `${contendedCount} also needed by other decks`,
    unpricedCopyCount > 0 && formatUnpricedCount(unpricedCopyCount),
  ].filter(note => note !== false);
  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="name" isNumeric>
            {describeOwnedShare(overview)}
          </AppText>
          {notes.map(note => (
            <AppText key={note} variant="meta">
              {note}
            </AppText>
          ))}
        </View>
        {!isNarrowLayout && (
          <ManaCurve size="compact" counts={computeDeckStatistics(lines).manaCurve} />
        )}
      </View>
      {missingCount > 0 && (
        <Button
          label="Add missing to wanted list"
          icon="heart-plus-outline"
          variant="tonal"
          onPress={() =>
            runEdit(
              tx => addMissingDeckCards(tx, deck.id),
              'The missing cards are on your wanted list',
            )
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
