import { z } from 'zod';

import { termSchema } from '@core/account/entitlement';
import { planSchema } from '@core/plans';

import { endpoint } from './endpoint';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

const NOT_AN_ADDRESS = 'Type an e-mail address, such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(256, 'Use at most 256 characters.');

export const useTypeSchema = z.enum(['personal', 'professional']);
export type UseType = z.infer<typeof useTypeSchema>;

export const grantSourceSchema = z.enum(['store', 'invoice', 'organisation']);

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  plan: planSchema,
  planExpiresAt: z.number().nullable(),
  /** Every running plan, so that the phone can fall back from one to the next while offline. */
  terms: z.array(termSchema.extend({ source: grantSourceSchema })),
  /** The catalogue maps and subscriptions that the user holds. */
  owned: z.array(z.string()),
  useType: useTypeSchema.nullable(),
  /** A UUID that ties a store purchase to this account. */
  buyerId: z.string(),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sendCode = endpoint({
  path: 'account/code/send',
  access: 'open',
  perMinute: 10,
  request: z.object({ email: emailSchema }),
  response: z.object({}),
});

/** Signs in, and makes the account if the address has none. With `password`, also sets that. */
export const verifyCode = endpoint({
  path: 'account/code/verify',
  access: 'open',
  perMinute: 30,
  request: z.object({
    email: emailSchema,
    code: z
      .string()
      .overwrite((typed) => typed.replace(/[\s-]/g, ''))
      .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Type the ${CODE_DIGITS} digits of the code.`),
    password: newPasswordSchema.optional(),
  }),
  response: z.object({ customToken: z.string() }),
});

/** The caller's profile and plan. With `useType`, declares that first. */
export const syncProfile = endpoint({
  path: 'account/profile',
  access: 'signedIn',
  perMinute: 60,
  request: z.object({ useType: useTypeSchema.optional() }),
  response: profileSchema,
});

/** Refused as `staleSignIn` unless the caller signed in moments ago. */
export const deleteAccount = endpoint({
  path: 'account/delete',
  access: 'signedIn',
  perMinute: 10,
  request: z.object({}),
  response: z.object({}),
});
