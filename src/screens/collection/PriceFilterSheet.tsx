import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { formatPriceInput, priceInputSchema } from '../../domain/priceInput';
import { SPACING } from '../../theme/tokens';

const priceRangeSchema = z
  .object({ minPriceCents: priceInputSchema, maxPriceCents: priceInputSchema })
  .refine(range => (range.minPriceCents ?? 0) <= (range.maxPriceCents ?? Infinity), {
    path: ['maxPriceCents'],
    message: 'Must not be below the minimum',
  });

export type PriceRange = z.output<typeof priceRangeSchema>;

interface PriceFormProps {
  range: PriceRange;
  onApply(range: PriceRange): void;
}

export function PriceFilterSheet({
  onDismiss,
  ...formProps
}: PriceFormProps & { onDismiss(): void }): ReactElement {
  return (
    <Sheet isVisible title="Price per copy" onDismiss={onDismiss}>
      <PriceForm {...formProps} />
    </Sheet>
  );
}

function PriceForm({ range, onApply }: PriceFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceRangeSchema),
    defaultValues: {
      minPriceCents: formatPriceInput(range.minPriceCents),
      maxPriceCents: formatPriceInput(range.maxPriceCents),
    },
  });
  const submitForm = handleSubmit(onApply);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="minPriceCents"
            label="Minimum ($)"
            placeholder="Any"
            inputMode="decimal"
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="maxPriceCents"
            label="Maximum ($)"
            placeholder="Any"
            inputMode="decimal"
          />
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Clear"
          variant="tonal"
          onPress={() => onApply({ minPriceCents: null, maxPriceCents: null })}
          style={styles.column}
        />
        <Button label="Apply" onPress={() => submitForm()} style={styles.column} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
