import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PrintingLine } from '../../components/PrintingRow';
import { ManaCost } from '../../components/symbols/ManaCost';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/formatting';
import { RARITY_LABELS } from '../../domain/labels';
import type { CardDetail } from '../../services/card/cardDetail';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface CardTitleProps {
  detail: CardDetail;
  onShowPrintings(): void;
}

export function CardTitle({
  detail: { card, printing, allPrintings },
  onShowPrintings,
}: CardTitleProps): ReactElement {
  const alternativeTitle = printing.flavorName ?? printing.printedName;
  const printingLine = (
    <PrintingLine printing={printing} text={printing.setName}>
      <AppText variant="meta">
        #{printing.collectorNumber} · {RARITY_LABELS[printing.rarity]}
      </AppText>
      {allPrintings.length > 1 && (
        <AppText variant="label" color="primary">
          {formatCount(allPrintings.length, 'printing')}
        </AppText>
      )}
    </PrintingLine>
  );
  return (
    <View>
      <View style={styles.nameRow}>
        <AppText role="heading" variant="figure" style={styles.name}>
          {card.name}
        </AppText>
        <ManaCost manaCost={card.manaCost} size={19} />
      </View>
      {alternativeTitle !== null && <AppText variant="meta">Printed as {alternativeTitle}</AppText>}
      {allPrintings.length > 1 ? (
        <Touchable onPress={onShowPrintings} style={styles.printingLine}>
          {printingLine}
        </Touchable>
      ) : (
        <View style={styles.printingLine}>{printingLine}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: '60%', fontFamily: FONT_FAMILIES.bold },
  printingLine: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
});
