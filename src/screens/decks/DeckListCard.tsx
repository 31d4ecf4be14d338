import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { formatCents } from '../../domain/formatting';
import type { DeckListItem } from '../../services/decks/deckListQueries';
import { SPACING } from '../../theme/tokens';
import { DeckBanner, describeDeck } from './DeckBanner';
import { describeOwnedShare } from './deckLabels';

const ART_HEIGHT = 28;

export function DeckListCard({
  deck,
  onPress,
}: {
  deck: DeckListItem;
  onPress(): void;
}): ReactElement {
  const { overview } = deck;
  const { cardCount, missingCount } = overview;
  const ownedShare = describeOwnedShare(overview);
  return (
    <Touchable
      aria-label={[
        deck.name,
        describeDeck(deck, overview),
        formatCents(overview.valueCents),
        ownedShare,
      ].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Panel isPadded={false}>
        <DeckBanner deck={deck} overview={overview} artHeight={ART_HEIGHT} />
        <View aria-hidden style={styles.footer}>
          <AppText
            variant="label"
            color={cardCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
            isNumeric
            style={styles.label}
          >
            {ownedShare}
          </AppText>
          {cardCount > 0 && (
            <View style={styles.progress}>
              <ProgressBar
                label="Cards owned"
                progress={1 - missingCount / cardCount}
                color={missingCount === 0 ? 'success' : 'primary'}
              />
            </View>
          )}
        </View>
      </Panel>
    </Touchable>
  );
}

export function DeckListCardSkeleton(): ReactElement {
  return (
    <Panel isPadded={false} style={styles.card}>
      <Skeleton width="100%" height={128} />
      <View style={styles.footer}>
        <Skeleton width={110} height={18} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { minWidth: '50%', flexShrink: 1 },
  progress: { flexGrow: 1, minWidth: '40%' },
});
