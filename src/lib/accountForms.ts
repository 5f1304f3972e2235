import { z } from 'zod';

import { buildNameSchema } from './names';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail.')
  .regex(z.regexes.unicodeEmail, 'That doesn’t look like an e-mail address.');

export const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const signInFormSchema = passwordFormSchema.extend({ email: emailSchema });

export const passwordResetFormSchema = z.object({ email: emailSchema });

export const createAccountFormSchema = z.object({
  displayName: buildNameSchema(40),
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
