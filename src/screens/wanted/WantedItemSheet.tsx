import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { Chip } from '../../components/Chip';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { PrintingLine } from '../../components/PrintingRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { FormTextField } from '../../components/TextField';
import { formatCents, formatInteger } from '../../domain/formatting';
import { formatPriceInput, priceInputSchema } from '../../domain/priceInput';
import { getDefaultPriceCents } from '../../domain/pricing';
import { MAX_WANTED_QUANTITY } from '../../domain/types/wanted';
import { useEdit } from '../../hooks/useDatabaseMutation';
import type { WantedListItem } from '../../services/wanted/wantedQueries';
import { updateWantedItem } from '../../services/wanted/wantedWrites';
import { SPACING } from '../../theme/tokens';

const formSchema = z.object({ maxPrice: priceInputSchema });

const SCOPE_SEGMENTS = [
  { value: 'card', label: 'Any printing' },
  { value: 'printing', label: 'This printing' },
] as const;

interface WantedItemSheetProps {
  item: WantedListItem;
  onDelete(): void;
  onDismiss(): void;
}

export function WantedItemSheet({ item, onDelete, onDismiss }: WantedItemSheetProps): ReactElement {
  const navigation = useNavigation();
  const runEdit = useEdit();
  const [printing, setPrinting] = useState(item.printing);
  const [isPrintingRequired, setIsPrintingRequired] = useState(item.requiredCardId !== null);
  const [desiredQty, setDesiredQty] = useState(item.desiredQty);
  const [isPickingPrinting, setIsPickingPrinting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { maxPrice: formatPriceInput(item.maxPriceCents) },
  });
  const { cardId } = printing;
  const hasChanges =
    formState.isDirty ||
    desiredQty !== item.desiredQty ||
    (isPrintingRequired ? cardId : null) !== item.requiredCardId;

  const submitForm = handleSubmit(async ({ maxPrice }) => {
    const values = { cardId, isPrintingRequired, desiredQty, maxPriceCents: maxPrice };
    if (await runEdit(tx => updateWantedItem(tx, item.id, values))) {
      onDismiss();
    }
  });

  function openCardDetail(): void {
    onDismiss();
    navigation.navigate('CardDetail', { cardId });
  }

  return (
    <Sheet isVisible title={printing.name} hasUnsavedInput={hasChanges} onDismiss={onDismiss}>
      <View style={styles.row}>
        <CardImage card={printing} width={64} />
        <View style={styles.fill}>
          <AppText variant="label">{printing.setName}</AppText>
          <PrintingLine
            printing={printing}
            text={`#${printing.collectorNumber} · ${formatCents(getDefaultPriceCents(printing))}`}
          />
          <View style={styles.chips}>
            <Chip
              label="Printing"
              icon="swap-horizontal"
              accessibilityLabel="Change printing"
              onPress={() => setIsPickingPrinting(true)}
            />
            {!hasChanges && <Chip label="View card" onPress={openCardDetail} />}
          </View>
        </View>
      </View>
      <SegmentedControl
        label="Printings that count"
        segments={SCOPE_SEGMENTS}
        value={isPrintingRequired ? 'printing' : 'card'}
        onChange={scope => setIsPrintingRequired(scope === 'printing')}
      />
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="name">Copies in total</AppText>
          <AppText variant="meta">You own {formatInteger(item.ownedQuantity)}</AppText>
        </View>
        <Stepper
          label="copies wanted"
          value={desiredQty}
          minimum={1}
          maximum={MAX_WANTED_QUANTITY}
          onStep={delta => setDesiredQty(quantity => quantity + delta)}
        />
      </View>
      <FormTextField
        control={control}
        name="maxPrice"
        label="Max price per copy ($)"
        placeholder="No limit"
        hint="A badge tells you when the card falls to this price."
        inputMode="decimal"
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.row}>
        <Button
          label="Remove"
          icon="trash-can-outline"
          variant="destructiveText"
          onPress={onDelete}
        />
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
          style={styles.fill}
        />
      </View>
      <PrintingPickerSheet
        oracleId={isPickingPrinting ? item.oracleId : null}
        selectedCardId={cardId}
        onDismiss={() => setIsPickingPrinting(false)}
        onSelect={option => {
          setPrinting(option);
          setIsPrintingRequired(true);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: SPACING.xs },
});
