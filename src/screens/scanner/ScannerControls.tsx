import type { ReactElement } from 'react';
import { CameraChip } from '../../components/camera/CameraChip';
import {
  LOCATION_KIND_ICONS,
  NO_LOCATION_ICON,
  NO_LOCATION_LABEL,
} from '../../components/locationKinds';
import { LocationPickerSheet } from '../../components/LocationPickerSheet';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { CONDITION_LABELS } from '../../domain/labels';
import { CONDITIONS } from '../../domain/types/collection';
import { useLocations } from '../../hooks/locations';
import { useUpdateScannerSettings } from '../../hooks/scanner';
import type { ScannerSettings } from '../../services/scanner/scannerSettings';
import { SetFilterSheet } from './SetFilterSheet';

export type SettingSheetName = 'setFilter' | 'condition' | 'location';

interface ControlsProps {
  settings: ScannerSettings;
  onOpenSheet(name: SettingSheetName): void;
}

/** The top row, which has room for two chips on a small phone: the set and the finish. */
export function PrimaryControls({ settings, onOpenSheet }: ControlsProps): ReactElement {
  const updateSettings = useUpdateScannerSettings();
  const { setCodeFilter, isFoil } = settings;
  const setLabel = setCodeFilter?.toUpperCase() ?? 'Any set';
  return (
    <>
      <CameraChip
        icon={setCodeFilter ? 'lock-outline' : 'lock-open-variant-outline'}
        label={setLabel}
        accessibilityLabel={`Set lock: ${setLabel}`}
        isSelected={setCodeFilter !== null}
        onPress={() => onOpenSheet('setFilter')}
      />
      <CameraChip
        icon="creation-outline"
        label={isFoil ? 'Foil on' : 'Foil off'}
        isSelected={isFoil}
        onPress={() => updateSettings({ isFoil: !isFoil })}
      />
    </>
  );
}

/** The second row, which scrolls: the condition, price check and the location. */
export function SecondaryControls({ settings, onOpenSheet }: ControlsProps): ReactElement {
  const updateSettings = useUpdateScannerSettings();
  const location = useLocations().data?.find(
    ({ id, isDeleted }) => id === settings.locationId && !isDeleted,
  );
  const locationName = location?.name ?? NO_LOCATION_LABEL;
  const { condition } = settings;
  const isPriceCheck = settings.mode === 'priceCheck';
  return (
    <>
      <CameraChip
        label={condition}
        accessibilityLabel={`Condition: ${CONDITION_LABELS[condition]}`}
        isSelected={condition !== 'NM'}
        onPress={() => onOpenSheet('condition')}
      />
      <CameraChip
        icon="tag-outline"
        label="Price check"
        accessibilityLabel={`Price check: ${isPriceCheck ? 'on' : 'off'}`}
        isSelected={isPriceCheck}
        onPress={() => updateSettings({ mode: isPriceCheck ? 'collection' : 'priceCheck' })}
      />
      {!isPriceCheck && (
        <CameraChip
          icon={location ? LOCATION_KIND_ICONS[location.kind] : NO_LOCATION_ICON}
          label={locationName}
          accessibilityLabel={`Scan into: ${locationName}`}
          isSelected={location !== undefined}
          hasMenu
          onPress={() => onOpenSheet('location')}
        />
      )}
    </>
  );
}

interface SettingSheetsProps {
  /** The name of the screen's open sheet. */
  sheetName: string | null;
  settings: ScannerSettings;
  onDismiss(): void;
}

export function SettingSheets({
  sheetName,
  settings,
  onDismiss,
}: SettingSheetsProps): ReactElement {
  const updateSettings = useUpdateScannerSettings();
  return (
    <>
      <SetFilterSheet
        isVisible={sheetName === 'setFilter'}
        selectedSetCode={settings.setCodeFilter}
        onSelect={setCodeFilter => updateSettings({ setCodeFilter })}
        onDismiss={onDismiss}
      />
      <OptionSheet
        isVisible={sheetName === 'condition'}
        title="Condition of scanned cards"
        options={buildOptions(CONDITIONS, CONDITION_LABELS)}
        selectedValue={settings.condition}
        onSelect={condition => updateSettings({ condition })}
        onDismiss={onDismiss}
      />
      <LocationPickerSheet
        isVisible={sheetName === 'location'}
        title="Scan into"
        selectedLocationId={settings.locationId}
        onSelect={locationId => updateSettings({ locationId })}
        onDismiss={onDismiss}
      />
    </>
  );
}
