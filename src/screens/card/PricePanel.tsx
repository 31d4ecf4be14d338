import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeSlot } from '../../components/chart/ChangeSlot';
import { ChangeText } from '../../components/chart/ChangeText';
import { HistoryChart } from '../../components/chart/HistoryChart';
import { PeriodControl } from '../../components/chart/PeriodControl';
import { useChartSelection } from '../../components/chart/useChartSelection';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { formatCents } from '../../domain/formatting';
import { FINISH_LABELS } from '../../domain/labels';
import { getUnitPriceCents, resolveFinish } from '../../domain/pricing';
import type { Finish, PrintingSummary } from '../../domain/types/catalogue';
import { formatPercent } from '../../domain/valuation/changeText';
import {
  countDaysBetween,
  DEFAULT_PERIOD,
  formatDay,
  getPriceChange,
  type HistoryPoint,
} from '../../domain/valuation/history';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import { usePriceHistory } from '../../hooks/valuation';
import { makeStyles } from '../../theme/makeStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface PricePanelProps {
  printing: PrintingSummary;
  /** The finish of the shown entry, which the chart follows until the user selects one. */
  entryFinish: Finish | undefined;
}

export function PricePanel({ printing, entryFinish }: PricePanelProps): ReactElement {
  const styles = useStyles();
  const priceTime = useFormattedPriceTime();
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [selectedFinish, setSelectedFinish] = useState<Finish>();
  const chartFinish = resolveFinish(printing.finishes, selectedFinish ?? entryFinish ?? 'nonfoil');
  const historyQuery = usePriceHistory(printing.cardId, chartFinish, period);
  const { selectionProps, selectedPoint, measuredPoints } = useChartSelection(historyQuery.data);
  const asOfText = priceTime !== null && `as of ${priceTime}`;

  return (
    <Panel isPadded={false} testID="price-panel">
      <View style={styles.figures}>
        <View role="radiogroup" aria-label="Price chart" style={styles.finishes}>
          {printing.finishes.map(finish => {
            const isSelected = finish === chartFinish;
            const isHighlighted = isSelected && printing.finishes.length > 1;
            const price = formatCents(getUnitPriceCents(printing, finish));
            return (
              <Touchable
                key={finish}
                testID={`price-${finish}`}
                role="radio"
                aria-checked={isSelected}
                aria-label={`${price}, ${FINISH_LABELS[finish].toLowerCase()} price`}
                onPress={() => setSelectedFinish(finish)}
                style={[styles.finish, isHighlighted && styles.highlightedFinish]}
              >
                <AppText variant="meta" color={isHighlighted ? 'primary' : undefined}>
                  {FINISH_LABELS[finish]}
                </AppText>
                <AppText variant="figure" isNumeric>
                  {price}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <ChangeSlot>{measuredPoints && <PriceChangeText points={measuredPoints} />}</ChangeSlot>
      </View>
      <View style={styles.controls}>
        {selectedPoint ? (
          <AppText variant="label" isNumeric style={styles.caption}>
            {formatCents(selectedPoint.valueCents)} on {formatDay(selectedPoint.day)}
          </AppText>
        ) : (
          <AppText variant="meta" style={styles.caption}>
            {asOfText}
          </AppText>
        )}
        <PeriodControl value={period} onChange={setPeriod} />
      </View>
      <HistoryChart
        label={`${FINISH_LABELS[chartFinish]} price`}
        query={historyQuery}
        {...selectionProps}
      />
    </Panel>
  );
}

/** Names the days that the points span, which can be fewer than the period has. */
function PriceChangeText({ points }: { points: readonly HistoryPoint[] }): ReactElement {
  const change = getPriceChange(points);
  const dayCount = countDaysBetween(points[0]?.day ?? '', points.at(-1)?.day ?? '');
  const size =
    change.ratio === null ? formatCents(change.cents) : formatPercent(Math.abs(change.ratio));
  return (
    <ChangeText
      testID="price-change"
      change={change}
      text={`${size} · ${dayCount}\u00A0d`}
      style={useStyles().change}
    />
  );
}

const useStyles = makeStyles(colors => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  finishes: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: SPACING.xl },
  finish: { minWidth: MIN_TOUCH_SIZE, borderBottomWidth: 2, borderBottomColor: colors.surface },
  highlightedFinish: { borderBottomColor: colors.primary },
  change: { textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  caption: { flex: 1 },
}));
