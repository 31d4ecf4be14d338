import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CameraChip } from '../../components/camera/CameraChip';
import { CardCamera } from '../../components/camera/CardCamera';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { usePlatform } from '../../context/PlatformContext';
import { formatCents, formatCount } from '../../domain/formatting';
import { TRADE_SIDE_LABELS, TRADE_SIDES } from '../../domain/trade';
import { useTrade } from '../../hooks/trade';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import type { StackScreenProps } from '../../navigation/routes';
import { addTradeCard, stepTradeItem, type TradeCard } from '../../services/trade/tradeWrites';
import { DARK_THEME } from '../../theme/theme';
import { TradeLineRow } from './TradeLineRow';
import { TradeLineSheet } from './TradeLineSheet';
import { TradeSearchSheet } from './TradeSearchSheet';

export function TradeScannerScreen({
  route,
  navigation,
}: StackScreenProps<'TradeScanner'>): ReactElement {
  const { side } = route.params;
  const { triggerHaptic } = usePlatform();
  const trade = useTrade().data;
  const [lastLineId, setLastLineId] = useState<number | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<'search' | 'line' | null>(null);
  /** The last scan, until the user edits it. Later frames may correct only this one. */
  const correctableScan = useRef<{ lineId: number; side: typeof side } | null>(null);
  const lastLine = trade?.lines.find(line => line.id === lastLineId);
  const { valueCents = 0, copyCount = 0 } = trade?.totals[side] ?? {};

  const { mutate: addScan } = useDatabaseMutation(async (tx, card: TradeCard) => {
    // If the addition is refused, its corrections must not replace the previous card.
    correctableScan.current = null;
    correctableScan.current = { side, lineId: await addTradeCard(tx, side, card) };
    setLastLineId(correctableScan.current.lineId);
    triggerHaptic('light');
  });
  const { mutate: correctScan } = useDatabaseMutation(async (tx, card: TradeCard) => {
    const scan = correctableScan.current;
    if (scan) {
      await stepTradeItem(tx, scan.lineId, -1);
      scan.lineId = await addTradeCard(tx, scan.side, card);
      setLastLineId(scan.lineId);
    }
  });

  function editLastLine(): void {
    correctableScan.current = null;
    setVisibleSheet('line');
  }

  return (
    <ThemeProvider theme={DARK_THEME}>
      <Screen>
        <CardCamera
          isPaused={
            visibleSheet === 'search' || (visibleSheet === 'line' && lastLine !== undefined)
          }
          primaryControls={TRADE_SIDES.map(option => (
            <CameraChip
              key={option}
              label={TRADE_SIDE_LABELS[option]}
              isSelected={option === side}
              onPress={() => navigation.setParams({ side: option })}
            />
          ))}
          toast={
            lastLine && (
              <Panel testID="scan-toast" aria-live="polite" isPadded={false}>
                <TradeLineRow line={lastLine} onPress={editLastLine} />
              </Panel>
            )
          }
          onCardConfirmed={card => addScan(card)}
          onCardCorrected={card => correctScan(card)}
          onSearch={() => setVisibleSheet('search')}
        />
        <BottomBar>
          <View accessible style={styles.total}>
            <AppText variant="header" isNumeric>
              {formatCents(valueCents)}
            </AppText>
            <AppText variant="meta">
              {TRADE_SIDE_LABELS[side]} {formatCount(copyCount, 'card')}
            </AppText>
          </View>
          <Button label="Done" onPress={navigation.goBack} style={styles.doneButton} />
        </BottomBar>
      </Screen>
      {visibleSheet === 'search' && (
        <TradeSearchSheet side={side} onDismiss={() => setVisibleSheet(null)} />
      )}
      {visibleSheet === 'line' && lastLine && (
        <TradeLineSheet line={lastLine} onDismiss={() => setVisibleSheet(null)} />
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, justifyContent: 'center' },
  doneButton: { minWidth: 84 },
});
