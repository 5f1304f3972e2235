import { z } from 'zod';

/** Trims the text, then requires 1 to `maxLength` code points. */
export function buildNameSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .refine((name) => [...name].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export const activityNameSchema = buildNameSchema(60);
export const periodNameSchema = buildNameSchema(60);
