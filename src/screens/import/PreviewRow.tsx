import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, FinishBadge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { SkeletonRows } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { formatCents, formatCount, formatPrintingCode } from '../../domain/formatting';
import { getRowPriceCents, isIncluded, isPrintingGuessed } from '../../domain/import/importRows';
import type { Exclusion, ImportRow, IncludedRow } from '../../domain/import/types';
import { DECK_SECTION_LABELS, UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { getLineValueCents } from '../../domain/pricing';
import { useRowPrinting } from '../../hooks/import';
import { SPACING } from '../../theme/tokens';

interface RowProps<Row = ImportRow> {
  row: Row;
  onPress?(): void;
}

function describeCopies({ printing, section, condition, language }: IncludedRow): string {
  const details = section
    ? [DECK_SECTION_LABELS[section]]
    : [condition, language !== 'en' && language.toUpperCase()];
  return [formatPrintingCode(printing), ...details].filter(Boolean).join(' · ');
}

export function CardRow({ row, onPress }: RowProps<IncludedRow>): ReactElement {
  const printing = useRowPrinting(row);
  const priceCents = getRowPriceCents(row);
  if (!printing) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <PrintingRow
      printing={printing}
      value={formatCents(getLineValueCents(priceCents, row.quantity))}
      valueCaption={formatCount(row.quantity, 'copy', 'copies')}
      onPress={onPress}
    >
      <PrintingLine printing={printing} text={describeCopies(row)}>
        {row.section === null && <FinishBadge finish={row.finish} />}
        {isPrintingGuessed(row) && <Badge tone="warning" label={UNCERTAIN_PRINTING_LABEL} />}
      </PrintingLine>
      {row.location && (
        <AppText variant="meta" numberOfLines={1}>
          {row.location.name}
        </AppText>
      )}
      {row.warning !== null && (
        <AppText variant="meta" color="warning" numberOfLines={3}>
          {row.warning}
        </AppText>
      )}
    </PrintingRow>
  );
}

function ExcludedRow({
  row,
  exclusion,
  onPress,
}: RowProps & { exclusion: Exclusion }): ReactElement {
  const isProblem = exclusion.kind === 'problem';
  const color = isProblem ? 'error' : 'onSurfaceVariant';
  return (
    <Touchable onPress={onPress} style={styles.excludedRow}>
      <Icon name={isProblem ? 'alert-circle-outline' : 'tray-remove'} color={color} />
      <View style={styles.description}>
        <AppText variant="name" numberOfLines={2}>
          {row.printing?.name ?? (row.reference.name || row.sourceText)}
        </AppText>
        <AppText variant="meta" color={color} numberOfLines={3}>
          {exclusion.message}
        </AppText>
        <AppText variant="meta">
          Line {row.lineNumber}
          {row.quantity > 0 && ` · ${formatCount(row.quantity, 'copy', 'copies')}`}
        </AppText>
      </View>
      <AppText variant="label" color="primary">
        {isProblem ? 'Fix' : 'Review'}
      </AppText>
    </Touchable>
  );
}

export function PreviewRow({ row, onPress }: RowProps): ReactElement | null {
  if (isIncluded(row)) {
    return <CardRow row={row} onPress={onPress} />;
  }
  return row.exclusion && <ExcludedRow row={row} exclusion={row.exclusion} onPress={onPress} />;
}

const styles = StyleSheet.create({
  excludedRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  description: { flex: 1 },
});
