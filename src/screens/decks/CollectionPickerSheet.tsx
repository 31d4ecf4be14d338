import { FlashList } from '@shopify/flash-list';
import xor from 'lodash-es/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { Stepper } from '../../components/Stepper';
import type { ColorCategory } from '../../domain/collectionFilter';
import { filterBySection } from '../../domain/decks/deckLine';
import { formatCount, formatInteger, formatPrintingCode } from '../../domain/formatting';
import { COLOR_LABELS } from '../../domain/labels';
import { COLORS } from '../../domain/types/catalogue';
import { MAX_DECK_CARD_QUANTITY, type DeckSection } from '../../domain/types/deck';
import { useOwnedPrintings } from '../../hooks/decks';
import { useEdit } from '../../hooks/useDatabaseMutation';
import type { DeckDetail } from '../../services/decks/deckQueries';
import { addDeckCards } from '../../services/decks/deckWrites';
import type { OwnedPrinting } from '../../services/decks/ownedPrintings';
import { SPACING } from '../../theme/tokens';
import { ADD_TO_SECTION_TITLES } from './deckLabels';

interface CollectionPickerProps {
  detail: DeckDetail;
  section: DeckSection;
  onSearchCatalogue(): void;
}

/** Lists the owned printings, each with a stepper for its copies in one section of the deck. */
export function CollectionPickerSheet({
  detail,
  section,
  onSearchCatalogue,
  onDismiss,
}: CollectionPickerProps & { onDismiss(): void }): ReactElement {
  return (
    <Sheet
      isVisible
      isTall
      title={ADD_TO_SECTION_TITLES[section]}
      description={`${formatCount(detail.overview.sectionCounts[section], 'card')} so far`}
      onDismiss={onDismiss}
    >
      <CollectionPicker detail={detail} section={section} onSearchCatalogue={onSearchCatalogue} />
    </Sheet>
  );
}

function CollectionPicker({
  detail,
  section,
  onSearchCatalogue,
}: CollectionPickerProps): ReactElement {
  const runEdit = useEdit();
  const [searchText, setSearchText] = useState('');
  const [colors, setColors] = useState<ColorCategory[]>([]);
  const hasColorIdentity = section !== 'commander' && detail.overview.sectionCounts.commander > 0;
  const [isLimitedToIdentity, setIsLimitedToIdentity] = useState(hasColorIdentity);
  const [isLegendary, setIsLegendary] = useState(section === 'commander');
  const allowedColors = isLimitedToIdentity ? detail.overview.colors : null;
  const printingsQuery = useOwnedPrintings({ searchText, colors, allowedColors, isLegendary });
  const deckQuantities = new Map(
    filterBySection(detail.lines, section).map(line => [line.cardId, line.quantity]),
  );
  const isFiltered = searchText !== '' || colors.length > 0 || isLimitedToIdentity || isLegendary;

  return (
    <>
      <SearchField
        placeholder="Search your cards"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <ChipRow>
        {hasColorIdentity && (
          <Chip
            label="Commander's colours"
            isSelected={isLimitedToIdentity}
            onPress={() => setIsLimitedToIdentity(!isLimitedToIdentity)}
          />
        )}
        {section === 'commander' && (
          <Chip
            label="Legendary"
            isSelected={isLegendary}
            onPress={() => setIsLegendary(!isLegendary)}
          />
        )}
        {[...COLORS, 'colorless' as const].map(color => (
          <Chip
            key={color}
            label={COLOR_LABELS[color]}
            isSelected={colors.includes(color)}
            onPress={() => setColors(xor(colors, [color]))}
          />
        ))}
      </ChipRow>
      <QueryView
        query={printingsQuery}
        errorTitle="Couldn't load your cards"
        skeleton={<SkeletonRows />}
      >
        {printings => (
          <FlashList
            data={printings}
            keyExtractor={printing => printing.cardId}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => printingsQuery.fetchNextPage({ cancelRefetch: false })}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title={isFiltered ? 'None of your cards match' : 'Your collection is empty'}
                message="A deck can also have cards that you don't own."
              >
                <Button label="Search all cards" variant="tonal" onPress={onSearchCatalogue} />
              </EmptyState>
            }
            renderItem={({ item }) => (
              <PickerRow
                printing={item}
                deckQuantity={deckQuantities.get(item.cardId) ?? 0}
                onStep={quantity =>
                  runEdit(tx =>
                    addDeckCards(tx, detail.deck.id, [{ cardId: item.cardId, section, quantity }]),
                  )
                }
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}

interface PickerRowProps {
  printing: OwnedPrinting;
  deckQuantity: number;
  onStep(delta: 1 | -1): void;
}

function PickerRow({ printing, deckQuantity, onStep }: PickerRowProps): ReactElement {
  const control =
    deckQuantity === 0 ? (
      <IconButton
        icon="plus"
        label={`Add ${printing.name}`}
        color="primary"
        backgroundColor="primaryContainer"
        onPress={() => onStep(1)}
      />
    ) : (
      <Stepper
        label={`copies of ${printing.name}`}
        value={deckQuantity}
        maximum={MAX_DECK_CARD_QUANTITY}
        onStep={onStep}
      />
    );
  return (
    <PrintingRow printing={printing} trailing={control} style={styles.row}>
      <PrintingLine
        printing={printing}
        text={`${formatPrintingCode(printing)} · Own ${formatInteger(printing.ownedQuantity)}`}
      />
    </PrintingRow>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  row: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
