import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { formatCents, formatCount, formatUnpricedCount } from '../../domain/formatting';
import { TRADE_SIDE_LABELS, TRADE_SIDES } from '../../domain/trade';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import type { Trade } from '../../services/trade/tradeQueries';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

function Difference({ totals: { give, get } }: Pick<Trade, 'totals'>): ReactElement {
  const styles = useStyles();
  const differenceCents = get.valueCents - give.valueCents;
  if (differenceCents === 0) {
    return (
      <AppText variant="name">
        {give.copyCount + get.copyCount === 0 ? 'Add cards to compare both sides' : 'An even trade'}
      </AppText>
    );
  }
  const isGain = differenceCents > 0;
  const color = isGain ? 'success' : 'error';
  return (
    <View style={styles.difference}>
      <Icon name={isGain ? 'arrow-up-bold' : 'arrow-down-bold'} size={18} color={color} />
      <AppText variant="name" color={color} isNumeric style={styles.differenceText}>
        {TRADE_SIDE_LABELS[isGain ? 'get' : 'give']} {formatCents(Math.abs(differenceCents))} more
      </AppText>
    </View>
  );
}

export function TradeBalancePanel({ totals }: Pick<Trade, 'totals'>): ReactElement {
  const styles = useStyles();
  const priceTime = useFormattedPriceTime();
  const unpricedCopyCount = totals.give.unpricedCopyCount + totals.get.unpricedCopyCount;
  const notes = [
    priceTime !== null && `Prices as of ${priceTime}`,
    unpricedCopyCount > 0 && formatUnpricedCount(unpricedCopyCount),
  ];
  return (
    <Panel testID="trade-balance" style={styles.panel}>
      <View style={styles.sides}>
        {TRADE_SIDES.map(side => (
          <View key={side} accessible style={styles.side}>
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
  summary: {
    gap: 2,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  skeletonLines: { gap: SPACING.sm },
  difference: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  differenceText: { flexShrink: 1 },
}));
