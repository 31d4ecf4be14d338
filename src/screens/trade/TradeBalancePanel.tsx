import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeText } from '../../components/chart/ChangeText';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { TRADE_SIDE_LABELS, TRADE_SIDES } from '../../domain/trade';
import { buildChange } from '../../domain/valuation/history';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Trade } from '../../services/trade/tradeQueries';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

function Difference({ totals: { give, get } }: Pick<Trade, 'totals'>): ReactElement {
  const differenceCents = get.valueCents - give.valueCents;
  if (differenceCents === 0) {
    return (
      <AppText variant="name">
        {give.copyCount + get.copyCount === 0 ? 'Add cards to compare both sides' : 'An even trade'}
      </AppText>
    );
  }
  const text = `${TRADE_SIDE_LABELS[differenceCents > 0 ? 'get' : 'give']} ${formatCents(Math.abs(differenceCents))} more`;
  return (
    <ChangeText
      variant="name"
      change={buildChange(differenceCents, give.valueCents)}
      text={text}
      aria-label={text}
    />
  );
}

export function TradeBalancePanel({ totals }: Pick<Trade, 'totals'>): ReactElement {
  const styles = useStyles();
  const priceTime = useFormattedPriceTime();
  const isLargeText = useIsLargeText();
  const unpricedCopyCount = totals.give.unpricedCopyCount + totals.get.unpricedCopyCount;
  const notes = [
    priceTime !== null && `Prices as of ${priceTime}`,
    unpricedCopyCount > 0 && formatUnpricedCount(unpricedCopyCount),
  ];
  return (
    <Panel testID="trade-balance" style={styles.panel}>
      <View style={styles.sides}>
        {TRADE_SIDES.map(side => (
          <View key={side} accessible style={isLargeText ? styles.stackedSide : styles.side}>
            <AppText variant="meta">{TRADE_SIDE_LABELS[side]}</AppText>
            <AppText variant="title" isNumeric>
              {formatCents(totals[side].valueCents)}
            </AppText>
            <AppText variant="meta">{formatCount(totals[side].copyCount, 'card')}</AppText>
          </View>
        ))}
      </View>
      <View aria-live="polite" style={styles.summary}>
        <Difference totals={totals} />
        <AppText variant="meta">{notes.filter(Boolean).join(' · ')}</AppText>
      </View>
    </Panel>
  );
}

export function TradeBalanceSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <View style={styles.sides}>
        {TRADE_SIDES.map(side => (
          <View key={side} style={[styles.side, styles.skeletonLines]}>
            <AppText variant="meta">{TRADE_SIDE_LABELS[side]}</AppText>
            <Skeleton width={100} height={24} />
            <Skeleton width={56} height={12} />
          </View>
        ))}
      </View>
      <View style={[styles.summary, styles.skeletonLines]}>
        <Skeleton width={180} height={18} />
        <Skeleton width={130} height={14} />
      </View>
    </Panel>
  );
}

const useStyles = makeStyles(colors => ({
  panel: { gap: SPACING.md },
  sides: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  side: { minWidth: '50%', paddingRight: SPACING.md },
  stackedSide: { minWidth: '100%' },
  summary: {
    gap: 2,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  skeletonLines: { gap: SPACING.sm },
}));
