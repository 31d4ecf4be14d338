import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge, FinishBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { formatCents } from '../../domain/formatting';
import { FINISH_LABELS, LANGUAGE_LABELS, UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { getLineValueCents } from '../../domain/pricing';
import { useWrite } from '../../hooks/useDatabaseMutation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ScanItem } from '../../services/scanner/scanSessionQueries';
import {
  addScanCopy,
  removeScanCopy,
  setScanFinish,
} from '../../services/scanner/scanSessionWrites';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

/** Below this window width, at the default text size, the set code replaces the set name. */
const MIN_SET_NAME_WINDOW_WIDTH = 360;

export interface ScanItemViewProps {
  item: ScanItem;
  onChoosePrinting(item: ScanItem): void;
  /** Shown before the item's own badges. */
  badges?: ReactNode;
}

/** A scanned card with the actions that correct it, for the toast and the review list. */
export function ScanItemView({ item, onChoosePrinting, badges }: ScanItemViewProps): ReactElement {
  const runWrite = useWrite();
  const { id, printing, finish, quantity, unitPriceCents } = item;
  const { width, fontScale } = useWindowDimensions();
  const printingText =
    width / fontScale >= MIN_SET_NAME_WINDOW_WIDTH
      ? `${printing.setName} #${printing.collectorNumber}`
      : undefined;
  const isLargeText = useIsLargeText();
  const { finishes } = printing;
  const nextFinish = finishes[(finishes.indexOf(finish) + 1) % finishes.length] ?? finish;
  const finishLabel = FINISH_LABELS[finish === 'nonfoil' ? nextFinish : finish];
  return (
    <>
      <PrintingRow
        printing={printing}
        value={formatCents(getLineValueCents(unitPriceCents, quantity))}
        valueCaption={quantity > 1 ? `${quantity} × ${formatCents(unitPriceCents)}` : undefined}
      >
        <PrintingLine printing={printing} text={printingText}>
          {badges}
          {!item.isPrintingCertain && <Badge label={UNCERTAIN_PRINTING_LABEL} tone="warning" />}
          {finishes.length === 1 && <FinishBadge finish={finish} />}
          {item.condition !== 'NM' && <Badge label={item.condition} />}
          {item.language !== 'en' && <Badge label={LANGUAGE_LABELS[item.language]} />}
        </PrintingLine>
      </PrintingRow>
      <View style={styles.actions}>
        <Chip
          icon={isLargeText ? undefined : 'swap-horizontal'}
          label="Printing"
          onPress={() => onChoosePrinting(item)}
        />
        {finishes.length > 1 && (
          <Chip
            icon={isLargeText ? undefined : 'creation-outline'}
            label={finishLabel}
            accessibilityLabel={`Finish: ${FINISH_LABELS[finish]}`}
            isSelected={finish !== 'nonfoil'}
            onPress={() => runWrite(tx => setScanFinish(tx, id, nextFinish))}
          />
        )}
        <Chip
          label="+1"
          accessibilityLabel="Add one more"
          onPress={() => runWrite(tx => addScanCopy(tx, id))}
        />
        <Button
          label="Undo"
          variant="text"
          style={styles.undo}
          onPress={() => runWrite(tx => removeScanCopy(tx, id))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  undo: { minHeight: MIN_TOUCH_SIZE, marginLeft: 'auto' },
});
