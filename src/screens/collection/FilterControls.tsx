import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { EMPTY_FILTER, isFilterActive, type CollectionFilter } from '../../domain/collectionFilter';
import { formatCents } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import type { CollectionView } from '../../services/collection/collectionView';
import { SPACING } from '../../theme/tokens';
import { FilterOptionsSheet } from './FilterOptionsSheet';
import { FilterSummary } from './FilterSummary';
import { PriceFilterSheet, type PriceRange } from './PriceFilterSheet';
import { SortChip } from './SortChip';
import {
  useFilterDefinitions,
  type FilterDefinition,
  type FilterValue,
} from './useFilterDefinitions';

interface FilterControlsProps {
  filter: CollectionFilter;
  view: CollectionView;
  /** Shown beside the search field. */
  tools: ReactNode;
  onChangeFilter(filter: CollectionFilter): void;
  onChangeView(view: CollectionView): void;
}

function formatPriceRange({ minPriceCents, maxPriceCents }: PriceRange): string | null {
  if (maxPriceCents === null) {
    return minPriceCents === null ? null : `${formatCents(minPriceCents)} or more`;
  }
  return minPriceCents === null
    ? `Up to ${formatCents(maxPriceCents)}`
    : `${formatCents(minPriceCents)} to ${formatCents(maxPriceCents)}`;
}

function describeFilter(filter: CollectionFilter, definitions: FilterDefinition[]): string {
  const listDescriptions = definitions.map(({ field, options }) => {
    const values: FilterValue[] = filter[field];
    return options
      .filter(option => values.includes(option.value))
      .map(option => option.label)
      .join(' or ');
  });
  return [
    ...listDescriptions,
    formatPriceRange(filter),
    filter.isPrintingUncertain && UNCERTAIN_PRINTING_LABEL,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The search field, the sort and filter chips with their sheets, and the layout switch. */
export function FilterControls({
  filter,
  view,
  tools,
  onChangeFilter,
  onChangeView,
}: FilterControlsProps): ReactElement {
  const definitions = useFilterDefinitions();
  const [openSheet, setOpenSheet] = useState<FilterDefinition['field'] | 'price' | null>(null);
  const openDefinition = definitions.find(definition => definition.field === openSheet);
  const isGrid = view.layout === 'grid';

  const closeSheet = (): void => setOpenSheet(null);
  const updateFilter = (changes: Partial<CollectionFilter>): void =>
    onChangeFilter({ ...filter, ...changes });

  return (
    <View>
      <View style={styles.searchLine}>
        <SearchField
          placeholder="Search your cards"
          value={filter.searchText}
          onChangeText={searchText => updateFilter({ searchText })}
          style={styles.fill}
        />
        {tools}
      </View>
      <View style={styles.chipLine}>
        <View style={styles.fill}>
          <ChipRow>
            <SortChip sort={view.sort} onChange={sort => onChangeView({ ...view, sort })} />
            {definitions.map(({ field, label }) => (
              <Chip
                key={field}
                label={label}
                hasMenu
                isSelected={filter[field].length > 0}
                onPress={() => setOpenSheet(field)}
              />
            ))}
            <Chip
              label="Price"
              hasMenu
              isSelected={formatPriceRange(filter) !== null}
              onPress={() => setOpenSheet('price')}
            />
            <Chip
              label={UNCERTAIN_PRINTING_LABEL}
              isSelected={filter.isPrintingUncertain}
              onPress={() => updateFilter({ isPrintingUncertain: !filter.isPrintingUncertain })}
            />
          </ChipRow>
        </View>
        <IconButton
          icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
          label={isGrid ? 'Show as list' : 'Show as grid'}
          color="onSurfaceVariant"
          onPress={() => onChangeView({ ...view, layout: isGrid ? 'list' : 'grid' })}
        />
      </View>
      {isFilterActive(filter) && (
        <FilterSummary
          filter={filter}
          description={describeFilter(filter, definitions)}
          onClear={() => onChangeFilter(EMPTY_FILTER)}
        />
      )}
      {openDefinition && (
        <FilterOptionsSheet
          definition={openDefinition}
          values={filter[openDefinition.field]}
          onChange={values => updateFilter({ [openDefinition.field]: values })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'price' && (
        <PriceFilterSheet
          range={filter}
          onApply={range => {
            closeSheet();
            updateFilter(range);
          }}
          onDismiss={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The chips scroll to the screen's edge, and the layout switch aligns with the header's icons.
  chipLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.lg,
    marginRight: -10,
    paddingTop: SPACING.xs,
  },
  fill: { flex: 1 },
});
