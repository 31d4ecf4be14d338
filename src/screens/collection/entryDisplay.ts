import type { TouchableProps } from '../../components/Touchable';
import { formatCents, formatCount, formatPrintingCode } from '../../domain/formatting';
import {
  CONDITION_LABELS,
  FINISH_LABELS,
  LANGUAGE_LABELS,
  UNCERTAIN_PRINTING_LABEL,
} from '../../domain/labels';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { CollectionEntry } from '../../services/collection/entryQueries';

/** Displayed for an entry that arrived before its printing. */
export const PLACEHOLDER_PRINTING: PrintingSummary = {
  cardId: '',
  oracleId: '',
  name: 'Card not downloaded yet',
  manaCost: '',
  typeLine: '',
  colors: '',
  setCode: '',
  setName: '',
  setIconUrl: null,
  collectorNumber: '',
  rarity: 'common',
  finishes: [],
  thumbnailUrl: null,
  imageUrl: null,
  nonfoilCents: null,
  foilCents: null,
  etchedCents: null,
};

/** The props that a list row and a grid tile share. The callbacks must be stable. */
export interface EntryItemProps {
  entry: CollectionEntry;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(entry: CollectionEntry): void;
  onLongPress(entry: CollectionEntry): void;
}

/** Formats "DMU #107 · NM", with the language code for a card that is not in English. */
export function formatEntryMetadata({ printing, condition, language }: CollectionEntry): string {
  return [
    printing && formatPrintingCode(printing),
    condition,
    language !== 'en' && language.toUpperCase(),
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildAccessibilityLabel(entry: CollectionEntry): string {
  return [
    (entry.printing ?? PLACEHOLDER_PRINTING).name,
    entry.printing && formatPrintingCode(entry.printing),
    CONDITION_LABELS[entry.condition],
    entry.finish !== 'nonfoil' && FINISH_LABELS[entry.finish],
    entry.language !== 'en' && LANGUAGE_LABELS[entry.language],
    entry.locationName,
    !entry.isPrintingCertain && UNCERTAIN_PRINTING_LABEL,
    formatCount(entry.quantity, 'copy', 'copies'),
    entry.lineValueCents === null ? 'unpriced' : formatCents(entry.lineValueCents),
  ]
    .filter(Boolean)
    .join(', ');
}

export function buildTouchableProps({
  entry,
  isSelected,
  onPress,
  onLongPress,
}: EntryItemProps): Omit<TouchableProps, 'children'> {
  return {
    role: isSelected === undefined ? 'button' : 'checkbox',
    'aria-checked': isSelected,
    'aria-label': buildAccessibilityLabel(entry),
    onPress: () => onPress(entry),
    onLongPress: () => onLongPress(entry),
  };
}
