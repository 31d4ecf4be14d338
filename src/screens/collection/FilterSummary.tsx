import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { CollectionFilter } from '../../domain/collectionFilter';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { useCollectionTotals } from '../../hooks/collection';
import { SPACING } from '../../theme/tokens';

interface FilterSummaryProps {
  filter: CollectionFilter;
  /** The active filters in words, because their chips may be scrolled out of view. */
  description: string;
  onClear(): void;
}

/** The totals of the filtered list. */
export function FilterSummary({ filter, description, onClear }: FilterSummaryProps): ReactElement {
  const totals = useCollectionTotals(filter).data;
  const parts = totals && [
    formatCount(totals.copyCount, 'card'),
    formatCents(totals.valueCents),
    ...(totals.unpricedCopyCount > 0 ? [formatUnpricedCount(totals.unpricedCopyCount)] : []),
  ];
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.text}>
        <AppText testID="filtered-totals" variant="label" isNumeric>
          {parts?.join(' · ')}
        </AppText>
        {description !== '' && (
          <AppText variant="meta" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <Button
        label="Clear"
        accessibilityLabel="Clear search and filters"
        variant="text"
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    paddingLeft: SPACING.xs,
  },
  text: { flex: 1 },
});
