import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { getRemainingQuantity, sumRemainingCost } from '../../domain/wanted/wantedStatus';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import type { WantedListItem } from '../../services/wanted/wantedQueries';
import { SPACING } from '../../theme/tokens';

export function WantedSummaryPanel({ items }: { items: readonly WantedListItem[] }): ReactElement {
  const priceTime = useFormattedPriceTime();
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
      <AppText variant="meta">{notes.filter(Boolean).join(' · ')}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
