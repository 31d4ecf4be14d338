import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { formatTimestamp } from '../../domain/formatting';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import type { CatalogueState } from '../../services/catalogue/catalogueService';
import { RefreshButton } from './SettingsSection';

function describeCatalogue(state: CatalogueState, currentTime: number): string {
  if (!state.isComplete) {
    return `${state.isRefreshing ? 'Downloading' : 'Download paused'} · ${Math.floor(state.downloadProgress * 100)}%`;
  }
  const date =
    state.pricesAsOf === null
      ? 'No prices yet'
      : `Prices as of ${formatTimestamp(state.pricesAsOf, currentTime)}`;
  if (state.isRefreshing) {
    return `${date} · Updating…`;
  }
  return state.hasRefreshFailed ? `${date} · Couldn't update` : date;
}

export function CatalogueRow(): ReactElement {
  const { getTime } = usePlatform();
  const { catalogue } = useServices();
  const state = useStore(catalogue.state);
  const isOnline = useIsOnline();
  return (
    <ListRow
      icon="cards-outline"
      title="Card catalogue"
      subtitle={describeCatalogue(state, getTime())}
      trailing={
        <RefreshButton
          label="Update catalogue"
          isDisabled={!isOnline || state.isRefreshing}
          onPress={() => void catalogue.refresh({ isForced: true })}
        />
      }
    />
  );
}
