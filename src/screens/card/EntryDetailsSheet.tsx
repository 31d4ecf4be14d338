import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { entryDetailsSchema } from '../../domain/entryDetailsForm';
import { formatPriceInput } from '../../domain/priceInput';
import type { Entry } from '../../domain/types/collection';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { DEFAULT_PURCHASE_CURRENCY, saveEntryDetails } from '../../services/card/entryEdits';

interface EntryDetailsSheetProps {
  entry: Entry;
  onDismiss(): void;
}

export function EntryDetailsSheet({ entry, onDismiss }: EntryDetailsSheetProps): ReactElement {
  const runEdit = useEdit();
  // A sync may change `entry` while the sheet is open; the form's changes are relative to this snapshot.
  const [initialEntry] = useState(entry);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(entryDetailsSchema),
    defaultValues: {
      purchasePriceCents: formatPriceInput(entry.purchasePriceCents),
      note: entry.note ?? '',
    },
  });
  const saveForm = handleSubmit(async values => {
    if (await runEdit(tx => saveEntryDetails(tx, initialEntry, values))) {
      onDismiss();
    }
  });

  return (
    <Sheet
      isVisible
      title="Purchase price and note"
      hasUnsavedInput={formState.isDirty}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="purchasePriceCents"
        label={`Price paid per copy (${entry.purchaseCurrency ?? DEFAULT_PURCHASE_CURRENCY})`}
        placeholder="0.00"
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        hint="Only you can see this."
        multiline
      />
      <Button label="Save" isLoading={formState.isSubmitting} onPress={saveForm} />
    </Sheet>
  );
}
