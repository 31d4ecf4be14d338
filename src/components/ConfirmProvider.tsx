import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import {
  ConfirmContext,
  type ConfirmOptions,
  type RequestConfirmation,
} from '../context/ConfirmContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface PendingConfirmation extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setPending({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <Dialog.Content role="alertdialog" aria-label={pending.title} style={styles.content}>
              <AppText role="heading" variant="header">
                {pending.title}
              </AppText>
              <AppText color="onSurfaceVariant" style={styles.message}>
                {pending.message}
              </AppText>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? 'destructive' : 'filled'}
                onPress={() => closeDialog(true)}
              />
              <Button
                label={pending.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={() => closeDialog(false)}
              />
            </Dialog.Content>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, paddingBottom: SPACING.md },
  message: { marginBottom: SPACING.md },
});
