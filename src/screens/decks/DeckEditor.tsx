import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListGroup } from '../../components/GroupedList';
import { useBottomPadding } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CARD_TYPE_PLURAL_LABELS } from '../../domain/cardTypes';
import { filterBySection, sumQuantities } from '../../domain/decks/deckLine';
import { groupByCardType } from '../../domain/decks/deckStatistics';
import { formatCount } from '../../domain/formatting';
import { DECK_SECTION_LABELS } from '../../domain/labels';
import type { DeckSection } from '../../domain/types/deck';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { DeckDetail, DeckDetailLine } from '../../services/decks/deckQueries';
import { SPACING } from '../../theme/tokens';
import { ADD_BUTTON_CLEARANCE, AddCardsButton } from './AddCardsButton';
import { CollectionPickerSheet } from './CollectionPickerSheet';
import { DeckBanner } from './DeckBanner';
import { DeckEditorHeader } from './DeckEditorHeader';
import { ADD_TO_SECTION_TITLES } from './deckLabels';
import { DeckLineRow } from './DeckLineRow';
import { DeckLineSheet } from './DeckLineSheet';
import { DeckOwnershipPanel } from './DeckOwnershipPanel';
import { DeckStats } from './DeckStats';
import { DeckWarnings } from './DeckWarnings';

/** Excludes the status bar. */
const ART_HEIGHTS = { regular: 84, narrow: 24 };

type EditorTab = 'main' | 'side' | 'stats';

type VisibleSheet =
  { type: 'source' | 'collection'; section: DeckSection } | { type: 'line'; lineId: string };

const EMPTY_TAB_TEXTS: Record<EditorTab, { title: string; message: string }> = {
  main: {
    title: 'No cards yet',
    message: 'Add cards from your collection, or find any card with search.',
  },
  side: {
    title: 'No sideboard yet',
    message: 'Add cards, or tap one in the main deck to move it here.',
  },
  stats: {
    title: 'No stats yet',
    message: 'Add cards to see the mana curve and draw a sample hand.',
  },
};

function buildGroups(
  lines: readonly DeckDetailLine[],
  tab: EditorTab,
): ListGroup<DeckDetailLine>[] {
  if (tab === 'stats') {
    return [];
  }
  const commanderLines = tab === 'main' ? filterBySection(lines, 'commander') : [];
  return [
    { key: 'commander', title: DECK_SECTION_LABELS.commander, items: commanderLines },
    ...groupByCardType(filterBySection(lines, tab)).map(group => ({
      key: group.type,
      title: `${CARD_TYPE_PLURAL_LABELS[group.type]} · ${sumQuantities(group.lines)}`,
      items: group.lines,
    })),
  ];
}

export function DeckEditor({ detail }: { detail: DeckDetail }): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const artHeight = ART_HEIGHTS[useIsNarrowLayout() ? 'narrow' : 'regular'];
  const [tab, setTab] = useState<EditorTab>('main');
  const [isScrolled, setIsScrolled] = useState(false);
  const [sheet, setSheet] = useState<VisibleSheet | null>(null);
  const hideSheet = (): void => setSheet(null);
  const showLineSheet = useCallback((lineId: string) => setSheet({ type: 'line', lineId }), []);

  const { deck, lines, overview, warnings, unresolvedCount } = detail;
  const { sectionCounts } = overview;
  const selectedLine = sheet?.type === 'line' && lines.find(line => line.id === sheet.lineId);
  const hasStats = sectionCounts.main + sectionCounts.commander > 0;

  function openSearch(section: DeckSection): void {
    hideSheet();
    navigation.navigate('Search', { target: { deckId: deck.id, section } });
  }

  const listHeader = (
    <>
      <DeckBanner deck={deck} overview={overview} artHeight={top + artHeight} isScreenTitle />
      <View style={styles.summary}>
        {unresolvedCount > 0 && (
          <Banner
            icon="cloud-download-outline"
            message={`${formatCount(unresolvedCount, 'card')} will appear once the card catalogue has downloaded.`}
          />
        )}
        <DeckWarnings warnings={warnings} />
        {deck.format === 'commander' && sectionCounts.commander === 0 && (
          <Button
            label="Choose a commander"
            icon="crown-outline"
            variant="tonal"
            onPress={() => setSheet({ type: 'source', section: 'commander' })}
          />
        )}
        {lines.length > 0 && <DeckOwnershipPanel detail={detail} />}
        <SegmentedControl<EditorTab>
          label="Deck view"
          value={tab}
          onChange={setTab}
          segments={[
            { value: 'main', label: `Main ${sectionCounts.commander + sectionCounts.main}` },
            { value: 'side', label: `Sideboard ${sectionCounts.side}` },
            { value: 'stats', label: 'Stats' },
          ]}
        />
      </View>
    </>
  );

  return (
    <>
      <DeckEditorHeader deck={deck} isOpaque={isScrolled} />
      <GroupedList
        groups={buildGroups(lines, tab)}
        getItemKey={line => line.id}
        renderRow={line => (
          <DeckLineRow
            line={line}
            violation={warnings.find(warning => warning.cardNames.includes(line.card.name))?.title}
            onPress={showLineSheet}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          tab === 'stats' && hasStats ? (
            <DeckStats detail={detail} />
          ) : (
            <EmptyState icon="cards-outline" {...EMPTY_TAB_TEXTS[tab]} />
          )
        }
        contentContainerStyle={{
          paddingBottom: bottomPadding + (tab === 'stats' ? 0 : ADD_BUTTON_CLEARANCE),
        }}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > artHeight)}
      />
      {tab !== 'stats' && (
        <AddCardsButton onPress={() => setSheet({ type: 'source', section: tab })} />
      )}
      {sheet?.type === 'source' && (
        <ActionSheet
          isVisible
          title={ADD_TO_SECTION_TITLES[sheet.section]}
          onDismiss={hideSheet}
          actions={[
            {
              icon: 'cards-outline',
              title: 'From your collection',
              onPress: () => setSheet({ type: 'collection', section: sheet.section }),
            },
            {
              icon: 'magnify',
              title: 'Search all cards',
              onPress: () => openSearch(sheet.section),
            },
          ]}
        />
      )}
      {sheet?.type === 'collection' && (
        <CollectionPickerSheet
          detail={detail}
          section={sheet.section}
          onSearchCatalogue={() => openSearch(sheet.section)}
          onDismiss={hideSheet}
        />
      )}
      {selectedLine && (
        <DeckLineSheet line={selectedLine} format={deck.format} onDismiss={hideSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
