import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import {
  formatCents,
  formatCount,
  formatInteger,
  formatUnpricedCount,
} from '../../domain/formatting';
import { sumSetCompletionCost, type SetPrinting } from '../../domain/sets/setPrintings';
import { getCompletionPercent } from '../../domain/sets/setProgress';
import type { CardSet } from '../../domain/types/catalogue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { SetOwnership } from '../../services/sets/setQueries';
import { SPACING } from '../../theme/tokens';

interface SetSummaryPanelProps {
  set: CardSet;
  printings: readonly SetPrinting[];
  ownership: SetOwnership;
}

export function SetSummaryPanel({ set, printings, ownership }: SetSummaryPanelProps): ReactElement {
  const isLargeText = useIsLargeText();
  const separator = useIsNarrowLayout() ? '\n' : ' · ';
  const ownedCount = ownership.quantities.size;
  const percent = getCompletionPercent(ownedCount, set.cardCount);
  const isComplete = percent === 100;
  const cost = useMemo(
    () => sumSetCompletionCost(printings, ownership.quantities),
    [printings, ownership],
  );
  const percentText = (
    <AppText
      variant={isLargeText ? 'name' : 'figure'}
      isNumeric
      color={isComplete ? 'success' : 'onSurface'}
    >
      {percent}%
    </AppText>
  );
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        {!isLargeText && <SetSymbol setCode={set.setCode} iconUrl={set.iconUrl} size={30} />}
        <View style={styles.fill}>
          <AppText variant="name" isNumeric>
            {formatInteger(ownedCount)} of {formatCount(set.cardCount, 'printing')}
          </AppText>
          <AppText variant="meta">
            Yours {formatCents(ownership.valueCents)}
            {separator}
            {isComplete ? 'Complete' : `${formatCents(cost.valueCents)} to finish`}
          </AppText>
          {cost.unpricedCopyCount > 0 && (
            <AppText variant="meta">{formatUnpricedCount(cost.unpricedCopyCount)}</AppText>
          )}
        </View>
        {!isLargeText && percentText}
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar
            label="Set completion"
            progress={ownedCount / set.cardCount}
            color={isComplete ? 'success' : 'primary'}
          />
        </View>
        {isLargeText && percentText}
      </View>
    </Panel>
  );
}

export function SetSummarySkeleton(): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Skeleton width="50%" height={14} />
      <Skeleton width="70%" height={12} />
      <Skeleton width="100%" height={6} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
