import { z } from 'zod';

import { buildNameSchema, buildTextSchema } from './names';

export const athleteFormSchema = z.object({
  name: buildNameSchema(40),
  jerseyNumber: z
    .string()
    .trim()
    .regex(/^\d{0,3}$/, 'Use a whole number from 0 to 999.')
    .transform((text) => (text === '' ? null : Number(text))),
  position: buildTextSchema(40).transform((text) => (text === '' ? null : text)),
});

export type AthleteFields = z.output<typeof athleteFormSchema>;
