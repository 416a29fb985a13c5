import { z } from 'zod';

import { featureSchema, placingSchema } from './feature';
import { photoSchema } from './photo';

/** What the editor holds of a new placemark, or of changes to a saved feature. */
export const draftSchema = featureSchema
  .pick({ id: true, mapId: true, createdAt: true, note: true, symbol: true })
  .extend({
    isNew: z.boolean(),
    /** Whether there is anything to lose but the first tap. */
    edited: z.boolean().default(false),
    /** Null for the layer that is made with the first placemark. */
    layerId: z.string().nullable(),
    /** Null while it is the layer's next number. */
    name: z.string().nullable(),
    /** Absent while a saved feature stays where it is. */
    placing: placingSchema.optional(),
    /** Why the position has to be confirmed before it is saved. */
    doubt: z.string().optional(),
    /** The text of each attribute that was typed in. */
    typed: z.record(z.string(), z.string()).default({}),
    addedPhotos: z.array(photoSchema).default([]),
    removedPhotoIds: z.array(z.string()).default([]),
  });
export type Draft = z.infer<typeof draftSchema>;
