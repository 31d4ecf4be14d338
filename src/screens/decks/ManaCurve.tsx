import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MAX_CURVE_MANA_VALUE } from '../../domain/decks/deckStatistics';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

const MIN_BAR_HEIGHT = 3;
const BAR_HEIGHTS = { compact: 36, full: 104 };

interface ManaCurveProps {
  /** Copies by mana value. */
  counts: readonly number[];
  /** A compact curve has no labels. */
  size: keyof typeof BAR_HEIGHTS;
}

function formatManaValue(manaValue: number): string {
  return manaValue === MAX_CURVE_MANA_VALUE ? `${manaValue}+` : String(manaValue);
}

export function ManaCurve({ counts, size }: ManaCurveProps): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(1, ...counts);
  const description = counts
    .map((count, manaValue) => `${count} at ${formatManaValue(manaValue)}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Mana curve: ${description}`}
      style={[styles.chart, styles[size]]}
    >
      {counts.map((count, manaValue) => (
        <View key={manaValue} style={styles.column}>
          {size === 'full' && count > 0 && (
            <AppText variant="label" isNumeric maxFontSizeMultiplier={1.3}>
              {count}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              count < maxCount && styles.lowerBar,
              { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * BAR_HEIGHTS[size]) },
            ]}
          />
          {size === 'full' && (
            <AppText variant="meta" isNumeric maxFontSizeMultiplier={1.3}>
              {formatManaValue(manaValue)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  compact: { width: 96, height: BAR_HEIGHTS.compact, gap: 3 },
  full: { gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.primary },
  lowerBar: { opacity: 0.45 },
}));
