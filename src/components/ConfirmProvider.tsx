import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import {
  ConfirmContext,
  type ConfirmOptions,
  type RequestConfirmation,
} from '../context/ConfirmContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalBackground } from './ModalBackground';

interface PendingConfirmation extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    // An open keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return new Promise(resolve => setPending({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <ModalBackground isCovered={pending !== null}>{children}</ModalBackground>
      {pending && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <Dialog.Content role="alertdialog" aria-label={pending.title} style={styles.content}>
              <ScrollView
                style={[styles.scrollView, { maxHeight: windowHeight / 2 }]}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.text}
              >
                <AppText role="heading" variant="header">
                  {pending.title}
                </AppText>
                <AppText color="onSurfaceVariant">{pending.message}</AppText>
              </ScrollView>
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
  scrollView: { flexGrow: 0 },
  text: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
