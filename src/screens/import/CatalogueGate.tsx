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
  return (
    <ScreenScrollView>
      <EmptyState
        icon={isOnline ? 'cloud-download-outline' : 'cloud-off-outline'}
        title="The card catalogue is still downloading"
        message={
          isOnline
            ? 'Your file is matched against it, so you can import as soon as it is complete.'
            : 'Connect to finish this one download. After that, importing works offline.'
        }
      >
        <ProgressBar label="Catalogue download" progress={state.downloadProgress} />
        {isOnline && state.hasRefreshFailed && (
          <Button
            label="Retry"
            variant="text"
            onPress={() => catalogue.refresh({ isForced: true })}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
