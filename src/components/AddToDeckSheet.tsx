import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { allowsCommander, type DeckForm } from '../domain/decks/deckForm';
import { sumQuantities } from '../domain/decks/deckLine';
import { formatCount } from '../domain/formatting';
import { DECK_FORMAT_LABELS, DECK_SECTION_LABELS } from '../domain/labels';
import { MAX_DECK_CARD_QUANTITY, type DeckSection } from '../domain/types/deck';
import { useDeckList } from '../hooks/decks';
import { useEdit, type Edit } from '../hooks/useDatabaseMutation';
import { addDeckCards, createDeck } from '../services/decks/deckWrites';
import { SPACING } from '../theme/tokens';
import { CopiesRow } from './CopiesRow';
import { DeckFormFields } from './DeckFormFields';
import { ListRow } from './ListRow';
import { buildOptions } from './OptionSheet';
import { QueryView } from './QueryView';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { SkeletonRows } from './Skeleton';
import { ColorSymbols } from './symbols/ManaCost';

type CardCopies = readonly { cardId: string; quantity: number }[];

interface AddToDeckSheetProps {
  /** Null hides the sheet. With one card, the user can change its quantity. */
  cards: CardCopies | null;
  onDismiss(): void;
}

export function AddToDeckSheet({ cards, onDismiss }: AddToDeckSheetProps): ReactElement | null {
  return cards && <DeckPickerSheet cards={cards} onDismiss={onDismiss} />;
}

function DeckPickerSheet({
  cards,
  onDismiss,
}: AddToDeckSheetProps & { cards: CardCopies }): ReactElement {
  const decksQuery = useDeckList();
  const runEdit = useEdit();
  const isSingleCard = cards.length === 1;
  const [section, setSection] = useState<DeckSection>('main');
  const [copyCount, setCopyCount] = useState(sumQuantities(cards));
  const [isCreatingDeck, setIsCreatingDeck] = useState(false);
  const [isNameDirty, setIsNameDirty] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const additions = cards.map(({ cardId, quantity }) => ({
    cardId,
    section,
    quantity: isSingleCard ? copyCount : quantity,
  }));
  const sections: DeckSection[] = isSingleCard ? ['main', 'side', 'commander'] : ['main', 'side'];

  async function saveAdditions(deckName: string, edit: Edit): Promise<void> {
    setIsSaving(true);
    if (await runEdit(edit, `Added ${formatCount(copyCount, 'card')} to ${deckName}`)) {
      onDismiss();
    }
    setIsSaving(false);
  }

  function addToNewDeck(form: DeckForm): void {
    void saveAdditions(form.name, async tx => (await createDeck(tx, form, additions)).undoDrafts);
  }

  return (
    <Sheet
      isVisible
      isPadded={false}
      title="Add to deck"
      hasUnsavedInput={isNameDirty}
      onDismiss={onDismiss}
    >
      <View style={styles.block}>
        {isSingleCard && (
          <CopiesRow
            value={copyCount}
            maximum={MAX_DECK_CARD_QUANTITY}
            onStep={delta => setCopyCount(count => count + delta)}
          />
        )}
        <SegmentedControl<DeckSection>
          label="Section"
          segments={buildOptions(sections, DECK_SECTION_LABELS)}
          value={section}
          onChange={setSection}
        />
      </View>

      <QueryView
        query={decksQuery}
        errorTitle="Couldn't load your decks"
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {decks =>
          isCreatingDeck || decks.length === 0 ? (
            <View style={styles.block}>
              <DeckFormFields
                submitLabel="Create deck and add"
                isSaving={isSaving}
                onSubmit={addToNewDeck}
                onNameDirtyChange={setIsNameDirty}
              />
            </View>
          ) : (
            <>
              <ListRow icon="plus" title="New deck" onPress={() => setIsCreatingDeck(true)} />
              {decks
                .filter(deck => section !== 'commander' || allowsCommander(deck.format))
                .map(({ id, name, format, overview }) => (
                  <ListRow
                    key={id}
                    icon="layers-triple-outline"
                    title={name}
                    subtitle={`${DECK_FORMAT_LABELS[format]} · ${formatCount(overview.cardCount, 'card')}`}
                    trailing={
                      overview.cardCount > 0 && <ColorSymbols colors={overview.colors.join('')} />
                    }
                    disabled={isSaving}
                    onPress={() => saveAdditions(name, tx => addDeckCards(tx, id, additions))}
                  />
                ))}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
