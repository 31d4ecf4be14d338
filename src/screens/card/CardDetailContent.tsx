import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { Entry } from '../../domain/types/collection';
import { useEntriesOfCard } from '../../hooks/card';
import type { CardDetail } from '../../services/card/cardDetail';
import { SPACING } from '../../theme/tokens';
import { CardActions } from './CardActions';
import { CardHeader } from './CardHeader';
import { CardHero } from './CardHero';
import { CardTitle } from './CardTitle';
import { EntryDetailsSheet } from './EntryDetailsSheet';
import { EntryList } from './EntryList';
import { EntryPanel } from './EntryPanel';
import { LegalityPanel } from './LegalityPanel';
import { OtherPrintings } from './OtherPrintings';
import { PricePanel } from './PricePanel';
import { RulesPanel } from './RulesPanel';
import { UnownedPanel } from './UnownedPanel';

/** The scroll offset at which the card has moved under the header. */
const COLLAPSE_OFFSET = 24;

interface CardDetailContentProps {
  detail: CardDetail;
  entryId: string | undefined;
  onSelect(cardId: string, entryId?: string): void;
}

export function CardDetailContent({
  detail,
  entryId,
  onSelect,
}: CardDetailContentProps): ReactElement {
  const { card, printing, allPrintings } = detail;
  const entriesQuery = useEntriesOfCard(card.oracleId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isFlipped, setIsFlipped] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  // Kept here, so that typed text outlives the panel of an entry that a sync deletes.
  const [editedEntry, setEditedEntry] = useState<Entry | null>(null);

  const entriesOfPrinting = entriesQuery.data?.filter(entry => entry.cardId === printing.cardId);
  const selectedEntry =
    entriesOfPrinting?.find(entry => entry.id === entryId) ?? entriesOfPrinting?.[0];

  function showPrinting(cardId: string, targetEntryId?: string): void {
    onSelect(cardId, targetEntryId);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen>
      <CardHeader
        title={card.name}
        isCollapsed={isScrolled}
        onFlip={printing.backImageUrl === null ? undefined : () => setIsFlipped(!isFlipped)}
      />
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <CardHero card={card} printing={printing} isFlipped={isFlipped} />
        <View style={styles.panels}>
          <CardTitle detail={detail} onShowPrintings={() => setIsPickerVisible(true)} />
          <PricePanel printing={printing} entryFinish={selectedEntry?.finish} />
          <QueryView
            query={entriesQuery}
            errorTitle="Couldn't load your copies"
            skeleton={<Skeleton width="100%" height={180} />}
          >
            {entries => (
              <>
                {selectedEntry ? (
                  <EntryPanel
                    entry={selectedEntry}
                    printing={printing}
                    onMoved={onSelect}
                    onEditDetails={() => setEditedEntry(selectedEntry)}
                  />
                ) : (
                  <UnownedPanel
                    key={printing.cardId}
                    printing={printing}
                    hasOtherPrintings={entries.length > 0}
                  />
                )}
                {entries.some(entry => entry !== selectedEntry) && (
                  <EntryList
                    entries={entries}
                    selectedEntryId={selectedEntry?.id}
                    onSelect={showPrinting}
                  />
                )}
              </>
            )}
          </QueryView>
          <RulesPanel card={card} artist={printing.artist} />
          {card.isPlayable && <LegalityPanel legalities={card.legalities} />}
        </View>
        <OtherPrintings
          printings={allPrintings.filter(other => other.cardId !== printing.cardId)}
          onSelect={showPrinting}
        />
      </ScrollView>
      <CardActions printing={printing} />
      <PrintingPickerSheet
        oracleId={isPickerVisible ? card.oracleId : null}
        title="Printings"
        selectedCardId={printing.cardId}
        onSelect={({ cardId }) => showPrinting(cardId)}
        onDismiss={() => setIsPickerVisible(false)}
      />
      {editedEntry && (
        <EntryDetailsSheet
          entry={editedEntry}
          isEntryDeleted={!entriesQuery.data?.some(entry => entry.id === editedEntry.id)}
          onDismiss={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panels: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
