import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { getRemainingQuantity, sumRemainingCost } from '../../domain/wanted/wantedStatus';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { WantedListItem } from '../../services/wanted/wantedQueries';
import { SPACING } from '../../theme/tokens';

export function WantedSummaryPanel({ items }: { items: readonly WantedListItem[] }): ReactElement {
  const priceTime = useFormattedPriceTime();
  const separator = useIsLargeText() ? '\n' : ' · ';
  const { valueCents, unpricedCopyCount } = sumRemainingCost(items);
  const notes = [
    `${formatCount(sumBy(items, getRemainingQuantity), 'card')} to find`,
    unpricedCopyCount > 0 && formatUnpricedCount(unpricedCopyCount),
    priceTime !== null && `as of ${priceTime}`,
  ];
  return (
    <Panel style={styles.panel}>
      <AppText variant="meta">Total cost</AppText>
      <AppText
        testID="wanted-total"
        variant="total"
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatCents(valueCents)}
      </AppText>
      <AppText variant="meta">{notes.filter(Boolean).join(separator)}</AppText>
    </Panel>
  );
}

export function WantedSummarySkeleton(): ReactElement {
  return (
    <Panel style={styles.skeleton}>
      <AppText variant="meta">Total cost</AppText>
      <Skeleton width={150} height={30} />
      <Skeleton width={190} height={13} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
  skeleton: { gap: SPACING.sm },
});
