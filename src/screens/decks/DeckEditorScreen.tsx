import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useDeckDetail } from '../../hooks/decks';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { DeckEditor } from './DeckEditor';

export function DeckEditorScreen({
  route,
  navigation,
}: StackScreenProps<'DeckEditor'>): ReactElement {
  const detailQuery = useDeckDetail(route.params.deckId);
  if (detailQuery.isSuccess && detailQuery.data) {
    return (
      <Screen>
        <DeckEditor key={detailQuery.data.deck.id} detail={detailQuery.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <QueryView
          query={detailQuery}
          errorTitle="Couldn't load this deck"
          skeleton={<EditorSkeleton />}
        >
          {() => (
            <EmptyState
              icon="layers-off-outline"
              title="This deck was deleted"
              message="Your cards are still in your collection."
            >
              <Button label="Back to decks" variant="tonal" onPress={() => navigation.goBack()} />
            </EmptyState>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

function EditorSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="100%" height={130} />
      <Skeleton width="100%" height={72} />
      <Skeleton width="100%" height={44} />
      <SkeletonRows rowCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
