import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Omitted at large text sizes, where the label needs its space. */
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={16} color={colors[foreground]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={18} color={foreground} />
      )}
      <AppText variant="name" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.medium,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
