import { z } from 'zod';
import { LOCATION_KINDS, MAX_LOCATION_NAME_LENGTH } from './types/collection';

export const locationFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for the location.')
    .max(MAX_LOCATION_NAME_LENGTH, `Use ${MAX_LOCATION_NAME_LENGTH} characters or fewer.`),
  kind: z.enum(LOCATION_KINDS),
});

export type LocationForm = z.infer<typeof locationFormSchema>;
