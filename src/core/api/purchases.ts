import { z } from 'zod';

import { productIdSchema } from '@core/account/products';

import { endpoint } from './endpoint';

/** What a store gives for a payment: Apple's transaction id, or Google's purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  itemId: productIdSchema,
  token: z.string().regex(/^\w[\w.-]{0,1999}$/, 'The store’s receipt could not be read.'),
});
export type Receipt = z.infer<typeof receiptSchema>;

const purchaseSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  title: z.string(),
  amountCents: z.number(),
  currency: z.string(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  /** Why it failed, for the user. */
  reason: z.string().nullable(),
  expiresAt: z.number().nullable(),
  createdAt: z.number(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** Checks a receipt with its store. Sending one again is harmless, and brings it up to date. */
export const verifyPurchase = endpoint({
  path: 'account/purchases/verify',
  access: 'signedIn',
  perMinute: 300,
  request: receiptSchema,
  response: purchaseSchema,
});

/** The caller's purchases, newest first. `next` is the `after` of the following page. */
export const listPurchases = endpoint({
  path: 'account/purchases/list',
  access: 'signedIn',
  perMinute: 60,
  request: z.object({ after: z.tuple([z.number(), z.hex().min(1)]).nullable() }),
  response: z.object({
    purchases: z.array(purchaseSchema),
    next: z.tuple([z.number(), z.string()]).nullable(),
  }),
});
