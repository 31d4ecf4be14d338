import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LocationPickerSheet } from '../../components/LocationPickerSheet';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { Touchable } from '../../components/Touchable';
import { formatCents, formatPrintingCode } from '../../domain/formatting';
import { LANGUAGE_LABELS } from '../../domain/labels';
import { formatPriceInput } from '../../domain/priceInput';
import { resolveFinish } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { LANGUAGES, type Entry, type EntryKey } from '../../domain/types/collection';
import { DEFAULT_PURCHASE_CURRENCY } from '../../services/card/entryEdits';
import type { CollectionEntry } from '../../services/collection/entryQueries';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

const LANGUAGE_OPTIONS = buildOptions(LANGUAGES, LANGUAGE_LABELS);

interface EntryAttributeRowsProps {
  entry: CollectionEntry;
  printing: PrintingSummary;
  onChangeKey(change: Partial<EntryKey>): void;
  onConfirmPrinting(): void;
  onEditDetails(): void;
  onDelete(): void;
}

function formatPurchasePrice({ purchasePriceCents, purchaseCurrency }: Entry): string {
  if (purchasePriceCents === null) {
    return 'Add';
  }
  return (purchaseCurrency ?? DEFAULT_PURCHASE_CURRENCY) === DEFAULT_PURCHASE_CURRENCY
    ? formatCents(purchasePriceCents)
    : `${formatPriceInput(purchasePriceCents)} ${purchaseCurrency}`;
}

export function EntryAttributeRows({
  entry,
  printing,
  onChangeKey,
  onConfirmPrinting,
  onEditDetails,
  onDelete,
}: EntryAttributeRowsProps): ReactElement {
  const styles = useStyles();
  const [visibleSheet, setVisibleSheet] = useState<'printing' | 'location' | 'language' | null>(
    null,
  );
  const closeSheet = (): void => setVisibleSheet(null);

  function selectPrinting({ cardId, finishes }: PrintingSummary): void {
    if (cardId === entry.cardId) {
      onConfirmPrinting();
    } else {
      onChangeKey({
        cardId,
        finish: resolveFinish(finishes, entry.finish),
      });
    }
  }

  return (
    <>
      <AttributeRow
        icon="swap-horizontal"
        label="Printing"
        value={formatPrintingCode(printing)}
        onPress={() => setVisibleSheet('printing')}
      />
      <AttributeRow
        icon="archive-outline"
        label="Location"
        value={entry.locationName ?? 'None'}
        onPress={() => setVisibleSheet('location')}
      />
      <AttributeRow
        icon="translate"
        label="Language"
        value={LANGUAGE_LABELS[entry.language]}
        onPress={() => setVisibleSheet('language')}
      />
      <AttributeRow
        icon="tag-outline"
        label="Purchase price"
        value={formatPurchasePrice(entry)}
        onPress={onEditDetails}
      />
      <AttributeRow
        icon="note-text-outline"
        label="Note"
        value={entry.note ?? 'Add'}
        onPress={onEditDetails}
      />
      <View style={styles.divider}>
        <ListRow
          icon="trash-can-outline"
          title="Delete from collection"
          isDestructive
          onPress={onDelete}
        />
      </View>
      <PrintingPickerSheet
        oracleId={visibleSheet === 'printing' ? printing.oracleId : null}
        title="Which printing do you own?"
        selectedCardId={entry.cardId}
        onSelect={selectPrinting}
        onDismiss={closeSheet}
      />
      <LocationPickerSheet
        isVisible={visibleSheet === 'location'}
        selectedLocationId={entry.locationId}
        onSelect={locationId => onChangeKey({ locationId })}
        onDismiss={closeSheet}
      />
      <OptionSheet
        isVisible={visibleSheet === 'language'}
        title="Language"
        options={LANGUAGE_OPTIONS}
        selectedValue={entry.language}
        onSelect={language => onChangeKey({ language })}
        onDismiss={closeSheet}
      />
    </>
  );
}

interface AttributeRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress(): void;
}

function AttributeRow({ icon, label, value, onPress }: AttributeRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.row, styles.divider]}
    >
      <Icon name={icon} color="onSurfaceVariant" />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText color="onSurfaceVariant" numberOfLines={3} style={styles.value}>
          {value}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginLeft: SPACING.md,
  },
  value: { flexShrink: 1 },
}));
