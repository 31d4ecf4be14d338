import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useSharing, type SharingUnavailableReason } from '../../hooks/share';
import { useStore } from '../../hooks/useStore';
import { SPACING } from '../../theme/tokens';
import { LinkPanel } from './LinkPanel';
import { SharingSwitch } from './SharingSwitch';

export function ShareScreen(): ReactElement {
  const { status, unavailableReason, isRequestPending, setSharing, refreshStatus } = useSharing();
  const { pendingCount } = useStore(useServices().sync.state);
  return (
    <Screen>
      <StackHeader title="Share your binder" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {unavailableReason && (
          <UnavailableBanner unavailableReason={unavailableReason} onRetry={refreshStatus} />
        )}
        <Panel isPadded={false}>
          <SharingSwitch
            status={status}
            isPending={isRequestPending}
            isDisabled={unavailableReason !== null}
            onChange={setSharing}
          />
        </Panel>
        {status?.link ? (
          <>
            <LinkPanel url={status.link.url} />
            {pendingCount > 0 && (
              <Banner
                icon="cloud-sync-outline"
                message={`${formatCount(pendingCount, 'change')} will show once synced.`}
              />
            )}
            <AppText variant="meta" style={styles.note}>
              Visitors never see your email, locations, notes or purchase prices. Turning sharing
              off ends this link for good.
            </AppText>
          </>
        ) : (
          <EmptyState
            title="Show off your collection"
            message="Get a web link that shows only your display name, cards and their value."
          >
            <Button
              label="Create a link"
              icon="link-variant"
              isDisabled={unavailableReason !== null || isRequestPending}
              onPress={() => setSharing(true)}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function UnavailableBanner({
  unavailableReason,
  onRetry,
}: {
  unavailableReason: SharingUnavailableReason;
  onRetry(): void;
}): ReactElement {
  const navigation = useNavigation();
  switch (unavailableReason) {
    case 'offline':
      return (
        <Banner icon="cloud-off-outline" message="You're offline. Connect to change sharing." />
      );
    case 'sessionExpired':
      return (
        <Banner
          icon="account-alert-outline"
          tone="warning"
          message="Sign in again to change sharing."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('Reauthenticate') }}
        />
      );
    case 'requestFailed':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message="Couldn't check whether your binder is shared."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  note: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
