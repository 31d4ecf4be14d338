import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { entryDetailsSchema } from '../../domain/entryDetailsForm';
import { formatCount } from '../../domain/formatting';
import { formatPriceInput } from '../../domain/priceInput';
import type { Entry } from '../../domain/types/collection';
import { useEdit } from '../../hooks/useDatabaseMutation';
import {
  DEFAULT_PURCHASE_CURRENCY,
  restoreEntry,
  saveEntryDetails,
} from '../../services/card/entryEdits';

interface EntryDetailsSheetProps {
  /** The entry as it was when the sheet opened. The form's changes are relative to it. */
  entry: Entry;
  /** True when a sync has deleted the entry since. */
  isEntryDeleted: boolean;
  onDismiss(): void;
}

export function EntryDetailsSheet({
  entry,
  isEntryDeleted,
  onDismiss,
}: EntryDetailsSheetProps): ReactElement {
  const runEdit = useEdit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(entryDetailsSchema),
    defaultValues: {
      purchasePriceCents: formatPriceInput(entry.purchasePriceCents),
      note: entry.note ?? '',
    },
  });
  const saveForm = handleSubmit(async values => {
    const writeDetails = isEntryDeleted ? restoreEntry : saveEntryDetails;
    if (await runEdit(tx => writeDetails(tx, entry, values))) {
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
      {isEntryDeleted && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message="These copies were just deleted or changed on another phone."
        />
      )}
      <Button
        label={
          isEntryDeleted
            ? `Add ${formatCount(entry.quantity, 'copy', 'copies')} back and save`
            : 'Save'
        }
        isLoading={formState.isSubmitting}
        onPress={saveForm}
      />
    </Sheet>
  );
}
