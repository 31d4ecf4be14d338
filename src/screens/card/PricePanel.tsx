import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { formatCents } from '../../domain/formatting';
import { FINISH_LABELS } from '../../domain/labels';
import { getUnitPriceCents } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { SPACING } from '../../theme/tokens';

export function PricePanel({ printing }: { printing: PrintingSummary }): ReactElement {
  return (
    <Panel style={styles.panel}>
      {printing.finishes.map(finish => (
        <View key={finish} accessible testID={`price-${finish}`}>
          <AppText variant="meta">{FINISH_LABELS[finish]}</AppText>
          <AppText variant="figure" isNumeric>
            {formatCents(getUnitPriceCents(printing, finish))}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
});
