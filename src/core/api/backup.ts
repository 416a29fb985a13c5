import { z } from 'zod';

import { idSchema } from '@core/model/stamps';

import { BYTES, endpoint } from './endpoint';

export const MAX_FILE_BYTES = 20e6;
export const MAX_ACCOUNT_BYTES = 10e9;
export const MAX_ITEMS = 200;
export const MAX_FILES_IN_PUSH = 1000;

/** A longer record is sent as a file. */
export const MAX_ITEM_CHARS = 50_000;

const KINDS = ['symbolSet', 'layer', 'feature', 'track'] as const;

/** One layer, feature, track or symbol set. The server does not look inside its record. */
const itemSchema = z.object({
  kind: z.enum(KINDS),
  id: idSchema,
  /** Null once it is deleted. */
  record: z.string().max(MAX_ITEM_CHARS).nullable(),
  layerId: idSchema.nullable().default(null),
  /** Files without which the record is no use, so it is stored only once they are. */
  parts: z.array(idSchema).default([]),
  /** Files that may follow later. */
  pictures: z.array(idSchema).default([]),
});
export type Item = z.infer<typeof itemSchema>;
export const itemNameSchema = itemSchema.pick({ kind: true, id: true });
export type ItemName = z.infer<typeof itemNameSchema>;

export const filesOf = ({ parts, pictures }: Item): string[] => [...parts, ...pictures];

const own = { access: 'signedIn', perMinute: 1200 } as const;
const revision = z.int().min(0);
const fileRequest = z.object({ id: idSchema });

/** What has changed since a revision, oldest first. */
export const pullBackup = endpoint({
  ...own,
  path: 'backup/pull',
  /** Items of the push `except` are left out: the caller sent them but never heard back. */
  request: z.object({ after: revision, except: idSchema.nullable() }),
  response: z.object({
    items: z.array(itemSchema),
    /** The layers of the features among the items. */
    layers: z.array(itemSchema),
    revision,
    latest: revision,
    /** Some of the files that no item names any longer, for the caller to remove. */
    dropped: z.array(idSchema),
  }),
});

/** Refused as a `conflict` unless the caller has pulled every revision so far. */
export const pushBackup = endpoint({
  ...own,
  path: 'backup/push',
  request: z.object({
    after: revision,
    pushId: idSchema,
    items: z
      .array(itemSchema)
      .min(1)
      .max(MAX_ITEMS)
      .refine((items) => items.flatMap(filesOf).length <= MAX_FILES_IN_PUSH, 'Too many photos.'),
  }),
  response: z.object({ revision, missing: z.array(idSchema) }),
});

export const uploadPhoto = endpoint({
  ...own,
  path: 'backup/upload',
  request: fileRequest,
  response: z.object({}),
  maxUploadBytes: MAX_FILE_BYTES,
});

export const downloadPhoto = endpoint({
  ...own,
  path: 'backup/download',
  request: fileRequest,
  response: BYTES,
});

/** A file that an item still names stays. */
export const removePhoto = endpoint({
  ...own,
  path: 'backup/remove',
  request: fileRequest,
  response: z.object({}),
});
