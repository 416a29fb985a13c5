import { z, type ZodType } from 'zod';

import { UserError } from '@core/errors';
import type { Feature } from '@core/model/feature';
import { idSchema } from '@core/model/stamps';

const FORMAT = 1;

/** What an item's `record` holds: the data itself, or the file that does. */
const recordSchema = z.object({
  format: z.literal(FORMAT),
  data: z.unknown().optional(),
  file: idSchema.optional(),
  /** The file of a track's points. */
  points: idSchema.optional(),
});

export const writeRecord = (content: Omit<z.input<typeof recordSchema>, 'format'>): string =>
  JSON.stringify({ format: FORMAT, ...content });

export function readBackedUp<Value>(schema: ZodType<Value>, value: unknown): Value {
  const { success, data } = schema.safeParse(value);
  if (success) return data;
  throw new UserError(
    'Your backup holds something that this version cannot read. Update Backsight.',
  );
}

export const readRecord = (text: string) => readBackedUp(recordSchema, JSON.parse(text));

/** Leaves out what only this phone knows, so that the same work always makes the same record. */
export const portable = <Data extends { syncState: string; photos?: Feature['photos'] }>(
  data: Data,
) => ({
  ...data,
  syncState: undefined,
  mapId: undefined,
  photos: data.photos?.map((photo) => ({ ...photo, remoteKey: undefined })),
});
