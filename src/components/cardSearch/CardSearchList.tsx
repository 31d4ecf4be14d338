import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { buildSearchRows } from '../../domain/searchRows';
import { useCardSearch, type OwnedSearchResults } from '../../hooks/useCardSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { useBottomPadding } from '../Screen';
import { SearchField } from '../SearchField';
import { SkeletonRows } from '../Skeleton';
import { SearchResultRow, type PrintingActions } from './SearchResultRow';

interface CardSearchListProps extends PrintingActions {
  initialQuery?: string;
  /** Shown between the field and the results. */
  children?: ReactNode;
}

/** A search field with the catalogue's matching printings, grouped by card. It fills a screen or a tall sheet. */
export function CardSearchList({
  initialQuery = '',
  children,
  ...actions
}: CardSearchListProps): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const searchQuery = useCardSearch(query.trim());
  return (
    <View style={styles.container}>
      <SearchField placeholder="Search all cards" autoFocus value={query} onChangeText={setQuery} />
      {children}
      <QueryView
        query={searchQuery}
        errorTitle="Couldn't search"
        skeleton={query !== '' && <SkeletonRows />}
      >
        {search =>
          search.results.length > 0 ? (
            <ResultList key={search.query} search={search} {...actions} />
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <NoResults query={search.query} />
            </ScrollView>
          )
        }
      </QueryView>
    </View>
  );
}

function ResultList({
  search,
  ...actions
}: PrintingActions & { search: OwnedSearchResults }): ReactElement {
  const [expandedOracleIds, setExpandedOracleIds] = useState<string[]>([]);
  // Fixed when the results first appear, so that adding a copy moves no row.
  const [pinnedCardIds] = useState(() => new Set(search.ownedQuantities.keys()));
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={buildSearchRows(
        search.results,
        search.ownedQuantities,
        pinnedCardIds,
        expandedOracleIds,
      )}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <SearchResultRow
          row={item}
          onExpand={oracleId => setExpandedOracleIds([...expandedOracleIds, oracleId])}
          {...actions}
        />
      )}
    />
  );
}

function NoResults({ query }: { query: string }): ReactElement {
  const isOnline = useIsOnline();
  const { isComplete, hasRefreshFailed } = useStore(useServices().catalogue.state);
  if (query === '') {
    return (
      <EmptyState
        icon="card-search-outline"
        title="Find any card"
        message="Type part of its name. Spelling doesn't have to be perfect."
      />
    );
  }
  if (!isComplete && (!isOnline || hasRefreshFailed)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Not every card is here yet"
        message="The card catalogue hasn't finished downloading. After that, search works offline."
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No cards found"
      message="Check the spelling, or try fewer words."
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
