import { z } from 'zod';

import { buildNameSchema, buildTextSchema } from './names';
import { normalizeDigits } from './numbers';

export const athleteFormSchema = z.object({
  name: buildNameSchema(40),
  jerseyNumber: z
    .string()
    .overwrite(normalizeDigits)
    .trim()
    .regex(/^\d{0,3}$/, 'Use a whole number from 0 to 999.')
    .transform((text) => (text === '' ? null : Number(text))),
  position: buildTextSchema(40).transform((text) => (text === '' ? null : text)),
});

export type AthleteFields = z.output<typeof athleteFormSchema>;
