import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PanelItem } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { TRADE_SIDE_LABELS, type TradeSide } from '../../domain/trade';
import type { TradeLine } from '../../services/trade/tradeQueries';
import { SPACING } from '../../theme/tokens';
import { TradeLineRow } from './TradeLineRow';

interface TradeSideSectionProps {
  side: TradeSide;
  lines: readonly TradeLine[];
  onSelectLine(lineId: number): void;
  onScan(): void;
  onSearch(): void;
}

export function TradeSideSection({
  side,
  lines,
  onSelectLine,
  onScan,
  onSearch,
}: TradeSideSectionProps): ReactElement {
  return (
    <View testID={`trade-${side}`}>
      <SectionTitle title={TRADE_SIDE_LABELS[side]} />
      {lines.map((line, index) => (
        <PanelItem key={line.id} isFirst={index === 0} isLast={false}>
          <TradeLineRow line={line} onPress={() => onSelectLine(line.id)} />
        </PanelItem>
      ))}
      <PanelItem isFirst={lines.length === 0} isLast style={styles.actions}>
        <Button
          label="Scan"
          accessibilityLabel={`Scan cards you ${side}`}
          icon="line-scan"
          variant="tonal"
          onPress={onScan}
          style={styles.button}
        />
        <Button
          label="Search"
          accessibilityLabel={`Search cards you ${side}`}
          icon="magnify"
          variant="tonal"
          onPress={onSearch}
          style={styles.button}
        />
      </PanelItem>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  button: { flex: 1 },
});
