import { z } from 'zod';

import { idSchema, stamps } from './stamps';

export const MAX_SYMBOLS_IN_SET = 200;

/** The longer side of a custom symbol's PNG. */
export const SYMBOL_PX = 128;

export const symbolSetSchema = z.object({
  ...stamps,
  ownerId: z.string().nullable(),
  name: z.string(),
  symbols: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type SymbolSet = z.infer<typeof symbolSetSchema>;

export const symbolPath = (symbolId: string): string => `symbols/${symbolId}.png`;
