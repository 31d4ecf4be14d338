import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardImage } from '../../components/CardImage';
import { ManaCost } from '../../components/symbols/ManaCost';
import { Touchable } from '../../components/Touchable';
import { formatCents } from '../../domain/formatting';
import { getLineValueCents } from '../../domain/pricing';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { DeckDetailLine } from '../../services/decks/deckQueries';
import { SPACING } from '../../theme/tokens';
import { describeContention, describeQuantities } from './deckLabels';

const MIN_DESCRIPTION_WIDTH = 100;

interface DeckLineRowProps {
  line: DeckDetailLine;
  /** The title of a warning that names the card. */
  violation?: string;
  onPress(lineId: string): void;
}

export const DeckLineRow = memo(function DeckLineRow({
  line,
  violation,
  onPress,
}: DeckLineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { printing, quantity, unitPriceCents, missingQuantity, locations } = line;
  return (
    <Touchable onPress={() => onPress(line.id)} style={styles.row}>
      <AppText variant="name" isNumeric style={styles.quantity}>
        {quantity}
      </AppText>
      <CardImage card={printing} width={32} />
      <View style={styles.columns}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <AppText variant="name" numberOfLines={2}>
            {printing.name}
          </AppText>
          {violation !== undefined && (
            <AppText variant="label" color="error">
              {violation}
            </AppText>
          )}
          {missingQuantity > 0 && (
            <AppText variant="label" color="warning">
              {missingQuantity} missing
            </AppText>
          )}
          {line.contendedQuantity > 0 && (
            <AppText variant="meta" color="primary" numberOfLines={2}>
              {describeContention(line)}
            </AppText>
          )}
          {locations.some(location => location.name !== null) && (
            <AppText variant="meta" numberOfLines={1}>
              {describeQuantities(locations)}
            </AppText>
          )}
        </View>
        <View style={isLargeText ? styles.valueRow : styles.valueColumn}>
          <ManaCost manaCost={printing.manaCost} size={16} />
          <AppText variant="meta" isNumeric>
            {formatCents(getLineValueCents(unitPriceCents, quantity))}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: 7,
  },
  quantity: { minWidth: 22, textAlign: 'center' },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
  valueColumn: { maxWidth: '100%', alignItems: 'flex-end', gap: 3 },
  valueRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
