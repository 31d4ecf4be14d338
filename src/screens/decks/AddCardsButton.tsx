import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useBottomPadding } from '../../components/Screen';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { RADIUS, SPACING } from '../../theme/tokens';

const LABEL = 'Add cards';
const BUTTON_HEIGHT = 52;
/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_HEIGHT + SPACING.md;

/** Floats above the deck's list. In a narrow layout it omits its label, which would cover the rows. */
export function AddCardsButton({ onPress }: { onPress(): void }): ReactElement {
  const style = [styles.floating, { bottom: useBottomPadding() }];
  return useIsNarrowLayout() ? (
    <IconButton
      label={LABEL}
      icon="plus"
      color="onPrimary"
      backgroundColor="primary"
      onPress={onPress}
      style={[style, styles.iconButton]}
    />
  ) : (
    <Button label={LABEL} icon="plus" onPress={onPress} style={[style, styles.labeledButton]} />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: BUTTON_HEIGHT,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  iconButton: { width: BUTTON_HEIGHT, borderRadius: RADIUS.medium },
  labeledButton: { paddingHorizontal: SPACING.lg },
});
