import { FlashList } from '@shopify/flash-list';
import xor from 'lodash-es/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { normalizeName } from '../../domain/normalizeName';
import { SPACING } from '../../theme/tokens';
import { CheckMark } from './CheckMark';
import type { FilterDefinition, FilterValue } from './useFilterDefinitions';

/** A longer list is virtualized and has a search field. */
const MAX_SHORT_LIST_LENGTH = 10;

interface FilterOptionsSheetProps {
  definition: FilterDefinition;
  values: readonly FilterValue[];
  onChange(values: FilterValue[]): void;
  onDismiss(): void;
}

/** A multiple choice. Each tap applies at once. */
export function FilterOptionsSheet({
  definition: { label, options },
  values,
  onChange,
  onDismiss,
}: FilterOptionsSheetProps): ReactElement {
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function renderOption({ value, label: title, ...rowProps }: Option<FilterValue>): ReactElement {
    const isChecked = values.includes(value);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={title}
        trailing={<CheckMark isChecked={isChecked} />}
        onPress={() => onChange(xor(values, [value]))}
        {...rowProps}
      />
    );
  }

  return (
    <Sheet isVisible title={label} isTall={isLongList} isPadded={false} onDismiss={onDismiss}>
      {isLongList ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        options.map(option => <View key={option.value}>{renderOption(option)}</View>)
      )}
      <View style={styles.footer}>
        <Button
          label="Clear"
          variant="tonal"
          isDisabled={values.length === 0}
          onPress={() => onChange([])}
          style={styles.button}
        />
        <Button label="Done" onPress={onDismiss} style={styles.button} />
      </View>
    </Sheet>
  );
}

interface SearchableOptionsProps {
  options: Option<FilterValue>[];
  renderOption(option: Option<FilterValue>): ReactElement;
}

function SearchableOptions({ options, renderOption }: SearchableOptionsProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = normalizeName(searchText);
  const matches = options.filter(({ label, subtitle = '' }) =>
    normalizeName(`${label} ${subtitle}`).includes(query),
  );
  return (
    <>
      <SearchField
        placeholder="Search this list"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Check the spelling or try fewer letters."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  button: { flex: 1 },
});
