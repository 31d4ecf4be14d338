import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ManaCost, ManaSymbol } from '../../components/symbols/ManaCost';
import { describeManaSymbol } from '../../components/symbols/manaSymbols';
import type { Card, CardFace } from '../../domain/types/catalogue';
import { SPACING } from '../../theme/tokens';

const SYMBOL_PATTERN = /\{([^}]+)\}/g;

/** Splitting on a pattern with one group puts the symbols at the odd indexes. */
function renderSymbols(paragraph: string): ReactNode {
  return paragraph.split(SYMBOL_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <View key={index} style={styles.inlineSymbol}>
        <ManaSymbol symbol={part} size={15} />
      </View>
    ),
  );
}

function formatFaceStatistics({ power, toughness, loyalty }: CardFace): string | null {
  if (power !== null) {
    return `${power}/${toughness}`;
  }
  return loyalty === null ? null : `Loyalty ${loyalty}`;
}

function FaceRules({ face, isNameShown }: { face: CardFace; isNameShown: boolean }): ReactElement {
  return (
    <View style={styles.face}>
      {isNameShown && (
        <View style={styles.row}>
          <AppText variant="header">{face.name}</AppText>
          <ManaCost manaCost={face.manaCost} />
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="name">{face.typeLine}</AppText>
        <AppText variant="name">{formatFaceStatistics(face)}</AppText>
      </View>
      {face.rulesText
        .split('\n')
        .filter(Boolean)
        .map((paragraph, index) => (
          <AppText
            key={index}
            accessibilityLabel={paragraph.replace(
              SYMBOL_PATTERN,
              (_match, symbol: string) => ` ${describeManaSymbol(symbol)} `,
            )}
          >
            {renderSymbols(paragraph)}
          </AppText>
        ))}
    </View>
  );
}

export function RulesPanel({ card, artist }: { card: Card; artist: string | null }): ReactElement {
  return (
    <Panel style={styles.panel}>
      {card.faces.map((face, index) => (
        <FaceRules key={index} face={face} isNameShown={card.faces.length > 1} />
      ))}
      {artist !== null && <AppText variant="meta">Illustrated by {artist}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  face: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  inlineSymbol: { paddingHorizontal: 1, transform: [{ translateY: 2 }] },
});
