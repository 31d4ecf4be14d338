import { z } from 'zod';
import { DECK_FORMATS, MAX_DECK_NAME_LENGTH, type DeckFormat } from '../types/deck';

export const deckFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for the deck.')
    .max(MAX_DECK_NAME_LENGTH, `Use ${MAX_DECK_NAME_LENGTH} characters or fewer.`),
  format: z.enum(DECK_FORMATS),
});

export type DeckForm = z.infer<typeof deckFormSchema>;

export function allowsCommander(format: DeckFormat): boolean {
  return format === 'commander' || format === 'casual';
}
