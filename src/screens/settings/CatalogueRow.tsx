import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useFormattedPriceTime } from '../../hooks/catalogue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import type { CatalogueState } from '../../services/catalogue/catalogueService';
import { RefreshButton } from './SettingsSection';

function describeCatalogue(state: CatalogueState, priceTime: string | null): string {
  if (!state.isComplete) {
    return `${state.isRefreshing ? 'Downloading' : 'Download paused'} · ${Math.floor(state.downloadProgress * 100)}%`;
  }
  const priceStatus = priceTime === null ? 'No prices yet' : `Prices as of ${priceTime}`;
  if (state.isRefreshing) {
    return `${priceStatus} · Updating…`;
  }
  return state.hasRefreshFailed ? `${priceStatus} · Couldn't update` : priceStatus;
}

export function CatalogueRow(): ReactElement {
  const priceTime = useFormattedPriceTime();
  const { catalogue } = useServices();
  const state = useStore(catalogue.state);
  const isOnline = useIsOnline();
  return (
    <ListRow
      icon="cards-outline"
      title="Card catalogue"
      subtitle={describeCatalogue(state, priceTime)}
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
