import { z } from 'zod';

import { toErrorMessage } from '@/components';

/** The `auth.errors.weakPassword` and `auth.passwordHint` messages state this number. */
const MIN_PASSWORD_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email(toErrorMessage('auth.errors.invalidEmail'))),
});

export const passwordFormSchema = z.object({
  password: z.string().min(1, toErrorMessage('auth.errors.emptyPassword')),
});

export const signInSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const signUpSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, toErrorMessage('auth.errors.weakPassword')),
});
