import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getCardTint, PRINT_COLORS } from '../../theme/cardColors';
import { FONT_FAMILIES } from '../../theme/tokens';
import { AppText } from '../AppText';
import { describeManaSymbol, getManaGlyph, parseManaCost } from './manaSymbols';

const DEFAULT_SIZE = 17;

function ManaGlyph({ part, size }: { part: string; size: number }): ReactElement {
  const glyph = getManaGlyph(part);
  const fontFamily = glyph === null ? FONT_FAMILIES.bold : FONT_FAMILIES.mana;
  return (
    <Text
      allowFontScaling={false}
      style={[styles.glyph, { fontFamily, fontSize: size, lineHeight: size }]}
    >
      {glyph ?? part}
    </Text>
  );
}

/** One round symbol: "2", "R", hybrid "W/U" or Phyrexian "G/P". */
export function ManaSymbol({
  symbol,
  size = DEFAULT_SIZE,
}: {
  symbol: string;
  size?: number;
}): ReactElement {
  const isPhyrexian = symbol.endsWith('/P');
  const parts = symbol.replace(/\/P$/, '').split('/');
  const glyphSize = size * (parts.length > 1 ? 0.44 : 0.72);
  return (
    <View
      aria-hidden
      style={[styles.symbol, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {parts.map(part => (
        <View
          key={part}
          style={[
            styles.part,
            { backgroundColor: getCardTint(part.length === 1 ? part : '').light },
          ]}
        >
          <ManaGlyph part={isPhyrexian ? 'P' : part} size={glyphSize} />
        </View>
      ))}
    </View>
  );
}

/** A cost such as "{1}{R}". Renders nothing for an empty cost. */
export function ManaCost({
  manaCost,
  size,
}: {
  manaCost: string;
  size?: number;
}): ReactElement | null {
  const symbols = parseManaCost(manaCost);
  if (symbols.length === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={symbols.map(describeManaSymbol).join(', ')}
      style={styles.cost}
    >
      {symbols.map((symbol, index) =>
        symbol === '//' ? (
          <AppText key={index} variant="caption">
            /
          </AppText>
        ) : (
          <ManaSymbol key={index} symbol={symbol} size={size} />
        ),
      )}
    </View>
  );
}

/** One symbol for each color letter, or the colorless symbol for an empty string. */
export function ColorSymbols({ colors, size }: { colors: string; size?: number }): ReactElement {
  return <ManaCost manaCost={(colors || 'C').replace(/./g, '{$&}')} size={size} />;
}

const styles = StyleSheet.create({
  cost: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 2 },
  symbol: { flexDirection: 'row', overflow: 'hidden' },
  part: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  glyph: { color: PRINT_COLORS.ink, includeFontPadding: false },
});
