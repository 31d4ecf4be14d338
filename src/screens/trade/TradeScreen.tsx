import sumBy from 'lodash-es/sumBy';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/Skeleton';
import { useConfirm } from '../../context/ConfirmContext';
import { formatCount } from '../../domain/formatting';
import { TRADE_SIDE_LABELS, TRADE_SIDES, type TradeSide } from '../../domain/trade';
import { useTrade } from '../../hooks/trade';
import { useWrite } from '../../hooks/useDatabaseMutation';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StackScreenProps } from '../../navigation/routes';
import { APPLIED_TRADE } from '../../services/trade/tradeValues';
import { applyTrade, clearTrade, undoTrade } from '../../services/trade/tradeWrites';
import { SPACING } from '../../theme/tokens';
import { TradeBalancePanel, TradeBalanceSkeleton } from './TradeBalancePanel';
import { TradeLineSheet } from './TradeLineSheet';
import { TradeSearchSheet } from './TradeSearchSheet';
import { TradeSideSection } from './TradeSideSection';

export function TradeScreen({ navigation }: StackScreenProps<'Trade'>): ReactElement {
  const tradeQuery = useTrade();
  const appliedTrade = useStoredValue(APPLIED_TRADE);
  const runWrite = useWrite();
  const requestConfirmation = useConfirm();
  const [searchSide, setSearchSide] = useState<TradeSide | null>(null);
  const [selectedLineId, setSelectedLineId] = useState<number | null>(null);
  const lines = tradeQuery.data?.lines ?? [];
  const selectedLine = lines.find(line => line.id === selectedLineId);

  async function applyAfterCheck(): Promise<void> {
    const unownedQuantity = sumBy(lines, 'unownedQuantity');
    const isConfirmed =
      unownedQuantity === 0 ||
      (await requestConfirmation({
        title: 'Apply this trade?',
        message: `Your collection doesn't have ${formatCount(unownedQuantity, 'card')} that you give. Only the cards that it has are removed.`,
        confirmLabel: 'Apply',
      }));
    if (isConfirmed) {
      runWrite(applyTrade);
    }
  }

  async function clearAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this trade?',
      message: "Both sides are emptied. Your collection doesn't change.",
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      runWrite(clearTrade);
    }
  }

  return (
    <Screen>
      <StackHeader title="Trade">
        {lines.length > 0 && (
          <IconButton
            icon="trash-can-outline"
            label="Clear trade"
            onPress={clearAfterConfirmation}
          />
        )}
      </StackHeader>
      <ScrollView contentContainerStyle={styles.content}>
        {appliedTrade && (
          <Banner
            tone="success"
            icon="check-circle-outline"
            message="Trade applied to your collection."
            action={{ label: 'Undo', onPress: () => runWrite(undoTrade) }}
            style={styles.banner}
          />
        )}
        <QueryView
          query={tradeQuery}
          errorTitle="Couldn't load this trade"
          skeleton={
            <>
              <TradeBalanceSkeleton />
              <SectionTitle title={TRADE_SIDE_LABELS.give} />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {trade => (
            <>
              <TradeBalancePanel totals={trade.totals} />
              {TRADE_SIDES.map(side => (
                <TradeSideSection
                  key={side}
                  side={side}
                  lines={lines.filter(line => line.side === side)}
                  onSelectLine={setSelectedLineId}
                  onScan={() => navigation.navigate('TradeScanner', { side })}
                  onSearch={() => setSearchSide(side)}
                />
              ))}
            </>
          )}
        </QueryView>
      </ScrollView>
      <BottomBar>
        <Button
          label="Apply to collection"
          icon="check"
          isDisabled={lines.length === 0}
          onPress={applyAfterCheck}
          style={styles.applyButton}
        />
      </BottomBar>
      {searchSide && <TradeSearchSheet side={searchSide} onDismiss={() => setSearchSide(null)} />}
      {selectedLine && (
        <TradeLineSheet line={selectedLine} onDismiss={() => setSelectedLineId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  banner: { marginBottom: SPACING.md },
  applyButton: { flex: 1 },
});
