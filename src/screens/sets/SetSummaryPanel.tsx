import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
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
import type { SetOwnership } from '../../services/sets/setQueries';
import { SPACING } from '../../theme/tokens';

interface SetSummaryPanelProps {
  set: CardSet;
  printings: readonly SetPrinting[];
  ownership: SetOwnership;
}

export function SetSummaryPanel({ set, printings, ownership }: SetSummaryPanelProps): ReactElement {
  const ownedCount = ownership.quantities.size;
  const percent = getCompletionPercent(ownedCount, set.cardCount);
  const isComplete = percent === 100;
  const cost = useMemo(
    () => sumSetCompletionCost(printings, ownership.quantities),
    [printings, ownership],
  );
  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <SetSymbol setCode={set.setCode} iconUrl={set.iconUrl} size={30} />
        <View style={styles.text}>
          <AppText variant="name" isNumeric>
            {formatInteger(ownedCount)} of {formatCount(set.cardCount, 'printing')}
          </AppText>
          <AppText variant="meta">
            Yours {formatCents(ownership.valueCents)} ·{' '}
            {isComplete ? 'Complete' : `${formatCents(cost.valueCents)} to finish`}
          </AppText>
          {cost.unpricedCopyCount > 0 && (
            <AppText variant="meta">{formatUnpricedCount(cost.unpricedCopyCount)}</AppText>
          )}
        </View>
        <AppText
          variant="figure"
          isNumeric
          color={isComplete ? 'success' : 'onSurface'}
          maxFontSizeMultiplier={1.3}
        >
          {percent}%
        </AppText>
      </View>
      <ProgressBar
        label="Set completion"
        progress={ownedCount / set.cardCount}
        color={isComplete ? 'success' : 'primary'}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
