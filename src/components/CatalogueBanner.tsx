import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from './Banner';
import { ProgressBar } from './ProgressBar';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStore } from '../hooks/useStore';
import { SPACING } from '../theme/tokens';

/** The progress of the first catalogue download, or the failure of a download or price refresh. */
export function CatalogueBanner(): ReactElement | null {
  const { catalogue } = useServices();
  const { isComplete, downloadProgress, isRefreshing, hasRefreshFailed } = useStore(
    catalogue.state,
  );
  const isOnline = useIsOnline();

  if (hasRefreshFailed && isOnline) {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        message={
          isComplete
            ? 'Prices unavailable, showing last known'
            : "Couldn't download the card catalogue"
        }
        action={
          isRefreshing && isOnline
            ? undefined
            : { label: 'Retry', onPress: () => catalogue.refresh({ isForced: true }) }
        }
        style={styles.banner}
      />
    );
  }
  if (isComplete) {
    return null;
  }
  const percent = Math.floor(downloadProgress * 100);
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      message={
        isRefreshing && isOnline
          ? `Downloading the card catalogue · ${percent}%`
          : `Card catalogue download paused · ${percent}%`
      }
      style={styles.banner}
    >
      <ProgressBar label="Card catalogue download" progress={downloadProgress} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
