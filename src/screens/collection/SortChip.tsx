import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import type { CollectionSort, SortKey } from '../../domain/collectionFilter';

const KEY_LABELS: Record<SortKey, string> = {
  value: 'Value',
  name: 'Name',
  addedAt: 'Date added',
  setNumber: 'Set and number',
};

const SORTS: (CollectionSort & { directionLabel: string })[] = [
  { key: 'value', isDescending: true, directionLabel: 'highest first' },
  { key: 'value', isDescending: false, directionLabel: 'lowest first' },
  { key: 'name', isDescending: false, directionLabel: 'A to Z' },
  { key: 'name', isDescending: true, directionLabel: 'Z to A' },
  { key: 'addedAt', isDescending: true, directionLabel: 'newest first' },
  { key: 'addedAt', isDescending: false, directionLabel: 'oldest first' },
  { key: 'setNumber', isDescending: false, directionLabel: 'first to last' },
  { key: 'setNumber', isDescending: true, directionLabel: 'last to first' },
];

const OPTIONS = SORTS.map(({ key, directionLabel }, index) => ({
  value: index,
  label: `${KEY_LABELS[key]}, ${directionLabel}`,
}));

interface SortChipProps {
  sort: CollectionSort;
  onChange(sort: CollectionSort): void;
}

export function SortChip({ sort, onChange }: SortChipProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedIndex = SORTS.findIndex(
    ({ key, isDescending }) => key === sort.key && isDescending === sort.isDescending,
  );

  function selectSort(index: number): void {
    const { key, isDescending } = SORTS[index] ?? sort;
    onChange({ key, isDescending });
  }

  return (
    <>
      <Chip
        isSelected
        label={KEY_LABELS[sort.key]}
        accessibilityLabel={`Sort: ${OPTIONS[selectedIndex]?.label}`}
        icon={sort.isDescending ? 'sort-descending' : 'sort-ascending'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Sort by"
        options={OPTIONS}
        selectedValue={selectedIndex}
        onSelect={selectSort}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
