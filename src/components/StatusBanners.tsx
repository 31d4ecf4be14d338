import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useHasRejectedEdits } from '../hooks/useHasRejectedEdits';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStore } from '../hooks/useStore';
import { SPACING } from '../theme/tokens';
import { Banner } from './Banner';

/** The offline, expired session and rejected edit banners, for the position below a tab's header. */
export function StatusBanners(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const session = useStore(useServices().session.state);
  const hasRejectedEdits = useHasRejectedEdits();
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message="You're offline. Changes will sync later."
          style={styles.banner}
        />
      )}
      {isOnline && session.status === 'expired' && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          message="Sign in again to sync. Your cards are safe on this phone."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('Reauthenticate') }}
          style={styles.banner}
        />
      )}
      {hasRejectedEdits && (
        <Banner
          tone="error"
          icon="sync-alert"
          message="Some changes couldn't be saved."
          action={{ label: 'Review', onPress: () => navigation.navigate('Settings') }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
