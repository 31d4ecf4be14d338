import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FinishBadge } from '../../components/Badge';
import { ChangeText } from '../../components/chart/ChangeText';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import {
  formatCents,
  formatCount,
  formatInteger,
  formatLineQuantity,
  formatPrintingCode,
} from '../../domain/formatting';
import { FINISH_LABELS } from '../../domain/labels';
import { getUnitPriceCents } from '../../domain/pricing';
import { describeChange } from '../../domain/valuation/changeText';
import { buildChange } from '../../domain/valuation/history';
import type { Holding, HoldingChange } from '../../services/valuation/printingHoldings';
import { SPACING } from '../../theme/tokens';

type HoldingRowProps = Pick<
  ComponentProps<typeof PrintingRow>,
  'value' | 'valueCaption' | 'children'
> & {
  holding: Holding;
  /** The figures, for screen readers. */
  description: string;
};

function HoldingRow({
  holding,
  value,
  valueCaption,
  description,
  children,
}: HoldingRowProps): ReactElement {
  const navigation = useNavigation();
  const { printing, finish, quantity } = holding;
  const copies = formatCount(quantity, 'copy', 'copies');
  const labelParts = [printing.name, formatPrintingCode(printing), FINISH_LABELS[finish], copies];
  return (
    <PrintingRow
      printing={printing}
      value={value}
      valueCaption={valueCaption}
      aria-label={[...labelParts, description].join(', ')}
      onPress={() => navigation.navigate('CardDetail', { cardId: printing.cardId })}
    >
      <PrintingLine printing={printing}>
        <FinishBadge finish={finish} />
      </PrintingLine>
      {children}
    </PrintingRow>
  );
}

export function HoldingPriceRow({ holding }: { holding: Holding }): ReactElement {
  const price = formatCents(getUnitPriceCents(holding.printing, holding.finish));
  return (
    <HoldingRow
      holding={holding}
      value={price}
      valueCaption={`Own ${formatInteger(holding.quantity)}`}
      description={`${price} each`}
    />
  );
}

interface HoldingChangeRowProps {
  holding: HoldingChange;
  /** Introduces the earlier value: "was" or "paid". */
  startLabel: string;
}

/** The value of all copies, its earlier value and their difference. */
export function HoldingChangeRow({ holding, startLabel }: HoldingChangeRowProps): ReactElement {
  const { quantity, startCents, endCents } = holding;
  const change = buildChange(quantity * (endCents - startCents), quantity * startCents);
  const value = formatCents(quantity * endCents);
  const startText = `${startLabel} ${formatCents(quantity * startCents)}`;
  return (
    <HoldingRow
      holding={holding}
      value={value}
      valueCaption={formatLineQuantity(quantity, endCents)}
      description={`${value} in total, ${startText}, ${describeChange(change)}`}
    >
      <View style={styles.change}>
        <ChangeText change={change} style={styles.changeText} />
        <AppText variant="meta" isNumeric>
          {startText}
        </AppText>
      </View>
    </HoldingRow>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  changeText: { flexShrink: 1 },
});
