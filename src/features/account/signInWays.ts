import { z } from 'zod';

import { emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@core/api/account';

const formWith = (password: z.ZodString) => z.object({ email: emailSchema, password });

const NEW_PASSWORD = {
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const;

/** Every way but `password` goes on to a code that proves the address. */
export const SIGN_IN_WAYS = {
  password: {
    title: 'Sign in',
    intro: 'An account is for purchases, backup and support. Your maps work without one.',
    action: 'Sign in',
    schema: formWith(z.string().min(1, 'Type your password.')),
    passwordField: { label: 'Password', autoComplete: 'current-password' },
  },
  code: {
    title: 'Sign in',
    intro: 'We e-mail you a code that works once. If you are new, it also makes your account.',
    action: 'Send code',
    schema: formWith(z.string()),
    passwordField: null,
  },
  create: {
    title: 'Create an account',
    intro: 'Choose a password. We e-mail you a code to confirm your address.',
    action: 'Send code',
    schema: formWith(newPasswordSchema),
    passwordField: { label: 'Password', ...NEW_PASSWORD },
  },
  reset: {
    title: 'Set a new password',
    intro: 'We e-mail you a code to confirm that it is you. Other phones are then signed out.',
    action: 'Send code',
    schema: formWith(newPasswordSchema),
    passwordField: { label: 'New password', ...NEW_PASSWORD },
  },
} as const;

export type SignInWay = keyof typeof SIGN_IN_WAYS;
