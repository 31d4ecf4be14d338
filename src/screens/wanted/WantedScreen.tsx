import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListGroup } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { StatusBanners } from '../../components/StatusBanners';
import { WantedExportSheet } from '../../components/WantedExportSheet';
import { formatCount, formatInteger } from '../../domain/formatting';
import { WANTED_STATUSES, type WantedStatus } from '../../domain/wanted/wantedStatus';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { useWantedItems } from '../../hooks/wanted';
import type { TabScreenProps } from '../../navigation/routes';
import type { WantedListItem } from '../../services/wanted/wantedQueries';
import { deleteWantedItems } from '../../services/wanted/wantedWrites';
import { SPACING } from '../../theme/tokens';
import { CatalogueBanner } from '../../components/CatalogueBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { WantedItemSheet } from './WantedItemSheet';
import { WantedRow } from './WantedRow';
import { WantedSummaryPanel, WantedSummarySkeleton } from './WantedSummaryPanel';

const STATUS_TITLES: Record<WantedStatus, string> = {
  affordable: 'At your price',
  open: 'Still looking',
  acquired: 'Acquired',
};

function buildGroups(allItems: readonly WantedListItem[]): ListGroup<WantedListItem>[] {
  return WANTED_STATUSES.map(status => {
    const items = allItems.filter(item => item.status === status);
    return {
      key: status,
      title: `${STATUS_TITLES[status]} · ${formatInteger(items.length)}`,
      items,
    };
  });
}

export function WantedScreen({ navigation }: TabScreenProps<'Wanted'>): ReactElement {
  const itemsQuery = useWantedItems();
  const runEdit = useEdit();
  const [editedItem, setEditedItem] = useState<WantedListItem | null>(null);

  const [isExportVisible, setIsExportVisible] = useState(false);
  const acquiredItems = itemsQuery.data?.filter(item => item.status === 'acquired') ?? [];
  const hideForm = (): void => setEditedItem(null);
  const openSearch = (): void => navigation.navigate('Search', { target: 'wanted' });

  function deleteItem(item: WantedListItem): Promise<boolean> {
    hideForm();
    return runEdit(tx => deleteWantedItems(tx, [item]), `Removed ${item.printing.name}`);
  }

  function deleteAcquiredItems(): void {
    void runEdit(
      tx => deleteWantedItems(tx, acquiredItems),
      `Cleared ${formatCount(acquiredItems.length, 'acquired card')}`,
    );
  }

  return (
    <Screen>
      <TabHeader title="Wanted">
        {Boolean(itemsQuery.data?.length) && (
          <IconButton
            icon="export-variant"
            label="Export wanted list"
            onPress={() => setIsExportVisible(true)}
          />
        )}
        <IconButton icon="plus" label="Add to wanted list" onPress={openSearch} />
      </TabHeader>
      <StatusBanners />
      <CatalogueBanner />
      <QueryView
        query={itemsQuery}
        errorTitle="Couldn't load your wanted list"
        skeleton={<WantedSkeleton />}
      >
        {items =>
          items.length === 0 ? (
            <ScrollView
              refreshControl={<SyncRefreshControl />}
              contentContainerStyle={styles.emptyContent}
            >
              <EmptyState
                title="Nothing wanted yet"
                message="List the cards you need, and see when they fall to your price."
              >
                <Button label="Find a card" icon="magnify" onPress={openSearch} />
              </EmptyState>
            </ScrollView>
          ) : (
            <GroupedList
              groups={buildGroups(items)}
              refreshControl={<SyncRefreshControl />}
              getItemKey={item => item.id}
              renderRow={item => (
                <WantedRow
                  item={item}
                  onPress={() => setEditedItem(item)}
                  onDelete={() => deleteItem(item)}
                />
              )}
              ListHeaderComponent={<WantedSummaryPanel items={items} />}
              ListFooterComponent={
                acquiredItems.length > 0 ? (
                  <Button
                    label="Clear acquired cards"
                    variant="text"
                    onPress={deleteAcquiredItems}
                  />
                ) : null
              }
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
      {editedItem && (
        <WantedItemSheet
          item={editedItem}
          onDelete={() => deleteItem(editedItem)}
          onDismiss={hideForm}
        />
      )}
      <WantedExportSheet isVisible={isExportVisible} onDismiss={() => setIsExportVisible(false)} />
    </Screen>
  );
}

function WantedSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <WantedSummarySkeleton />
      <SkeletonRows rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  list: { paddingBottom: SPACING.lg },
  skeleton: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
