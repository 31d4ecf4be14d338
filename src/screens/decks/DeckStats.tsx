import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ColorSymbols } from '../../components/symbols/ManaCost';
import { CARD_TYPE_PLURAL_LABELS } from '../../domain/cardTypes';
import { computeDeckStatistics } from '../../domain/decks/deckStatistics';
import { COLOR_LABELS } from '../../domain/labels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { DeckDetail } from '../../services/decks/deckQueries';
import { getCardTint } from '../../theme/cardColors';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ManaCurve } from './ManaCurve';
import { SampleHand } from './SampleHand';

const BAR_LABEL_WIDTH = 104;
const BAR_COUNT_WIDTH = 24;

interface CountBar {
  label: string;
  count: number;
  symbol?: ReactNode;
  /** Defaults to the primary color. */
  fillColor?: string;
}

function CountBars({ title, bars }: { title: string; bars: readonly CountBar[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const labelWidth = useIsLargeText() ? '100%' : BAR_LABEL_WIDTH * fontScale;
  const maxCount = Math.max(...bars.map(bar => bar.count));
  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="name">
        {title}
      </AppText>
      {bars.map(({ label, count, symbol, fillColor }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${count}`}
          style={styles.barRow}
        >
          <View style={[styles.barLabel, { width: labelWidth }]}>
            {symbol}
            <AppText variant="meta" color="onSurface">
              {label}
            </AppText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${(count / maxCount) * 100}%` },
                fillColor !== undefined && { backgroundColor: fillColor },
              ]}
            />
          </View>
          <AppText
            variant="label"
            isNumeric
            style={[styles.count, { minWidth: BAR_COUNT_WIDTH * fontScale }]}
          >
            {count}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

export function DeckStats({ detail }: { detail: DeckDetail }): ReactElement {
  const styles = useStyles();
  const { manaCurve, averageManaValue, colorCounts, typeCounts } = computeDeckStatistics(
    detail.lines,
  );
  const colorBars = colorCounts.map(({ color, count }) => ({
    label: COLOR_LABELS[color ?? 'colorless'],
    count,
    symbol: <ColorSymbols colors={color ?? ''} />,
    fillColor: getCardTint(color ?? '').frame,
  }));
  return (
    <View style={styles.stats}>
      {averageManaValue !== null && (
        <>
          <Panel style={styles.panel}>
            <View style={styles.curveHeader}>
              <AppText role="heading" variant="name">
                Mana curve
              </AppText>
              <AppText variant="meta">Average {averageManaValue.toFixed(2)} without lands</AppText>
            </View>
            <ManaCurve size="full" counts={manaCurve} />
          </Panel>
          <CountBars title="Colours" bars={colorBars} />
        </>
      )}
      <CountBars
        title="Types"
        bars={typeCounts.map(({ type, count }) => ({
          label: CARD_TYPE_PLURAL_LABELS[type],
          count,
        }))}
      />
      {detail.overview.sectionCounts.main > 0 && <SampleHand lines={detail.lines} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  stats: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  panel: { gap: SPACING.md },
  curveHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  barRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  barLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', minWidth: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  count: { textAlign: 'right' },
}));
