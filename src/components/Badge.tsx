import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FINISH_LABELS } from '../domain/labels';
import type { Finish } from '../domain/types/catalogue';
import { PRINT_COLORS } from '../theme/cardColors';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, RADIUS } from '../theme/tokens';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './Banner';
import { Gradient } from './Gradient';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Marks a foil or etched copy, and renders nothing for a nonfoil one. */
export function FinishBadge({ finish }: { finish: Finish }): ReactElement | null {
  if (finish === 'nonfoil') {
    return null;
  }
  return (
    <View style={[styles.badge, styles.finishBadge]}>
      <Gradient direction="right" colors={PRINT_COLORS[`${finish}Gradient`]} />
      <AppText variant="caption" style={[styles.label, styles.finishLabel]}>
        {FINISH_LABELS[finish]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  label: { fontFamily: FONT_FAMILIES.semibold },
  finishBadge: { backgroundColor: PRINT_COLORS.white },
  finishLabel: { color: PRINT_COLORS.ink },
});
