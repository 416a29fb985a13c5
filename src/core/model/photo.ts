import { z } from 'zod';

import { idSchema } from './stamps';

export const PHOTOS_FOLDER = 'photos';

/** How many the editor attaches to one feature. An imported feature may bring more. */
export const MAX_PHOTOS = 10;

export const photoSchema = z.object({
  id: idSchema,
  localPath: z.string().regex(/^photos\/[\w-]{1,64}\.(jpg|png)$/),
  remoteKey: z.string().optional(),
  width: z.number(),
  height: z.number(),
  takenAt: z.number(),
  lat: z.number().optional(),
  lon: z.number().optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export type NewPhoto = Omit<Photo, 'id' | 'localPath'> & { id?: string; format: 'jpg' | 'png' };

export const photoPath = (id: string, format: NewPhoto['format']): string =>
  `${PHOTOS_FOLDER}/${id}.${format}`;

export const photoFormat = (localPath: string): NewPhoto['format'] =>
  localPath.endsWith('.png') ? 'png' : 'jpg';
