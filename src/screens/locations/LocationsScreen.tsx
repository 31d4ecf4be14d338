import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LocationFormSheet } from '../../components/LocationFormSheet';
import {
  LOCATION_KIND_ICONS,
  NO_LOCATION_ICON,
  NO_LOCATION_LABEL,
} from '../../components/locationKinds';
import { Panel, PanelItem } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/Skeleton';
import { formatCount } from '../../domain/formatting';
import { useLocations, useUnassignedTotals } from '../../hooks/locations';
import { useEdit } from '../../hooks/useDatabaseMutation';
import type { StackScreenProps } from '../../navigation/routes';
import type { LocationSummary } from '../../services/locations/locationQueries';
import { deleteLocation } from '../../services/locations/locationWrites';
import { LocationRow } from './LocationRow';

type OpenSheet =
  { type: 'menu'; location: LocationSummary } | { type: 'editor'; location?: LocationSummary };

export function LocationsScreen({ navigation }: StackScreenProps<'Locations'>): ReactElement {
  const locationsQuery = useLocations();
  const unassignedTotals = useUnassignedTotals().data;
  const runEdit = useEdit();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const closeSheet = (): void => setSheet(null);
  const startCreating = (): void => setSheet({ type: 'editor' });

  function showCards(locationId: string | null): void {
    navigation.popTo('Tabs', { screen: 'Collection', params: { locationId } });
  }

  function renderLocations(locations: LocationSummary[]): ReactElement {
    if (locations.length === 0) {
      return (
        <EmptyState
          title="No locations yet"
          message="Name your binders and boxes to always know where a card is."
        >
          <Button label="Add your first location" icon="plus" onPress={startCreating} />
        </EmptyState>
      );
    }
    return (
      <>
        <SectionTitle title={`Binders and boxes · ${locations.length}`} />
        {locations.map((location, index) => (
          <PanelItem
            key={location.id}
            isFirst={index === 0}
            isLast={index === locations.length - 1}
          >
            <LocationRow
              {...location}
              icon={LOCATION_KIND_ICONS[location.kind]}
              onPress={() => showCards(location.id)}
              onOpenMenu={() => setSheet({ type: 'menu', location })}
            />
          </PanelItem>
        ))}
        {unassignedTotals && unassignedTotals.copyCount > 0 && (
          <>
            <SectionTitle title="Not filed yet" />
            <Panel isPadded={false}>
              <LocationRow
                {...unassignedTotals}
                name={NO_LOCATION_LABEL}
                icon={NO_LOCATION_ICON}
                onPress={() => showCards(null)}
              />
            </Panel>
          </>
        )}
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Locations">
        <IconButton icon="plus" label="New location" onPress={startCreating} />
      </StackHeader>
      <ScreenScrollView>
        <QueryView
          query={locationsQuery}
          errorTitle="Couldn't load your locations"
          skeleton={<SkeletonRows rowCount={3} />}
        >
          {renderLocations}
        </QueryView>
      </ScreenScrollView>
      {sheet?.type === 'menu' && (
        <ActionSheet
          isVisible
          title={sheet.location.name}
          onDismiss={closeSheet}
          actions={[
            {
              title: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setSheet({ ...sheet, type: 'editor' }),
            },
            {
              title: 'Delete location',
              subtitle:
                sheet.location.copyCount > 0
                  ? `You keep the ${formatCount(sheet.location.copyCount, 'card')} in it`
                  : undefined,
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () =>
                runEdit(
                  tx => deleteLocation(tx, sheet.location.id),
                  `Deleted ${sheet.location.name}`,
                ),
            },
          ]}
        />
      )}
      {sheet?.type === 'editor' && (
        <LocationFormSheet location={sheet.location} onSaved={closeSheet} onDismiss={closeSheet} />
      )}
    </Screen>
  );
}
