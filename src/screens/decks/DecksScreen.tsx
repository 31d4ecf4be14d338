import { FlashList } from '@shopify/flash-list';
import range from 'lodash-es/range';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AdSlot } from '../../components/AdSlot';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SkeletonGroup } from '../../components/Skeleton';
import { StatusBanners } from '../../components/StatusBanners';
import type { DeckForm } from '../../domain/decks/deckForm';
import { useDeckList } from '../../hooks/decks';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import type { TabScreenProps } from '../../navigation/routes';
import { createDeck } from '../../services/decks/deckWrites';
import { SPACING } from '../../theme/tokens';
import { CatalogueBanner } from '../../components/CatalogueBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { DeckFormSheet } from './DeckFormSheet';
import { DeckListCard, DeckListCardSkeleton } from './DeckListCard';

export function DecksScreen({ navigation }: TabScreenProps<'Decks'>): ReactElement {
  const decksQuery = useDeckList();
  const createMutation = useDatabaseMutation((tx, form: DeckForm) => createDeck(tx, form));
  const [isFormVisible, setIsFormVisible] = useState(false);

  function submitNewDeck(form: DeckForm): void {
    createMutation.mutate(form, {
      onSuccess: ({ deckId }) => {
        setIsFormVisible(false);
        navigation.navigate('DeckEditor', { deckId });
      },
    });
  }

  return (
    <Screen>
      <TabHeader title="Decks">
        <IconButton
          icon="tray-arrow-down"
          label="Import a deck"
          onPress={() => navigation.navigate('ImportDeck')}
        />
        <IconButton icon="plus" label="New deck" onPress={() => setIsFormVisible(true)} />
      </TabHeader>
      <StatusBanners />
      <CatalogueBanner />
      <View style={styles.body}>
        <QueryView
          query={decksQuery}
          errorTitle="Couldn't load your decks"
          skeleton={<DeckListSkeleton />}
        >
          {decks =>
            decks.length === 0 ? (
              <ScrollView
                refreshControl={<SyncRefreshControl />}
                contentContainerStyle={styles.emptyContent}
              >
                <EmptyState
                  title="No decks yet"
                  message="Build a deck to see what it's worth and which cards you're missing."
                >
                  <Button
                    label="Build your first deck"
                    icon="plus"
                    onPress={() => setIsFormVisible(true)}
                  />
                  <Button
                    label="Import a decklist"
                    variant="text"
                    onPress={() => navigation.navigate('ImportDeck')}
                  />
                </EmptyState>
              </ScrollView>
            ) : (
              <FlashList
                data={decks}
                refreshControl={<SyncRefreshControl />}
                keyExtractor={deck => deck.id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                  <DeckListCard
                    deck={item}
                    onPress={() => navigation.navigate('DeckEditor', { deckId: item.id })}
                  />
                )}
              />
            )
          }
        </QueryView>
      </View>
      <AdSlot />
      {isFormVisible && (
        <DeckFormSheet
          title="New deck"
          submitLabel="Create deck"
          isSaving={createMutation.isPending}
          onSubmit={submitNewDeck}
          onDismiss={() => setIsFormVisible(false)}
        />
      )}
    </Screen>
  );
}

function DeckListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {range(3).map(index => (
        <DeckListCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  emptyContent: { flexGrow: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
