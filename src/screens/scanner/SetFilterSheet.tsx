import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import type { ListRowProps } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import { filterSets } from '../../domain/sets/setProgress';
import { useSetProgressList } from '../../hooks/sets';
import { SPACING } from '../../theme/tokens';

interface SetListProps {
  selectedSetCode: string | null;
  onSelect(setCode: string | null): void;
}

interface SetFilterSheetProps extends SetListProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function SetFilterSheet({
  isVisible,
  selectedSetCode,
  onSelect,
  onDismiss,
}: SetFilterSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} isTall title="Lock to a set" onDismiss={onDismiss}>
      <SetList
        selectedSetCode={selectedSetCode}
        onSelect={setCode => {
          onDismiss();
          onSelect(setCode);
        }}
      />
    </Sheet>
  );
}

function SetList({ selectedSetCode, onSelect }: SetListProps): ReactElement {
  const setsQuery = useSetProgressList();
  const [query, setQuery] = useState('');

  function renderOption(setCode: string | null, rowProps: ListRowProps): ReactElement {
    return (
      <OptionRow
        isSelected={setCode === selectedSetCode}
        onPress={() => onSelect(setCode)}
        {...rowProps}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder="Set name or code"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <QueryView query={setsQuery} errorTitle="Couldn't load the sets" skeleton={<SkeletonRows />}>
        {sets => (
          <FlashList
            data={filterSets(sets, 'all', query)}
            keyExtractor={set => set.setCode}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={renderOption(null, {
              title: 'Any set',
              subtitle: "A lock helps with older cards that don't show their set.",
              icon: 'lock-open-variant-outline',
            })}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No set matches"
                message="Try the set's name or code."
              />
            }
            renderItem={({ item }) =>
              renderOption(item.setCode, {
                title: item.name,
                subtitle: `${item.setCode.toUpperCase()} · ${item.releasedAt.slice(0, 4)}`,
                leading: (
                  <View style={styles.symbol}>
                    <SetSymbol setCode={item.setCode} iconUrl={item.iconUrl} size={20} />
                  </View>
                ),
              })
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { width: 22, alignItems: 'center' },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
