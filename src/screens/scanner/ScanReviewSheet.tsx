import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { PanelItem } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { useScanItems } from '../../hooks/scanner';
import type { ScanMode } from '../../services/database/schema/scanner';
import { SPACING } from '../../theme/tokens';
import { ScanItemView, type ScanItemViewProps } from './ScanItemView';

interface ScanListProps extends Pick<ScanItemViewProps, 'onChoosePrinting'> {
  mode: ScanMode;
}

interface ScanReviewSheetProps extends ScanListProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function ScanReviewSheet({
  isVisible,
  onDismiss,
  ...listProps
}: ScanReviewSheetProps): ReactElement {
  const title = listProps.mode === 'priceCheck' ? 'Price check' : 'Scanned cards';
  return (
    <Sheet isVisible={isVisible} isTall title={title} onDismiss={onDismiss}>
      <ScanList {...listProps} />
    </Sheet>
  );
}

function ScanList({ mode, onChoosePrinting }: ScanListProps): ReactElement {
  const itemsQuery = useScanItems(mode);
  return (
    <QueryView query={itemsQuery} errorTitle="Couldn't load your scans" skeleton={<SkeletonRows />}>
      {items => (
        <FlashList
          data={items}
          contentContainerStyle={styles.list}
          keyExtractor={item => String(item.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => itemsQuery.fetchNextPage({ cancelRefetch: false })}
          ListEmptyComponent={
            <EmptyState
              icon="line-scan"
              title="Nothing scanned yet"
              message="Cards that you scan appear here."
            />
          }
          renderItem={({ item, index }) => (
            <PanelItem testID="scan-item" isFirst={index === 0} isLast={false}>
              <ScanItemView item={item} onChoosePrinting={onChoosePrinting} />
            </PanelItem>
          )}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.xs } });
