import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SnackbarContext,
  type ShowSnackbar,
  type SnackbarAction,
} from '../context/SnackbarContext';
import { useIsSheetOpen } from '../hooks/openSheets';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 64;

interface SnackbarMessage {
  id: number;
  text: string;
  action?: SnackbarAction;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const nextId = useRef(0);
  const showSnackbar = useCallback<ShowSnackbar>(
    (text, action) => setMessage({ id: nextId.current++, text, action }),
    [],
  );
  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {/* Always mounted, because it ignores a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={styles.layer}>
          {message && (
            <MessageSnackbar
              key={message.id}
              message={message}
              onDismiss={() => setMessage(current => (current === message ? null : current))}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}

interface MessageSnackbarProps {
  message: SnackbarMessage;
  onDismiss(): void;
}

/** Moves to the top of the screen while a sheet is open, so that it covers none of its rows. */
function MessageSnackbar({ message, onDismiss }: MessageSnackbarProps): ReactElement {
  const { text, action } = message;
  const { top } = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return (
    <Snackbar
      visible
      testID="snackbar"
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={action && { ...action, contentStyle: styles.action }}
      maxFontSizeMultiplier={2}
      onDismiss={onDismiss}
      wrapperStyle={isSheetOpen ? { top } : styles.bottomPosition}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottomPosition: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: RADIUS.medium, marginHorizontal: SPACING.lg },
  action: { minHeight: MIN_TOUCH_SIZE },
});
