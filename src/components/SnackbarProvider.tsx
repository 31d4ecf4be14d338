import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  SnackbarContext,
  type ShowSnackbar,
  type SnackbarAction,
} from '../context/SnackbarContext';
import { RADIUS } from '../theme/tokens';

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
      {message && (
        <Snackbar
          key={message.id}
          visible
          testID="snackbar"
          duration={message.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          action={message.action}
          onDismiss={() => setMessage(current => (current === message ? null : current))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: RADIUS.medium, marginHorizontal: 16 },
});
