import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AdSlot } from '../../components/AdSlot';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useServices } from '../../context/ServicesContext';
import { EMPTY_FILTER } from '../../domain/collectionFilter';
import { useCollectionTotals } from '../../hooks/collection';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { TabScreenProps } from '../../navigation/routes';
import type { CollectionTotals } from '../../services/collection/collectionQueries';
import { COLLECTION_VIEW } from '../../services/collection/collectionView';
import { CatalogueBanner } from '../../components/CatalogueBanner';
import { CollectionContent } from './CollectionContent';
import { CollectionHeader } from './CollectionHeader';
import { CollectionSkeleton, EmptyCollection } from './EmptyCollection';
import { SelectionBar } from './SelectionBar';
import { useEntrySelection } from './useEntrySelection';

export function CollectionScreen({
  navigation,
  route,
}: TabScreenProps<'Collection'>): ReactElement {
  const { catalogue } = useServices();
  const totalsQuery = useCollectionTotals();
  const view = useStoredValue(COLLECTION_VIEW);
  const selection = useEntrySelection();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const requestedLocationId = route.params?.locationId;

  useFocusEffect(useCallback(() => void catalogue.refresh(), [catalogue]));

  useEffect(() => {
    if (requestedLocationId !== undefined) {
      setFilter({ ...EMPTY_FILTER, locationIds: [requestedLocationId] });
      navigation.setParams({ locationId: undefined });
    }
  }, [navigation, requestedLocationId]);

  function renderCollection(totals: CollectionTotals): ReactElement {
    if (totals.entryCount === 0) {
      return <EmptyCollection totals={totals} />;
    }
    return view ? (
      <CollectionContent
        totals={totals}
        view={view}
        filter={filter}
        selection={selection}
        onChangeFilter={setFilter}
      />
    ) : (
      <CollectionSkeleton />
    );
  }

  return (
    <Screen>
      <CollectionHeader filter={filter} selection={selection} />
      <StatusBanners />
      <CatalogueBanner />
      <QueryView
        query={totalsQuery}
        errorTitle="Couldn't load your collection"
        skeleton={<CollectionSkeleton />}
      >
        {renderCollection}
      </QueryView>
      {selection.selectedIds ? (
        <SelectionBar selectedIds={selection.selectedIds} onEnd={selection.endSelection} />
      ) : (
        <AdSlot />
      )}
    </Screen>
  );
}
