import { z } from 'zod';

import { type Plan, planSchema } from '@core/plans';

/** A plan held until a time, or with no end. */
export const termSchema = z.object({ plan: planSchema, expiresAt: z.number().nullable() });
export type Term = z.infer<typeof termSchema>;

/** How long a plan outlives its expiry while the server cannot say whether it was renewed. */
export const OFFLINE_GRACE_MS = 14 * 86_400_000;

export const rankOf = (plan: Plan): number => planSchema.options.indexOf(plan);

const endOf = ({ expiresAt }: Term) => expiresAt ?? Number.MAX_SAFE_INTEGER;

/** The terms that still run at a time: the highest plan first and, of those, the longest. */
export const runningTerms = <Each extends Term>(terms: readonly Each[], at: number): Each[] =>
  terms
    .filter((term) => endOf(term) > at)
    .sort((a, b) => rankOf(b.plan) - rankOf(a.plan) || endOf(b) - endOf(a));

export const bestTerm = (terms: readonly Term[], at: number): Term =>
  runningTerms(terms, at)[0] ?? { plan: 'free', expiresAt: null };

/**
 * The term that the phone goes by. The server's answer holds only running terms, so one that has
 * expired since means that the server has been out of reach.
 */
export const heldTerm = (terms: readonly Term[], now: number): Term =>
  bestTerm(terms, now - OFFLINE_GRACE_MS);
