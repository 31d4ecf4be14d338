import { StyleSheet, View } from 'react-native';
import {
  LOCATION_KIND_ICONS,
  NO_LOCATION_ICON,
  NO_LOCATION_LABEL,
} from '../../components/locationKinds';
import { buildOptions, type Option } from '../../components/OptionSheet';
import { ManaCost } from '../../components/symbols/ManaCost';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import { CARD_TYPE_PLURAL_LABELS, CARD_TYPES } from '../../domain/cardTypes';
import type { ColorCategory } from '../../domain/collectionFilter';
import { COLOR_LABELS, FINISH_LABELS, RARITY_LABELS } from '../../domain/labels';
import { COLORS, FINISHES, RARITIES } from '../../domain/types/catalogue';
import { useOwnedSets } from '../../hooks/collection';
import { useLocations } from '../../hooks/locations';

export type FilterValue = string | null;

/** A list-valued field of `CollectionFilter` with the values that the user can choose. */
export interface FilterDefinition {
  field: 'setCodes' | 'colors' | 'finishes' | 'rarities' | 'cardTypes' | 'locationIds';
  label: string;
  options: Option<FilterValue>[];
}

const SYMBOL_SIZE = 22;

const COLOR_OPTIONS: Option<ColorCategory>[] = [
  ...COLORS.map(color => ({
    value: color,
    label: COLOR_LABELS[color],
    leading: <ManaCost manaCost={`{${color}}`} size={SYMBOL_SIZE} />,
  })),
  {
    value: 'colorless',
    label: COLOR_LABELS.colorless,
    leading: <ManaCost manaCost="{C}" size={SYMBOL_SIZE} />,
  },
  { value: 'multicolor', label: COLOR_LABELS.multicolor, icon: 'circle-multiple-outline' },
];

const TYPE_OPTIONS = buildOptions(
  CARD_TYPES.filter(type => type !== 'other'),
  CARD_TYPE_PLURAL_LABELS,
);

export function useFilterDefinitions(): FilterDefinition[] {
  const ownedSets = useOwnedSets().data ?? [];
  const locations = useLocations().data ?? [];
  const setOptions = ownedSets.map(({ setCode, name, iconUrl }) => ({
    value: setCode,
    label: name,
    subtitle: setCode.toUpperCase(),
    leading: (
      <View style={styles.setSymbol}>
        <SetSymbol setCode={setCode} iconUrl={iconUrl} size={SYMBOL_SIZE} />
      </View>
    ),
  }));
  const locationOptions = [
    ...locations.map(({ id, name, kind }) => ({
      value: id,
      label: name,
      icon: LOCATION_KIND_ICONS[kind],
    })),
    { value: null, label: NO_LOCATION_LABEL, icon: NO_LOCATION_ICON },
  ];
  return [
    { field: 'setCodes', label: 'Set', options: setOptions },
    { field: 'colors', label: 'Colour', options: COLOR_OPTIONS },
    { field: 'finishes', label: 'Finish', options: buildOptions(FINISHES, FINISH_LABELS) },
    { field: 'rarities', label: 'Rarity', options: buildOptions(RARITIES, RARITY_LABELS) },
    { field: 'cardTypes', label: 'Type', options: TYPE_OPTIONS },
    { field: 'locationIds', label: 'Location', options: locationOptions },
  ];
}

// The glyphs differ in width.
const styles = StyleSheet.create({ setSymbol: { width: 28, alignItems: 'center' } });
