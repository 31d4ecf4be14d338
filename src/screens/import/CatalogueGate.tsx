import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';

/** Holds an import back until the catalogue is complete, because missing cards would be guessed wrongly. */
export function CatalogueGate({ children }: { children: ReactNode }): ReactNode {
  const { catalogue } = useServices();
  const state = useStore(catalogue.state);
  const isOnline = useIsOnline();
  if (state.isComplete) {
    return children;
  }
  const canRetry = isOnline && state.hasRefreshFailed && !state.isRefreshing;
  const onlineTitle = canRetry
    ? "Couldn't download the card catalogue"
    : 'The card catalogue is still downloading';
  return (
    <ScreenScrollView>
      <EmptyState
        icon={isOnline ? 'cloud-download-outline' : 'cloud-off-outline'}
        title={isOnline ? onlineTitle : 'Connect to get the card catalogue'}
        message={
          isOnline
            ? 'Your file is matched against it, so you can import as soon as it is complete.'
            : 'It downloads once. After that, importing works offline.'
        }
      >
        {canRetry ? (
          <Button
            label="Retry"
            icon="refresh"
            variant="tonal"
            onPress={() => catalogue.refresh({ isForced: true })}
          />
        ) : (
          <ProgressBar label="Catalogue download" progress={state.downloadProgress} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
