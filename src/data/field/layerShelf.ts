import { z } from 'zod';

import { geometryTypeOf } from '@core/features/geometry';
import { symbolForLayer } from '@core/features/symbols';
import { count, type Tally, tallySchema } from '@core/features/tally';
import type { Feature } from '@core/model/feature';
import { type Field, layerSchema } from '@core/model/layer';

import type { Pages } from './pages';
import type { Vault } from './vault';

const LAYER = 'layer/';
const entrySchema = z.object({ layer: layerSchema, tally: tallySchema });
export type LayerEntry = z.infer<typeof entrySchema>;

export const layerDocument = (id: string): string => LAYER + id;

export function recount(features: readonly Feature[], before?: Tally): Tally {
  const tally = tallySchema.parse({ usedAt: before?.usedAt, lastNumbered: before?.lastNumbered });
  for (const feature of features) count(tally, feature, 1);
  return tally;
}

/** A layer for features whose own was lost, with a field for each attribute that they have. */
function recover(id: string, features: readonly Feature[]): LayerEntry[] {
  const [first] = features;
  if (!first) return [];
  const types = new Map<string, Field['type']>();
  for (const { attributes } of features) {
    for (const [key, value] of Object.entries(attributes))
      types.set(key, typeof value === 'number' && types.get(key) !== 'text' ? 'number' : 'text');
  }
  const layer = layerSchema.parse({
    id,
    ownerId: null,
    name: 'Recovered layer',
    geometryType: geometryTypeOf(first.geometry),
    symbol: symbolForLayer(0),
    schema: [...types].map(([key, type]) => ({ key, type })),
    createdAt: first.createdAt,
    // Older than any copy, so that a restore brings back the real one.
    updatedAt: 0,
  });
  return [{ layer, tally: recount(features) }];
}

/** Every layer. No page is read, unless its layer has to be rebuilt from it. */
export async function readLayers(vault: Vault, pages: Pages): Promise<LayerEntry[]> {
  const read = await Promise.all(vault.names(LAYER).map((name) => vault.read(name, entrySchema)));
  const entries = read.filter((entry) => entry !== undefined);
  const lost = pages.layerIds();
  for (const { layer } of entries) lost.delete(layer.id);
  for (const id of lost) {
    while (await pages.readNext(id));
    entries.push(...recover(id, pages.list(id)));
  }
  return entries;
}
