import { z } from 'zod';

import type { Records } from '@data/storage/records';
import { openSaved } from '@state/saved';

const standingSchema = z.object({
  email: z.string().nullable().default(null),
  /** Null until the user has been asked. */
  enabled: z.boolean().nullable().default(null),
  wifiOnly: z.boolean().default(false),
  /** The backup's last revision that this phone has taken in. */
  revision: z.number().default(0),
  /** A push that may have arrived, though its answer did not. */
  openPushId: z.string().nullable().default(null),
  /** Something may have left the phone while this account was signed out. */
  hasGaps: z.boolean().default(false),
  /** How many of the phone's records were unreadable when its gaps were last filled. */
  unreadable: z.number().default(0),
});
export type Standing = z.infer<typeof standingSchema>;

const UNASKED = standingSchema.parse({});

export const standingOf = (
  { accounts }: { accounts: Record<string, Standing> },
  userId: string,
): Standing => accounts[userId] ?? UNASKED;

/** Where this phone stands with the backup of each account that has signed in on it. */
export const openStandings = (records: Records) =>
  openSaved(records, 'backup', z.object({ accounts: z.record(z.string(), standingSchema) }), {
    accounts: {},
  });
