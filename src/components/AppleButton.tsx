import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import type { AppleButtonTitle } from '../platform/views';
import { useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../theme/tokens';
import { renderPaperIcon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 48;

interface AppleButtonProps {
  title: AppleButtonTitle;
  isDisabled: boolean;
  onPress(): void;
}

/** The system's button where there is one. Apple allows only black and white for a custom one. */
export function AppleButton({ title, isDisabled, onPress }: AppleButtonProps): ReactElement {
  const { SystemAppleButton } = usePlatform();
  const { dark: isDark } = useAppTheme();
  const backgroundColor = isDark ? 'white' : 'black';
  const color = isDark ? 'black' : 'white';
  if (SystemAppleButton) {
    return (
      <View style={[styles.systemButton, isDisabled && styles.disabled]}>
        <SystemAppleButton
          title={title}
          color={backgroundColor}
          cornerRadius={RADIUS.medium}
          onPress={onPress}
        />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={title}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {renderPaperIcon({ name: 'apple', size: 22, color })}
      <Text maxFontSizeMultiplier={1.3} style={[styles.title, { color }]}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  systemButton: { height: BUTTON_HEIGHT },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.medium,
  },
  title: { flexShrink: 1, fontFamily: FONT_FAMILIES.medium, fontSize: 19, textAlign: 'center' },
});
