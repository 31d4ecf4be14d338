import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Screen, ScreenScrollView } from './Screen';
import { StackHeader } from './ScreenHeader';

interface AccountFormScreenProps {
  title: string;
  introduction: string;
  children: ReactNode;
}

/** The layout of a stack screen whose form is sent to the server. */
export function AccountFormScreen({
  title,
  introduction,
  children,
}: AccountFormScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText color="onSurfaceVariant">{introduction}</AppText>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

/** Shows that the phone is offline, or else why the last request failed. */
export function RequestNotice({
  errorMessage,
}: {
  errorMessage: string | null;
}): ReactElement | null {
  if (!useIsOnline()) {
    return <Banner icon="cloud-off-outline" message="You're offline. Connect to continue." />;
  }
  return errorMessage === null ? null : (
    <Banner icon="alert-circle-outline" tone="error" message={errorMessage} />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingTop: SPACING.sm } });
