import { FlashList, type FlashListRef } from '@shopify/flash-list';
import range from 'lodash-es/range';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import {
  EMPTY_SET_FILTER,
  filterSetPrintings,
  type SetPrinting,
  type SetPrintingFilter,
} from '../../domain/sets/setPrintings';
import { useSetContents, useSetOwnership } from '../../hooks/sets';
import { useRequiredCardIdsOfSet } from '../../hooks/wanted';
import type { SetsScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { SetFilterChips } from './SetFilterChips';
import { SetPrintingTile, TILE_PADDING } from './SetPrintingTile';
import { SetSummaryPanel, SetSummarySkeleton } from './SetSummaryPanel';

const GRID_PADDING = SPACING.lg - TILE_PADDING;
const PREFERRED_TILE_WIDTH = 118;
const MIN_COLUMN_COUNT = 2;

export function SetDetailScreen({ route }: SetsScreenProps<'SetDetail'>): ReactElement {
  const { setCode } = route.params;
  const contentsQuery = useSetContents(setCode);
  const ownershipQuery = useSetOwnership(setCode);
  const requiredCardIds = useRequiredCardIdsOfSet(setCode).data;
  const [filter, setFilter] = useState(EMPTY_SET_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const listRef = useRef<FlashListRef<SetPrinting>>(null);
  const [gridWidth, setGridWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.round(gridWidth / (PREFERRED_TILE_WIDTH * fontScale)),
  );
  const cardWidth = gridWidth / columnCount - 2 * TILE_PADDING;

  const { set, printings } = contentsQuery.data ?? {};
  const quantities = ownershipQuery.data?.quantities;
  const visiblePrintings = useMemo(
    () => printings && quantities && filterSetPrintings(printings, quantities, filter),
    [printings, quantities, filter],
  );

  function changeFilter(newFilter: SetPrintingFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    changeFilter({ ...filter, query: '' });
  }

  return (
    <Screen>
      <StackHeader title={set?.name}>
        {set && (
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'Close search' : 'Search this set'}
            onPress={toggleSearch}
          />
        )}
      </StackHeader>
      {isSearching && (
        <SearchField
          placeholder="Name or number"
          autoFocus
          value={filter.query}
          onChangeText={query => changeFilter({ ...filter, query })}
          style={styles.search}
        />
      )}
      <View
        style={styles.body}
        onLayout={event => setGridWidth(event.nativeEvent.layout.width - 2 * GRID_PADDING)}
      >
        <QueryView
          query={contentsQuery}
          errorTitle="Couldn't load this set"
          skeleton={<GridSkeleton />}
        >
          {contents => (
            <QueryView
              query={ownershipQuery}
              errorTitle="Couldn't load this set"
              skeleton={<GridSkeleton />}
            >
              {ownership =>
                gridWidth > 0 && (
                  <FlashList
                    ref={listRef}
                    data={visiblePrintings}
                    numColumns={columnCount}
                    refreshControl={<SyncRefreshControl />}
                    keyExtractor={printing => printing.cardId}
                    getItemType={printing =>
                      ownership.quantities.has(printing.cardId) ? 'owned' : 'missing'
                    }
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={styles.grid}
                    ListHeaderComponent={
                      set && (
                        <View style={styles.header}>
                          {!isSearching && (
                            <View style={styles.summary}>
                              <SetSummaryPanel
                                set={set}
                                printings={contents.printings}
                                ownership={ownership}
                              />
                            </View>
                          )}
                          <SetFilterChips set={set} filter={filter} onChange={changeFilter} />
                        </View>
                      )
                    }
                    ListEmptyComponent={
                      <EmptyGrid
                        hasPrintings={contents.printings.length > 0}
                        filter={filter}
                        onClear={() => changeFilter(EMPTY_SET_FILTER)}
                      />
                    }
                    renderItem={({ item }) => (
                      <SetPrintingTile
                        printing={item}
                        ownedQuantity={ownership.quantities.get(item.cardId) ?? 0}
                        isOnWantedList={requiredCardIds?.has(item.cardId) ?? false}
                        cardWidth={cardWidth}
                      />
                    )}
                  />
                )
              }
            </QueryView>
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

interface EmptyGridProps {
  hasPrintings: boolean;
  filter: SetPrintingFilter;
  onClear(): void;
}

function EmptyGrid({ hasPrintings, filter, onClear }: EmptyGridProps): ReactElement {
  if (!hasPrintings) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="This set is on its way"
        message="Its cards appear here once the card catalogue has downloaded."
      />
    );
  }
  const clearButton = <Button label="Show all cards" variant="tonal" onPress={onClear} />;
  if (filter.query !== '' || filter.rarity !== null) {
    return (
      <EmptyState
        icon="magnify"
        title="No cards match"
        message="Try another name, number or filter."
      >
        {clearButton}
      </EmptyState>
    );
  }
  return filter.ownership === 'missing' ? (
    <EmptyState
      icon="trophy-outline"
      title="Set complete"
      message="You own every printing in this set."
    >
      {clearButton}
    </EmptyState>
  ) : (
    <EmptyState title="Nothing from this set yet" message="Cards that you scan or add appear here.">
      {clearButton}
    </EmptyState>
  );
}

function GridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SetSummarySkeleton />
      <Skeleton width="70%" height={34} />
      <View style={styles.skeletonTiles}>
        {range(9).map(index => (
          <Skeleton key={index} width="31%" height={156} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  body: { flex: 1, overflow: 'hidden' },
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: SPACING.sm },
  header: { marginHorizontal: -GRID_PADDING, paddingBottom: SPACING.sm },
  summary: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  skeletonTiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
});
