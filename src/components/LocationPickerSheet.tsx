import { useState, type ReactElement } from 'react';
import { formatCount } from '../domain/formatting';
import { useLocations } from '../hooks/locations';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { LocationFormSheet } from './LocationFormSheet';
import { LOCATION_KIND_ICONS, NO_LOCATION_ICON, NO_LOCATION_LABEL } from './locationKinds';
import { OptionRow } from './OptionRow';
import { QueryView } from './QueryView';
import { Sheet } from './Sheet';
import { SkeletonRows } from './Skeleton';

interface LocationPickerSheetProps {
  isVisible: boolean;
  title?: string;
  description?: string;
  /** Null selects "No location"; undefined selects nothing. */
  selectedLocationId?: string | null;
  /** Called after `onDismiss`. */
  onSelect(locationId: string | null): void;
  onDismiss(): void;
}

/** Chooses a location or none, and can create one. */
export function LocationPickerSheet({
  isVisible,
  ...pickerProps
}: LocationPickerSheetProps): ReactElement | null {
  return isVisible ? <VisiblePicker {...pickerProps} /> : null;
}

function VisiblePicker({
  title = 'Location',
  description,
  selectedLocationId,
  onSelect,
  onDismiss,
}: Omit<LocationPickerSheetProps, 'isVisible'>): ReactElement {
  const locationsQuery = useLocations();
  const [isCreating, setIsCreating] = useState(false);

  function selectLocation(locationId: string | null): void {
    onDismiss();
    onSelect(locationId);
  }

  function renderOption(locationId: string | null, rowProps: ListRowProps): ReactElement {
    return (
      <OptionRow
        key={locationId}
        isSelected={locationId === selectedLocationId}
        onPress={() => selectLocation(locationId)}
        {...rowProps}
      />
    );
  }

  if (isCreating) {
    return <LocationFormSheet onSaved={selectLocation} onDismiss={onDismiss} />;
  }
  return (
    <Sheet isVisible title={title} description={description} isPadded={false} onDismiss={onDismiss}>
      <QueryView
        query={locationsQuery}
        errorTitle="Couldn't load your locations"
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {locations => (
          <>
            {renderOption(null, { title: NO_LOCATION_LABEL, icon: NO_LOCATION_ICON })}
            {locations
              .filter(location => !location.isDeleted || location.id === selectedLocationId)
              .map(({ id, name, kind, copyCount }) =>
                renderOption(id, {
                  title: name,
                  subtitle: formatCount(copyCount, 'card'),
                  icon: LOCATION_KIND_ICONS[kind],
                }),
              )}
            <ListRow
              title="New location"
              leading={<Icon name="plus" color="primary" />}
              onPress={() => setIsCreating(true)}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
