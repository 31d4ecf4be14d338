import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { locationFormSchema, type LocationForm } from '../domain/locationForm';
import { LOCATION_KINDS } from '../domain/types/collection';
import { UserError } from '../domain/UserError';
import { useSaveLocation } from '../hooks/locations';
import { useErrorHandler } from '../hooks/useErrorHandler';
import { Button } from './Button';
import { LOCATION_KIND_LABELS } from './locationKinds';
import { buildOptions } from './OptionSheet';
import { SegmentedControl } from './SegmentedControl';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

const KIND_SEGMENTS = buildOptions(LOCATION_KINDS, LOCATION_KIND_LABELS);

interface LocationFormSheetProps {
  /** The location to edit. Without it, the form creates one. */
  location?: LocationForm & { id: string };
  onSaved(locationId: string): void;
  onDismiss(): void;
}

/** Creates or renames a location. It is visible while it is mounted. */
export function LocationFormSheet({
  location,
  onSaved,
  onDismiss,
}: LocationFormSheetProps): ReactElement {
  const saveLocation = useSaveLocation(location?.id);
  const handleError = useErrorHandler("Couldn't save the location.");
  const { control, handleSubmit, setError, formState } = useForm<LocationForm>({
    resolver: zodResolver(locationFormSchema),
    defaultValues: { name: location?.name ?? '', kind: location?.kind ?? 'binder' },
  });

  const submitForm = handleSubmit(async form => {
    try {
      onSaved(await saveLocation(form));
    } catch (error) {
      if (error instanceof UserError) {
        setError('name', { message: error.message });
      } else {
        handleError(error);
      }
    }
  });

  return (
    <Sheet
      isVisible
      title={location ? 'Rename location' : 'New location'}
      hasUnsavedInput={formState.isDirty}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Trade binder"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="Kind of location"
            segments={KIND_SEGMENTS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={location ? 'Save' : 'Create location'}
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
    </Sheet>
  );
}
