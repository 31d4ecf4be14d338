import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PanelItem } from '../../components/Panel';
import type { CollectionLayout } from '../../services/collection/collectionView';
import type { CollectionEntry } from '../../services/collection/entryQueries';
import { SPACING } from '../../theme/tokens';
import type { EntryItemProps } from './entryDisplay';
import { EntryRow } from './EntryRow';
import { EntryTile } from './EntryTile';

const MIN_COLUMN_COUNT = 3;
const MIN_TILE_WIDTH = 130;
const TILE_GAP = SPACING.sm;

interface EntryListProps
  extends
    Pick<EntryItemProps, 'onPress' | 'onLongPress'>,
    Pick<
      FlashListProps<CollectionEntry>,
      'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl' | 'onEndReached'
    > {
  entries: readonly CollectionEntry[];
  layout: CollectionLayout;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
}

export function EntryList({
  entries,
  layout,
  selectedIds,
  onPress,
  onLongPress,
  ...listProps
}: EntryListProps): ReactElement {
  const [listWidth, setListWidth] = useState(0);
  const contentWidth = listWidth - 2 * SPACING.lg;
  const columnCount =
    layout === 'list' ? 1 : Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / MIN_TILE_WIDTH));
  const tileWidth = Math.max(0, (contentWidth - TILE_GAP * (columnCount - 1)) / columnCount);

  function renderEntry({ item, index }: ListRenderItemInfo<CollectionEntry>): ReactElement {
    const itemProps = { entry: item, isSelected: selectedIds?.has(item.id), onPress, onLongPress };
    if (layout === 'grid') {
      // The cells have equal widths, so each column is offset by its share of the gaps.
      return (
        <View style={{ marginLeft: ((index % columnCount) * TILE_GAP) / columnCount }}>
          <EntryTile width={tileWidth} {...itemProps} />
        </View>
      );
    }
    return (
      <PanelItem isFirst={index === 0} isLast={index === entries.length - 1}>
        <EntryRow {...itemProps} />
      </PanelItem>
    );
  }

  return (
    <View style={styles.container} onLayout={event => setListWidth(event.nativeEvent.layout.width)}>
      <FlashList
        // A reused list would keep the grid's row heights.
        key={layout}
        testID="entry-list"
        data={entries}
        numColumns={columnCount}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        // Otherwise a change of sort scrolls to the new position of the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
