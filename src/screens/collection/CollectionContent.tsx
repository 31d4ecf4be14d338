import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SkeletonRows } from '../../components/Skeleton';
import { EMPTY_FILTER, isFilterActive, type CollectionFilter } from '../../domain/collectionFilter';
import { useCollectionEntries } from '../../hooks/collection';
import { useSetStoredValue } from '../../hooks/useStoredValue';
import type { CollectionTotals } from '../../services/collection/collectionQueries';
import { COLLECTION_VIEW, type CollectionView } from '../../services/collection/collectionView';
import type { CollectionEntry } from '../../services/collection/entryQueries';
import { SPACING } from '../../theme/tokens';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { CollectionTools } from './CollectionTools';
import { EntryList } from './EntryList';
import { FilterControls } from './FilterControls';
import { TotalPanel } from './TotalPanel';
import type { EntrySelection } from './useEntrySelection';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface CollectionContentProps {
  totals: CollectionTotals;
  view: CollectionView;
  filter: CollectionFilter;
  selection: EntrySelection;
  onChangeFilter(filter: CollectionFilter): void;
}

/** A collection that has entries: the total, the controls and the paged list. */
export function CollectionContent({
  totals,
  view,
  filter,
  selection,
  onChangeFilter,
}: CollectionContentProps): ReactElement {
  const navigation = useNavigation();
  const entriesQuery = useCollectionEntries(filter, view.sort);
  const setView = useSetStoredValue(COLLECTION_VIEW);
  const openEntry = useCallback(
    ({ id, cardId }: CollectionEntry) => navigation.navigate('CardDetail', { cardId, entryId: id }),
    [navigation],
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasNoMatches = isFilterActive(filter) && entriesQuery.data?.length === 0;
  const searchText = filter.searchText.trim();

  async function loadNextPage(): Promise<void> {
    if (entriesQuery.hasNextPage && !entriesQuery.isFetchingNextPage) {
      // A running refetch completes first: cancelling it would keep the rows from before an edit.
      if (entriesQuery.isFetching) {
        await entriesQuery.refetch({ cancelRefetch: false });
      }
      await entriesQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <EntryList
      entries={(!entriesQuery.isError && entriesQuery.data) || []}
      layout={view.layout}
      selectedIds={selection.selectedIds}
      onPress={selection.selectedIds ? selection.toggleEntry : openEntry}
      onLongPress={selection.toggleEntry}
      onEndReached={loadNextPage}
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The panel would push the results under the keyboard, and the empty state's buttons out of view. */}
          <View style={(isKeyboardVisible || hasNoMatches) && styles.hidden}>
            <TotalPanel totals={totals} />
          </View>
          <FilterControls
            filter={filter}
            view={view}
            tools={
              <CollectionTools
                filter={filter}
                onStartSelection={() => selection.selectEntries([])}
              />
            }
            onChangeFilter={onChangeFilter}
            onChangeView={setView}
          />
        </View>
      }
      ListEmptyComponent={
        <QueryView
          query={entriesQuery}
          errorTitle="Couldn't load your cards"
          skeleton={<SkeletonRows />}
        >
          {() => (
            <EmptyState
              icon="magnify"
              title="No cards match"
              message="Try another name or fewer filters."
            >
              <Button
                label="Show all cards"
                variant="tonal"
                onPress={() => onChangeFilter(EMPTY_FILTER)}
              />
              {searchText !== '' && (
                <Button
                  label="Search the catalogue"
                  variant="text"
                  onPress={() => navigation.navigate('Search', { query: searchText })}
                />
              )}
            </EmptyState>
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  hidden: { display: 'none' },
});
