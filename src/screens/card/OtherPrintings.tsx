import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardImage } from '../../components/CardImage';
import { PrintingLine } from '../../components/PrintingRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { formatCents } from '../../domain/formatting';
import { getDefaultPriceCents } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { SPACING } from '../../theme/tokens';

const TILE_WIDTH = 100;

interface OtherPrintingsProps {
  printings: readonly PrintingSummary[];
  onSelect(cardId: string): void;
}

export function OtherPrintings({ printings, onSelect }: OtherPrintingsProps): ReactElement | null {
  if (printings.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.title}>
        <SectionTitle title="Other printings" />
      </View>
      <FlatList
        horizontal
        data={printings}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyExtractor={printing => printing.cardId}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Touchable onPress={() => onSelect(item.cardId)} style={styles.tile}>
            <CardImage card={item} width={TILE_WIDTH} />
            <PrintingLine printing={item} />
            <AppText variant="label" isNumeric>
              {formatCents(getDefaultPriceCents(item))}
            </AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  tile: { minWidth: TILE_WIDTH, gap: 3 },
});
