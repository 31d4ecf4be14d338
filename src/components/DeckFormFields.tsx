import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { deckFormSchema, type DeckForm } from '../domain/decks/deckForm';
import { DECK_FORMAT_LABELS } from '../domain/labels';
import { DECK_FORMATS } from '../domain/types/deck';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';
import { FormTextField } from './TextField';

const NEW_DECK_VALUES: DeckForm = { name: '', format: 'commander' };

interface DeckFormFieldsProps {
  /** Omitted for a new deck. */
  initialValues?: DeckForm;
  submitLabel: string;
  isSaving?: boolean;
  onSubmit(form: DeckForm): void;
  /** Reports whether the name differs from its initial value, for a sheet's discard guard. */
  onNameDirtyChange?(isDirty: boolean): void;
}

/** A deck's name and format with the submit button. */
export function DeckFormFields({
  initialValues = NEW_DECK_VALUES,
  submitLabel,
  isSaving,
  onSubmit,
  onNameDirtyChange,
}: DeckFormFieldsProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deckFormSchema),
    defaultValues: initialValues,
  });
  const { field: formatField } = useController({ control, name: 'format' });
  const submitForm = handleSubmit(form => onSubmit(form));
  const isNameDirty = Boolean(formState.dirtyFields.name);
  useEffect(() => onNameDirtyChange?.(isNameDirty), [isNameDirty, onNameDirtyChange]);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View>
        <AppText variant="label">Format</AppText>
        <View style={styles.formats}>
          {DECK_FORMATS.map(format => (
            <Chip
              key={format}
              label={DECK_FORMAT_LABELS[format]}

              isSelected={format === formatField.value}
              onPress={() => formatField.onChange(format)}
            />
          ))}
        </View>
      </View>
      <Button label={submitLabel} isLoading={isSaving} onPress={() => submitForm()} />
    </>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
