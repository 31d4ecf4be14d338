import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents, formatInteger, formatPrintingCode } from '../../domain/formatting';
import { getDefaultFinish, getDefaultPriceCents } from '../../domain/pricing';
import type { SearchPrinting, SearchRow } from '../../domain/searchRows';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge, FinishBadge } from '../Badge';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PanelItem } from '../Panel';
import { PrintingLine, PrintingRow } from '../PrintingRow';
import { ManaCost } from '../symbols/ManaCost';

export interface PrintingActions {
  onSelect(printing: SearchPrinting): void;
  /** Gives each printing an add button. */
  onAdd?(printing: SearchPrinting): void;
}

interface SearchResultRowProps extends PrintingActions {
  row: SearchRow;
  onExpand(oracleId: string): void;
}

export function SearchResultRow({
  row,
  onSelect,
  onAdd,
  onExpand,
}: SearchResultRowProps): ReactElement {
  if (row.type === 'card') {
    return (
      <PanelItem isFirst isLast={false} style={styles.card}>
        <View style={styles.cardLine}>
          <AppText role="heading" variant="header" numberOfLines={3} style={styles.cardName}>
            {row.card.name}
          </AppText>
          <ManaCost manaCost={row.card.manaCost} />
        </View>
        <View style={styles.cardLine}>
          <AppText variant="meta" numberOfLines={2} style={styles.cardText}>
            {row.card.typeLine}
          </AppText>
          {row.ownedQuantity > 0 && (
            <Badge tone="info" label={`You own ${formatInteger(row.ownedQuantity)}`} />
          )}
        </View>
      </PanelItem>
    );
  }
  if (row.type === 'expander') {
    return (
      <PanelItem isFirst={false} isLast style={styles.lastRow}>
        <Button
          variant="text"
          label={`Show all ${formatInteger(row.printingCount)} printings`}
          onPress={() => onExpand(row.card.oracleId)}
        />
      </PanelItem>
    );
  }
  const { printing, ownedQuantity, isLast } = row;
  const description = `${printing.name}, ${formatPrintingCode(printing)}`;
  const price = formatCents(getDefaultPriceCents(printing));
  const ownedCaption = ownedQuantity > 0 ? `${formatInteger(ownedQuantity)} owned` : undefined;
  return (
    <PanelItem isFirst={false} isLast={isLast} style={isLast && styles.lastRow}>
      <PrintingRow
        printing={printing}
        title={printing.setName}
        aria-label={[description, printing.setName, price, ownedCaption].filter(Boolean).join(', ')}
        value={price}
        valueCaption={ownedCaption}
        onPress={() => onSelect(printing)}
        trailing={
          onAdd && (
            <IconButton
              icon="plus-circle"
              color="primary"
              label={`Add ${description}`}
              onPress={() => onAdd(printing)}
              style={styles.addButton}
            />
          )
        }
      >
        <PrintingLine printing={printing}>
          <FinishBadge finish={getDefaultFinish(printing.finishes)} />
        </PrintingLine>
      </PrintingRow>
    </PanelItem>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md },
  cardLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cardName: { flexGrow: 1, flexBasis: '60%' },
  cardText: { flexShrink: 1 },
  lastRow: { marginBottom: SPACING.md },
  addButton: { marginLeft: -SPACING.sm, marginRight: 2 },
});
