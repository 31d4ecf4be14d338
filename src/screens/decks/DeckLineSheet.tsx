import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardImage } from '../../components/CardImage';
import { ListRow } from '../../components/ListRow';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { PrintingLine } from '../../components/PrintingRow';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { allowsCommander } from '../../domain/decks/deckForm';
import { formatCents, formatInteger, formatPrintingCode } from '../../domain/formatting';
import { MAX_DECK_CARD_QUANTITY, type DeckFormat, type DeckSection } from '../../domain/types/deck';
import { useEdit, type Edit } from '../../hooks/useDatabaseMutation';
import type { DeckDetailLine } from '../../services/decks/deckQueries';
import { addDeckCards, moveDeckCard, setDeckCardQuantity } from '../../services/decks/deckWrites';
import { SPACING } from '../../theme/tokens';
import { describeQuantities } from './deckLabels';

const SECTION_PHRASES: Record<DeckSection, string> = {
  commander: 'the commander section',
  main: 'the main deck',
  side: 'the sideboard',
};

interface DeckLineSheetProps {
  line: DeckDetailLine;
  format: DeckFormat;
  onDismiss(): void;
}

/** Edits the quantity, section and printing of one deck row. */
export function DeckLineSheet({ line, format, onDismiss }: DeckLineSheetProps): ReactElement {
  const navigation = useNavigation();
  const runEdit = useEdit();
  const [isPickingPrinting, setIsPickingPrinting] = useState(false);
  const { deckId, cardId, section, quantity, printing } = line;
  const otherSection = section === 'main' ? 'side' : 'main';

  function finishEdit(edit: Edit, message: string): void {
    onDismiss();
    void runEdit(edit, message);
  }

  function moveCopies(targetSection: DeckSection, copyCount: number): void {
    finishEdit(
      tx => moveDeckCard(tx, line, { cardId, section: targetSection, quantity: copyCount }),
      `Moved ${printing.name} to ${SECTION_PHRASES[targetSection]}`,
    );
  }

  if (isPickingPrinting) {
    return (
      <PrintingPickerSheet
        oracleId={printing.oracleId}
        selectedCardId={cardId}
        onDismiss={() => setIsPickingPrinting(false)}
        onSelect={option =>
          finishEdit(
            tx => moveDeckCard(tx, line, { cardId: option.cardId, section, quantity }),
            `Changed to ${formatPrintingCode(option)}`,
          )
        }
      />
    );
  }

  return (
    <Sheet isVisible isPadded={false} title={printing.name} onDismiss={onDismiss}>
      <View style={styles.summary}>
        <CardImage card={printing} width={104} />
        <View style={styles.facts}>
          <AppText variant="label">{printing.typeLine}</AppText>
          <PrintingLine
            printing={printing}
            text={`${formatPrintingCode(printing)} · ${formatCents(line.unitPriceCents)} each`}
          />
          <OwnershipFacts line={line} />
          <View style={styles.stepper}>
            <Stepper
              label="copies in deck"
              value={quantity}
              minimum={1}
              maximum={MAX_DECK_CARD_QUANTITY}
              onStep={delta =>
                runEdit(tx => addDeckCards(tx, deckId, [{ cardId, section, quantity: delta }]))
              }
            />
          </View>
        </View>
      </View>
      {section !== 'commander' && allowsCommander(format) && (
        <ListRow
          icon="crown-outline"
          title="Set as commander"
          onPress={() => moveCopies('commander', 1)}
        />
      )}
      <ListRow
        icon="swap-vertical"
        title={`Move ${quantity > 1 ? 'all ' : ''}to ${SECTION_PHRASES[otherSection]}`}
        onPress={() => moveCopies(otherSection, quantity)}
      />
      {quantity > 1 && (
        <ListRow
          icon="numeric-1-box-outline"
          title={`Move one to ${SECTION_PHRASES[otherSection]}`}
          onPress={() => moveCopies(otherSection, 1)}
        />
      )}
      <ListRow
        icon="swap-horizontal"
        title="Change printing"
        onPress={() => setIsPickingPrinting(true)}
      />
      <ListRow
        icon="card-text-outline"
        title="View card"
        onPress={() => {
          onDismiss();
          navigation.navigate('CardDetail', { cardId });
        }}
      />
      <ListRow
        icon="trash-can-outline"
        title="Remove from deck"
        isDestructive
        onPress={() =>
          finishEdit(tx => setDeckCardQuantity(tx, line, 0), `Removed ${printing.name}`)
        }
      />
    </Sheet>
  );
}

function OwnershipFacts({ line }: { line: DeckDetailLine }): ReactElement {
  const { ownedQuantity, locations, otherDecks } = line;
  const hasLocation = locations.some(location => location.name !== null);
  return (
    <>
      <AppText variant="meta" color={line.missingQuantity > 0 ? 'warning' : undefined}>
        You own {ownedQuantity === 0 ? 'none' : formatInteger(ownedQuantity)}
        {hasLocation && `: ${describeQuantities(locations)}`}
      </AppText>
      {otherDecks.length > 0 && (
        <AppText variant="meta">Other decks: {describeQuantities(otherDecks)}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  facts: { flex: 1, gap: SPACING.xs },
  stepper: { marginTop: 'auto', paddingTop: SPACING.xs },
});
