import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { PanelItem } from './Panel';
import { SectionTitle } from './SectionTitle';

export interface ListGroup<Item> {
  /** Unique within the list. It is stable when the title contains a count. */
  key: string;
  title: string;
  items: readonly Item[];
}

type ListCell<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> extends Omit<
  FlashListProps<ListCell<Item>>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  /** A group without items is omitted. */
  groups: readonly ListGroup<Item>[];
  getItemKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A virtualized list that shows each group as a titled panel. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const cells = groups
    .filter(group => group.items.length > 0)
    .flatMap(({ key, title, items }): ListCell<Item>[] => [
      { type: 'title', key, title },
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: getItemKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
  return (
    <FlashList
      data={cells}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: cell }) => (
        <View style={styles.cell}>
          {cell.type === 'title' ? (
            <SectionTitle title={cell.title} />
          ) : (
            <PanelItem isFirst={cell.isFirst} isLast={cell.isLast}>
              {renderRow(cell.item)}
            </PanelItem>
          )}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SPACING.lg } });
