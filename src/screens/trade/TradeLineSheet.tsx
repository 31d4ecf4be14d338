import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CopiesRow } from '../../components/CopiesRow';
import { CopyAttributeControls } from '../../components/CopyAttributeControls';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { Sheet } from '../../components/Sheet';
import { formatPrintingCode } from '../../domain/formatting';
import { resolveFinish } from '../../domain/pricing';
import { MAX_TRADE_QUANTITY, type TradeItem } from '../../domain/trade';
import { useWrite } from '../../hooks/useDatabaseMutation';
import type { TradeLine } from '../../services/trade/tradeQueries';
import { stepTradeItem, updateTradeItem } from '../../services/trade/tradeWrites';
import { SPACING } from '../../theme/tokens';

export function TradeLineSheet({
  line,
  onDismiss,
}: {
  line: TradeLine;
  onDismiss(): void;
}): ReactElement {
  const runWrite = useWrite();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { printing } = line;

  function updateItem(update: (item: TradeItem) => Partial<TradeItem>): void {
    runWrite(tx => updateTradeItem(tx, line.id, update));
  }

  function removeItem(): void {
    onDismiss();
    updateItem(() => ({ quantity: 0 }));
  }

  return (
    <>
      <Sheet isVisible={!isPickerVisible} title={printing.name} onDismiss={onDismiss}>
        <View style={styles.controls}>
          <CopiesRow
            value={line.quantity}
            maximum={MAX_TRADE_QUANTITY}
            onStep={delta => runWrite(tx => stepTradeItem(tx, line.id, delta))}
          />
          <CopyAttributeControls
            entryKey={line.key}
            finishes={printing.finishes}
            onChange={change => updateItem(({ key }) => ({ key: { ...key, ...change } }))}
          />
          <Button
            label={`Printing: ${formatPrintingCode(printing)}`}
            icon="swap-horizontal"
            variant="tonal"
            onPress={() => setIsPickerVisible(true)}
          />
          <Button label="Remove from trade" variant="destructiveText" onPress={removeItem} />
        </View>
      </Sheet>
      <PrintingPickerSheet
        oracleId={isPickerVisible ? printing.oracleId : null}
        selectedCardId={printing.cardId}
        onSelect={({ cardId, finishes }) =>
          updateItem(({ key }) => ({
            key: { ...key, cardId, finish: resolveFinish(finishes, key.finish) },
            isPrintingCertain: true,
          }))
        }
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
