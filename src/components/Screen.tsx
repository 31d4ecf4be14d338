import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { SPACING } from '../theme/tokens';

/** The root of a screen: its background, shortened by the keyboard. The header applies the top inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the bottom padding that keeps a stack screen's content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.lg;
}

/** The scrolling body of a stack screen, with side padding and the bottom inset. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
}));
