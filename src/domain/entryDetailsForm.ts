import { z } from 'zod';
import { priceInputSchema } from './priceInput';
import { MAX_NOTE_LENGTH } from './types/collection';

export const entryDetailsSchema = z.object({
  purchasePriceCents: priceInputSchema,
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`)
    .transform(text => (text === '' ? null : text)),
});

export type EntryDetailsForm = z.output<typeof entryDetailsSchema>;
