import partition from 'lodash-es/partition';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdSlot } from '../../components/AdSlot';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListGroup } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SkeletonRows } from '../../components/Skeleton';
import { StatusBanners } from '../../components/StatusBanners';
import { formatInteger } from '../../domain/formatting';
import {
  filterSets,
  SET_CATEGORIES,
  type SetCategory,
  type SetProgress,
} from '../../domain/sets/setProgress';
import { useSetProgressList } from '../../hooks/sets';
import type { SetsScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { CatalogueBanner } from '../../components/CatalogueBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { SetRow } from './SetRow';

const CATEGORY_LABELS: Record<SetCategory, string> = {
  all: 'All',
  started: 'Started',
  expansions: 'Main sets',
  commander: 'Commander',
};

function buildGroups(sets: readonly SetProgress[]): ListGroup<SetProgress>[] {
  const [startedSets, otherSets] = partition(sets, set => set.ownedCount > 0);
  return [
    { key: 'started', title: `Started · ${formatInteger(startedSets.length)}`, items: startedSets },
    {
      key: 'notStarted',
      title: `Not started · ${formatInteger(otherSets.length)}`,
      items: otherSets,
    },
  ];
}

export function SetsScreen({ navigation }: SetsScreenProps<'SetList'>): ReactElement {
  const setsQuery = useSetProgressList();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<SetCategory>('all');

  function clearFilters(): void {
    setQuery('');
    setCategory('all');
  }

  function renderEmptyState(hasSets: boolean): ReactElement {
    if (!hasSets) {
      return (
        <EmptyState
          icon="cloud-download-outline"
          title="Sets are on their way"
          message="They appear here once the card catalogue has downloaded."
        />
      );
    }
    if (category === 'started' && query === '') {
      return (
        <EmptyState
          title="No sets started"
          message="Scan or add a card, and its set appears here with your progress."
        >
          <Button
            label="Scan a card"
            icon="line-scan"
            onPress={() => navigation.navigate('Scanner')}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon="magnify" title="No sets match" message="Try the set's name or its code.">
        <Button label="Show all sets" variant="tonal" onPress={clearFilters} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title="Sets" />
      <StatusBanners />
      <CatalogueBanner />
      <SearchField
        placeholder="Search sets"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ChipRow>
        {SET_CATEGORIES.map(value => (
          <Chip
            key={value}
            label={CATEGORY_LABELS[value]}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipRow>
      <View style={styles.body}>
        <QueryView
          query={setsQuery}
          errorTitle="Couldn't load the sets"
          skeleton={
            <View style={styles.skeleton}>
              <SkeletonRows />
            </View>
          }
        >
          {sets => (
            <GroupedList
              // A new filter starts at the top of the list.
              key={`${category} ${query}`}
              groups={buildGroups(filterSets(sets, category, query))}
              refreshControl={<SyncRefreshControl />}
              getItemKey={set => set.setCode}
              renderRow={set => (
                <SetRow
                  set={set}
                  onPress={() => navigation.navigate('SetDetail', { setCode: set.setCode })}
                />
              )}
              ListEmptyComponent={renderEmptyState(sets.length > 0)}
              contentContainerStyle={styles.list}
            />
          )}
        </QueryView>
      </View>
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  body: { flex: 1, overflow: 'hidden' },
  skeleton: { padding: SPACING.lg },
  list: { paddingBottom: SPACING.lg },
});
