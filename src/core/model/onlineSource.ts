import { z } from 'zod';

export const onlineSourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  tileUrlTemplate: z.string(),
  attribution: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
});
