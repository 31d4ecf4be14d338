import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const TONE_COLORS = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  info: { background: 'primaryContainer', foreground: 'primary' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** Shown below the message: details or a progress bar. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'neutral',
  action,
  children,
  style,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.text}>
        <AppText variant="label" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="label"
            color={tone === 'neutral' ? 'primary' : foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.medium,
  },
  text: { flex: 1, gap: SPACING.xs, paddingVertical: 11 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
