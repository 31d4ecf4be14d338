import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash-es/sortBy';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCents, formatPrintingCode } from '../domain/formatting';
import { normalizeName } from '../domain/normalizeName';
import { getDefaultPriceCents } from '../domain/pricing';
import { usePrintingsOfCard } from '../hooks/catalogue';
import type { PrintingOption } from '../services/catalogue/printingQueries';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { CardImage } from './CardImage';
import { EmptyState } from './EmptyState';
import { PrintingLine } from './PrintingRow';
import { QueryView } from './QueryView';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SkeletonRows } from './Skeleton';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 98;
const TILE_PADDING = 6;
const MIN_PRINTING_COUNT_FOR_SEARCH = 7;

interface PrintingPickerProps {
  oracleId: string;
  selectedCardId?: string;
  /** Printings to list first, in this order. The others follow, newest first. */
  rankedCardIds?: readonly string[];
  onSelect(printing: PrintingOption): void;
}

interface PrintingPickerSheetProps extends Omit<PrintingPickerProps, 'oracleId'> {
  /** Null hides the sheet. */
  oracleId: string | null;
  title?: string;
  onDismiss(): void;
}

/** A grid of a card's printings. Choosing one calls `onDismiss` first, then `onSelect`. */
export function PrintingPickerSheet({
  oracleId,
  title = 'Choose a printing',
  onDismiss,
  onSelect,
  ...pickerProps
}: PrintingPickerSheetProps): ReactElement {
  return (
    <Sheet isVisible={oracleId !== null} isTall title={title} onDismiss={onDismiss}>
      {oracleId !== null && (
        <PrintingPicker
          oracleId={oracleId}
          onSelect={printing => {
            onDismiss();
            onSelect(printing);
          }}
          {...pickerProps}
        />
      )}
    </Sheet>
  );
}

function filterPrintings(options: PrintingOption[], query: string): PrintingOption[] {
  const words = normalizeName(query).split(' ');
  return options.filter(option => {
    const text = normalizeName(`${option.setName} ${option.setCode} ${option.collectorNumber}`);
    return words.every(word => text.includes(word));
  });
}

function rankPrintings(
  options: PrintingOption[],
  rankedCardIds: readonly string[],
): PrintingOption[] {
  const ranks = new Map(rankedCardIds.map((cardId, index) => [cardId, index]));
  return sortBy(options, option => ranks.get(option.cardId) ?? ranks.size);
}

function PrintingPicker({
  oracleId,
  selectedCardId,
  rankedCardIds = [],
  onSelect,
}: PrintingPickerProps): ReactElement {
  const styles = useStyles();
  const printingsQuery = usePrintingsOfCard(oracleId);
  const [query, setQuery] = useState('');
  const [gridWidth, setGridWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)));

  return (
    <View style={styles.picker} onLayout={event => setGridWidth(event.nativeEvent.layout.width)}>
      <QueryView
        query={printingsQuery}
        errorTitle="Couldn't load the printings"
        skeleton={<SkeletonRows />}
      >
        {options => (
          <>
            {options.length >= MIN_PRINTING_COUNT_FOR_SEARCH && (
              <SearchField
                placeholder="Set or number"
                value={query}
                onChangeText={setQuery}
                style={styles.search}
              />
            )}
            {gridWidth > 0 && (
              <FlashList
                data={rankPrintings(filterPrintings(options, query), rankedCardIds)}
                numColumns={columnCount}
                keyExtractor={option => option.cardId}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                ListEmptyComponent={
                  <EmptyState
                    icon="magnify"
                    title="No printing matches"
                    message="Try the set's name or code."
                  />
                }
                renderItem={({ item }) => (
                  <Touchable
                    role="radio"
                    aria-checked={item.cardId === selectedCardId}
                    aria-label={`${item.setName}, ${formatPrintingCode(item)}, ${formatCents(getDefaultPriceCents(item))}`}
                    onPress={() => onSelect(item)}
                    style={[styles.tile, item.cardId === selectedCardId && styles.selectedTile]}
                  >
                    <CardImage card={item} width={gridWidth / columnCount - 2 * TILE_PADDING} />
                    <AppText variant="label" numberOfLines={2} style={styles.setName}>
                      {item.setName}
                    </AppText>
                    <PrintingLine printing={item} />
                    <AppText variant="label" isNumeric>
                      {formatCents(getDefaultPriceCents(item))}
                    </AppText>
                  </Touchable>
                )}
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  picker: { flex: 1, marginHorizontal: SPACING.lg - TILE_PADDING },
  search: { marginHorizontal: TILE_PADDING, marginBottom: SPACING.sm },
  tile: {
    flex: 1,
    gap: 1,
    padding: TILE_PADDING,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.medium,
  },
  selectedTile: { backgroundColor: colors.primaryContainer },
  setName: { marginTop: SPACING.xs },
}));
