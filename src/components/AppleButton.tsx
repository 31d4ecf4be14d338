import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../theme/tokens';
import { renderPaperIcon } from './Icon';
import { Touchable } from './Touchable';

/** Apple's guidelines allow only these titles, black and white, and a title near 43% of the height. */
type Title = 'Sign in with Apple' | 'Sign up with Apple' | 'Continue with Apple';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** The iOS system font has Apple's own logo artwork at this code point. */
const SYSTEM_LOGO = '\uF8FF';

interface AppleButtonProps {
  title: Title;
  isDisabled: boolean;
  onPress(): void;
}

export function AppleButton({ title, isDisabled, onPress }: AppleButtonProps): ReactElement {
  const [backgroundColor, color] = useAppTheme().dark ? [WHITE, BLACK] : [BLACK, WHITE];
  const hasSystemLogo = Platform.OS === 'ios';
  return (
    <Touchable
      aria-label={title}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {!hasSystemLogo && renderPaperIcon({ name: 'apple', size: 22, color })}
      <Text
        maxFontSizeMultiplier={1.3}
        style={[styles.title, hasSystemLogo ? styles.systemFont : styles.appFont, { color }]}
      >
        {hasSystemLogo ? `${SYSTEM_LOGO} ${title}` : title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.medium,
  },
  title: { flexShrink: 1, fontSize: 19, textAlign: 'center' },
  systemFont: { fontWeight: '600' },
  appFont: { fontFamily: FONT_FAMILIES.medium },
});
