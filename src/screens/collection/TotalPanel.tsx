import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeSlot } from '../../components/chart/ChangeSlot';
import { ChangeText } from '../../components/chart/ChangeText';
import { ChartSkeleton, HistoryChart } from '../../components/chart/HistoryChart';
import { PeriodControl } from '../../components/chart/PeriodControl';
import { useChartSelection } from '../../components/chart/useChartSelection';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { formatSignedCents } from '../../domain/valuation/changeText';
import {
  DEFAULT_PERIOD,
  formatDay,
  splitValueChange,
  type ValueChange,
} from '../../domain/valuation/history';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import { useValueHistory } from '../../hooks/valuation';
import type { CollectionTotals } from '../../services/collection/collectionQueries';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface TotalPanelProps {
  /** Undefined while loading. */
  totals: CollectionTotals | undefined;
}

export function TotalPanel({ totals }: TotalPanelProps): ReactElement {
  return (
    <Panel isPadded={false} testID="total-panel">
      {totals === undefined && <TotalSkeleton />}
      {totals?.entryCount === 0 && (
        <View style={styles.emptyTotal}>
          <AppText variant="meta">Total value</AppText>
          <TotalFigure valueCents={totals.valueCents} />
          <TotalCaption totals={totals} />
        </View>
      )}
      {totals && totals.entryCount > 0 && <TotalWithHistory totals={totals} />}
    </Panel>
  );
}

function TotalSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.figures}>
        <View style={styles.heading}>
          <AppText variant="meta">Total value</AppText>
        </View>
        <View style={styles.skeleton}>
          <Skeleton width={170} height={33} />
          <Skeleton width={120} height={14} />
        </View>
      </View>
      <ChartSkeleton />
      <ChangeBreakdown change={null} />
    </>
  );
}

/** While the chart is scrubbed, the figures are those of the selected day, and today's caption is hidden. */
function TotalWithHistory({ totals }: { totals: CollectionTotals }): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  // Scrubbed totals differ in width, and rewrapping the row would move the chart under the finger.
  const [rowHeight, setRowHeight] = useState<number>();
  const historyQuery = useValueHistory(period, totals.valueCents);
  const { selectionProps, selectedPoint, measuredPoints } = useChartSelection(historyQuery.data);
  const change = measuredPoints && splitValueChange(measuredPoints);
  return (
    <>
      <View style={styles.figures}>
        <View style={styles.heading}>
          <AppText variant="meta" numberOfLines={1} style={styles.shrinkable}>
            {selectedPoint ? formatDay(selectedPoint.day) : 'Total value'}
          </AppText>
          <PeriodControl value={period} onChange={setPeriod} />
        </View>
        <View
          onLayout={event => !selectedPoint && setRowHeight(event.nativeEvent.layout.height)}
          style={[styles.totalRow, selectedPoint && { height: rowHeight }]}
        >
          <TotalFigure valueCents={(selectedPoint ?? totals).valueCents} />
          <ChangeSlot>
            {change && <ChangeText testID="total-change" change={change.priceChange} />}
          </ChangeSlot>
        </View>
        <View style={selectedPoint && styles.hidden}>
          <TotalCaption totals={totals} />
        </View>
      </View>
      <HistoryChart label="Total value" query={historyQuery} {...selectionProps} />
      <ChangeBreakdown change={change} />
    </>
  );
}

function TotalFigure({ valueCents }: { valueCents: number }): ReactElement {
  return (
    <AppText testID="total-value" variant="total" isNumeric numberOfLines={1} adjustsFontSizeToFit>
      {formatCents(valueCents)}
    </AppText>
  );
}

function formatBreakdown({ priceChange, holdingsChangeCents }: ValueChange): string {
  const holdingsLabel = holdingsChangeCents < 0 ? 'Cards\u00A0removed' : 'Cards\u00A0added';
  return `Prices ${formatSignedCents(priceChange.cents)} · ${holdingsLabel}\u00A0${formatSignedCents(holdingsChangeCents)}`;
}

/** Reserves one line, so that the list below does not move when the history arrives. */
function ChangeBreakdown({ change }: { change: ValueChange | null }): ReactElement {
  return (
    <AppText
      testID="change-breakdown"
      aria-hidden={change === null}
      variant="caption"
      isNumeric
      style={styles.breakdown}
    >
      {change ? formatBreakdown(change) : '\u00A0'}
    </AppText>
  );
}

function TotalCaption({ totals }: { totals: CollectionTotals }): ReactElement {
  const priceTime = useFormattedPriceTime();
  const parts = [formatCount(totals.copyCount, 'card')];
  if (totals.unpricedCopyCount > 0) {
    parts.push(formatUnpricedCount(totals.unpricedCopyCount));
  }
  if (totals.copyCount > 0 && priceTime !== null) {
    parts.push(`as of ${priceTime}`);
  }
  return (
    <View style={styles.caption}>
      {parts.map(part => (
        <View key={part} style={styles.captionPart}>
          <AppText aria-hidden variant="meta" style={styles.separator}>
            ·
          </AppText>
          <AppText variant="meta">{part}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyTotal: { padding: SPACING.lg },
  figures: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  heading: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  hidden: { opacity: 0 },
  shrinkable: { flexShrink: 1 },
  totalRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  skeleton: { gap: SPACING.sm, paddingTop: SPACING.xs },
  // Each separator is drawn in the gap before its part, so the one that starts a line is clipped.
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, overflow: 'hidden' },
  captionPart: { flexShrink: 1 },
  separator: { position: 'absolute', left: -SPACING.md, width: SPACING.md, textAlign: 'center' },
  breakdown: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
