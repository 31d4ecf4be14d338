import { useState, type ReactElement } from 'react';
import { AddToDeckSheet } from '../../components/AddToDeckSheet';
import { CardSearchList } from '../../components/cardSearch/CardSearchList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { useEdit } from '../../hooks/useDatabaseMutation';
import type { StackScreenProps } from '../../navigation/routes';
import { buildDefaultEntryKey } from '../../services/card/entryEdits';
import { addCopies } from '../../services/collection/entryWrites';
import { addDeckCards } from '../../services/decks/deckWrites';
import { addWantedItem } from '../../services/wanted/wantedWrites';

type Destination = 'collection' | 'wanted' | 'deck';

const DESTINATION_SEGMENTS: Segment<Destination>[] = [
  { value: 'collection', label: 'Add to collection' },
  { value: 'wanted', label: 'To wanted', accessibilityLabel: 'Add to wanted list' },
  { value: 'deck', label: 'To a deck', accessibilityLabel: 'Add to a deck' },
];

export function SearchScreen({ route, navigation }: StackScreenProps<'Search'>): ReactElement {
  const { query, target } = route.params ?? {};
  const deckTarget = typeof target === 'object' ? target : null;
  const runEdit = useEdit();
  const [destination, setDestination] = useState<Destination>(
    target === 'wanted' ? 'wanted' : 'collection',
  );
  const [cardIdForDeck, setCardIdForDeck] = useState<string | null>(null);

  function addPrinting(printing: PrintingSummary): void {
    const { cardId, name } = printing;
    if (deckTarget) {
      const { deckId, section } = deckTarget;
      void runEdit(
        tx => addDeckCards(tx, deckId, [{ cardId, section, quantity: 1 }]),
        `Added ${name} to the deck`,
      );
    } else if (destination === 'collection') {
      void runEdit(
        tx => addCopies(tx, [{ key: buildDefaultEntryKey(printing), quantity: 1 }]),
        `Added ${name} to your collection`,
      );
    } else if (destination === 'wanted') {
      void runEdit(
        tx => addWantedItem(tx, { cardId, isPrintingRequired: false }),
        `${name} is on your wanted list`,
      );
    } else {
      setCardIdForDeck(cardId);
    }
  }

  return (
    <Screen>
      <StackHeader title={deckTarget ? 'Add to deck' : 'Search'} />
      <CardSearchList
        initialQuery={query}
        onSelect={({ cardId }) => navigation.navigate('CardDetail', { cardId })}
        onAdd={addPrinting}
      >
        {!deckTarget && (
          <SegmentedControl
            label="Where the add button puts a card"
            segments={DESTINATION_SEGMENTS}
            value={destination}
            onChange={setDestination}
          />
        )}
      </CardSearchList>
      <AddToDeckSheet
        cards={cardIdForDeck === null ? null : [{ cardId: cardIdForDeck, quantity: 1 }]}
        onDismiss={() => setCardIdForDeck(null)}
      />
    </Screen>
  );
}
