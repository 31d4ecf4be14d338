import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, FinishBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PrintingLine } from '../../components/PrintingRow';
import { Touchable } from '../../components/Touchable';
import { formatCents } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { getLineValueCents } from '../../domain/pricing';
import { useWrite } from '../../hooks/useDatabaseMutation';
import type { ScanItem } from '../../services/scanner/scanSessionQueries';
import { removeScanCopy } from '../../services/scanner/scanSessionWrites';
import { SPACING } from '../../theme/tokens';

interface CompactScanItemProps {
  item: ScanItem;
  /** Shown while the printing is certain. */
  badges: ReactNode;
  onReview(): void;
}

/** A scanned card with Undo alone. A tap opens the review list, which has the other corrections. */
export function CompactScanItem({ item, badges, onReview }: CompactScanItemProps): ReactElement {
  const runWrite = useWrite();
  const { id, printing, finish, quantity, unitPriceCents } = item;
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Opens the list of scanned cards"
        onPress={onReview}
        style={styles.description}
      >
        <View style={styles.row}>
          <AppText variant="name" numberOfLines={1} style={styles.name}>
            {quantity > 1 && `${quantity} × `}
            {printing.name}
          </AppText>
          <Icon name="chevron-up" size={18} color="onSurfaceVariant" />
        </View>
        <PrintingLine printing={printing}>
          <FinishBadge finish={finish} />
          {item.isPrintingCertain ? (
            badges
          ) : (
            <Badge label={UNCERTAIN_PRINTING_LABEL} tone="warning" />
          )}
        </PrintingLine>
        <AppText variant="name" isNumeric>
          {formatCents(getLineValueCents(unitPriceCents, quantity))}
        </AppText>
      </Touchable>
      <Button label="Undo" variant="text" onPress={() => runWrite(tx => removeScanCopy(tx, id))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
});
