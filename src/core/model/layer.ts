import { z } from 'zod';

import { stamps } from './stamps';

export const FIELD_TYPES = ['text', 'number', 'date', 'choice'] as const;

const fieldSchema = z.object({
  key: z.string(),
  type: z.enum(FIELD_TYPES),
  options: z.array(z.string()).optional(),
});
export type Field = z.infer<typeof fieldSchema>;

export const symbolSchema = z.object({
  /** A built-in shape's name, or the id of a custom symbol. */
  shape: z.string(),
  color: z.string().regex(/^#[\da-f]{6}$/i),
  /** A point's width on screen. Lines are a fifth as wide. */
  size: z.int().min(1).max(96),
});
export type LayerSymbol = z.infer<typeof symbolSchema>;

export const layerSchema = z.object({
  ...stamps,
  ownerId: z.string().nullable(),
  name: z.string(),
  geometryType: z.enum(['point', 'line', 'polygon']),
  symbol: symbolSchema,
  schema: z.array(fieldSchema).default([]),
  visible: z.boolean().default(true),
  labelled: z.boolean().default(true),
  /** The attribute that labels show, in place of the name. */
  labelKey: z.string().optional(),
});
export type Layer = z.infer<typeof layerSchema>;
export type GeometryType = Layer['geometryType'];

export type NewLayer = Pick<Layer, 'name' | 'geometryType'> &
  Partial<Omit<Layer, 'symbol'>> & { symbol?: Partial<LayerSymbol> };
