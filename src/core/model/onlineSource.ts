import { z } from 'zod';

const zoomSchema = z.int().min(0).max(22);
const sourceSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1),
  attribution: z.string().trim().min(1),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
});

/** Google's tiles have no fixed address: each session has its own. */
const googleSourceSchema = sourceSchema.extend({
  googleMapType: z.enum(['roadmap', 'satellite', 'terrain']),
});
export type GoogleSource = z.infer<typeof googleSourceSchema>;

export const xyzSourceSchema = sourceSchema.extend({ tileUrlTemplate: z.string() });
export type XyzSource = z.infer<typeof xyzSourceSchema>;

export const onlineSourceSchema = z.union([googleSourceSchema, xyzSourceSchema]);
export type OnlineSource = z.infer<typeof onlineSourceSchema>;

export const isGoogleSource = (source: OnlineSource) => 'googleMapType' in source;
