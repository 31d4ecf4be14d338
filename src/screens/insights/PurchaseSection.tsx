import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeText } from '../../components/chart/ChangeText';
import { Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { formatCents, formatCount } from '../../domain/formatting';
import { buildChange } from '../../domain/valuation/history';
import type { Insights } from '../../services/valuation/insights';
import type { PurchaseTotals } from '../../services/valuation/purchaseQueries';
import { SPACING } from '../../theme/tokens';
import { ExpandableList } from './ExpandableList';
import { HoldingChangeRow } from './HoldingRows';

export function PurchaseSection({ insights }: { insights: Insights }): ReactElement {
  const { purchaseTotals, purchaseChanges } = insights;
  return (
    <View>
      <SectionTitle title="Against what you paid" />
      <Panel testID="purchase-totals" style={styles.panel}>
        {purchaseTotals ? (
          <PurchaseFigures totals={purchaseTotals} />
        ) : (
          <AppText color="onSurfaceVariant">
            Open a card and add the price you paid to see your gain here.
          </AppText>
        )}
      </Panel>
      <ExpandableList
        testID="purchase-changes"
        items={purchaseChanges}
        renderItem={holding => <HoldingChangeRow holding={holding} startLabel="paid" />}
      />
    </View>
  );
}

function PurchaseFigures({ totals }: { totals: PurchaseTotals }): ReactElement {
  const { copyCount, paidCents, valueCents, otherCurrencyCopyCount, unpricedCopyCount } = totals;
  const notes = [
    copyCount > 0 && `For ${formatCount(copyCount, 'card')} with a purchase price.`,
    otherCurrencyCopyCount > 0 &&
      `Leaves out ${formatCount(otherCurrencyCopyCount, 'card')} not bought in US dollars.`,
    unpricedCopyCount > 0 && `Leaves out ${formatCount(unpricedCopyCount, 'unpriced card')}.`,
  ];
  return (
    <>
      {copyCount > 0 && (
        <>
          <View style={styles.figures}>
            <Figure label="Paid" cents={paidCents} />
            <Figure label="Worth now" cents={valueCents} />
          </View>
          <ChangeText variant="name" change={buildChange(valueCents - paidCents, paidCents)} />
        </>
      )}
      <AppText variant="meta">{notes.filter(Boolean).join(' ')}</AppText>
    </>
  );
}

function Figure({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View accessible>
      <AppText variant="meta">{label}</AppText>
      <AppText variant="figure" isNumeric>
        {formatCents(cents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, marginBottom: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
