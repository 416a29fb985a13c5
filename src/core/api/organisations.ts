import { z } from 'zod';

import { layerSchema } from '@core/model/layer';
import { idSchema } from '@core/model/stamps';
import { MAX_SYMBOLS_IN_SET } from '@core/model/symbolSet';
import { MAX_NAME_LENGTH } from '@core/text/names';

import { emailSchema } from './account';
import { BYTES, endpoint } from './endpoint';

const name = z.string().max(MAX_NAME_LENGTH);
const nothing = z.object({});
const own = { access: 'signedIn', perMinute: 60 } as const;

/** A layer with no features: what a member's new layer starts from. */
const templateSchema = layerSchema
  .pick({
    id: true,
    geometryType: true,
    symbol: true,
    schema: true,
    labelled: true,
    labelKey: true,
  })
  .extend({ name, kind: z.literal('template') });
export type Template = z.infer<typeof templateSchema>;

const sharedSetSchema = z.object({
  kind: z.literal('symbolSet'),
  id: idSchema,
  name,
  symbols: z.array(z.object({ id: idSchema, name })).max(MAX_SYMBOLS_IN_SET),
});
export type SharedSet = z.infer<typeof sharedSetSchema>;

export const sharedSchema = z.discriminatedUnion('kind', [templateSchema, sharedSetSchema]);
export type Shared = z.infer<typeof sharedSchema>;

export const membershipSchema = z.object({
  organisation: z
    .object({
      id: z.string(),
      name: z.string(),
      role: z.enum(['admin', 'member']),
      seats: z.number(),
      members: z.number(),
      /** Goes up whenever what it shares changes. */
      revision: z.number(),
    })
    .nullable(),
  invitations: z.array(
    z.object({ organisationId: z.string(), name: z.string(), invitedBy: z.string() }),
  ),
});
export type Membership = z.infer<typeof membershipSchema>;
export type Organisation = NonNullable<Membership['organisation']>;

// A user is in one organisation at most, so a call names none, and can reach no other.

export const getMembership = endpoint({
  ...own,
  path: 'account/organisation',
  request: nothing,
  response: membershipSchema,
});

export const createOrganisation = endpoint({
  ...own,
  path: 'account/organisation/create',
  request: z.object({
    name: z
      .string()
      .overwrite((typed) => typed.replace(/\s+/g, ' ').trim())
      .min(1, 'Type a name.')
      .max(100, 'Keep the name within 100 characters.'),
  }),
  response: nothing,
});

/** When its admin leaves, the organisation closes. */
export const leaveOrganisation = endpoint({
  ...own,
  path: 'account/organisation/leave',
  request: nothing,
  response: nothing,
});

export const listStaff = endpoint({
  ...own,
  path: 'account/organisation/staff',
  request: nothing,
  response: z.array(
    z.object({ email: z.string(), state: z.enum(['admin', 'seated', 'unseated', 'invited']) }),
  ),
});

export const inviteStaff = endpoint({
  ...own,
  path: 'account/organisation/invite',
  perMinute: 120,
  request: z.object({ email: emailSchema }),
  response: nothing,
});

/** Removes a member, or takes back an invitation. */
export const removeStaff = endpoint({
  ...own,
  path: 'account/organisation/remove',
  request: z.object({ email: emailSchema }),
  response: nothing,
});

export const answerInvitation = endpoint({
  ...own,
  path: 'account/organisation/answer',
  request: z.object({ organisationId: z.uuid(), accept: z.boolean() }),
  response: nothing,
});

/** A symbol set is not `ready` until all its pictures are there. */
export const listShared = endpoint({
  ...own,
  path: 'account/organisation/shared',
  request: nothing,
  response: z.array(z.object({ item: sharedSchema, ready: z.boolean() })),
});

/** Replaces an earlier edition. `awaited` names the symbols whose pictures are to be sent next. */
export const publishShared = endpoint({
  ...own,
  path: 'account/organisation/publish',
  request: sharedSchema,
  response: z.object({ awaited: z.array(z.string()) }),
});

export const withdrawShared = endpoint({
  ...own,
  path: 'account/organisation/withdraw',
  request: z.object({ kind: z.enum(['template', 'symbolSet']), id: idSchema }),
  response: nothing,
});

const picture = {
  access: 'signedIn',
  perMinute: 1200,
  request: z.object({ setId: idSchema, symbolId: idSchema }),
} as const;

export const uploadSymbol = endpoint({
  ...picture,
  path: 'account/organisation/symbol/upload',
  response: nothing,
  maxUploadBytes: 200_000,
});

export const downloadSymbol = endpoint({
  ...picture,
  path: 'account/organisation/symbol/download',
  response: BYTES,
});
