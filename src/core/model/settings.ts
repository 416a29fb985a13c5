import { z } from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  units: z.enum(['metric', 'imperial', 'nautical']),
});
export type Settings = z.infer<typeof settingsSchema>;
export type Units = Settings['units'];
