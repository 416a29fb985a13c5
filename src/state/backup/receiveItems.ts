import type { ZodType } from 'zod';

import type { Item } from '@core/api/backup';
import { readBackedUp, readRecord } from '@core/backup/record';
import { featureSchema } from '@core/model/feature';
import { layerSchema } from '@core/model/layer';
import { symbolPath, type SymbolSet, symbolSetSchema } from '@core/model/symbolSet';
import { trackSchema } from '@core/model/track';

import type { Link } from './link';
import { receiveTrack, removeTrack } from './receiveTracks';

/** Null where a later revision has dropped the file. */
async function fetchText(
  { photoStore, platform: { files } }: Link,
  fileId: string,
): Promise<string | null> {
  const path = await photoStore.get(fileId);
  if (path === null) return null;
  const bytes = await files.read(path, 0, (await files.size(path)) ?? 0);
  await files.remove(path);
  return new TextDecoder().decode(bytes);
}

async function open<Value>(link: Link, items: Item[], kind: Item['kind'], schema: ZodType<Value>) {
  const opened: { value: Value; points?: string }[] = [];
  for (const item of items) {
    if (item.kind !== kind || item.record === null) continue;
    const outer = readRecord(item.record);
    const text = outer.file && (await fetchText(link, outer.file));
    if (text === null) continue;
    const { data, points } = text ? readRecord(text) : outer;
    const mine = { ...Object(data), ownerId: link.as.userId, syncState: 'synced' };
    opened.push({ value: readBackedUp(schema, mine), points });
  }
  return opened;
}

async function withPictures(
  { photoStore, platform: { files } }: Link,
  set: SymbolSet,
): Promise<SymbolSet> {
  const symbols: SymbolSet['symbols'] = [];
  for (const symbol of set.symbols) {
    if ((await files.size(symbolPath(symbol.id))) === null) {
      const path = await photoStore.get(symbol.id);
      if (path === null) continue;
      await files.move(path, symbolPath(symbol.id));
    }
    symbols.push(symbol);
  }
  return { ...set, symbols };
}

/** Gives the number of things that were changed on both phones. */
export async function receiveItems(link: Link, items: Item[], homes: Item[]): Promise<number> {
  const values = async <Value>(from: Item[], kind: Item['kind'], schema: ZodType<Value>) =>
    (await open(link, from, kind, schema)).map(({ value }) => value);
  const removed = (kind: Item['kind']) =>
    items.filter((item) => item.kind === kind && item.record === null).map(({ id }) => id);

  const symbolSets: SymbolSet[] = [];
  for (const set of await values(items, 'symbolSet', symbolSetSchema))
    symbolSets.push(await withPictures(link, set));
  let conflicts = await link.fieldSync.receive({
    ownerId: link.as.userId,
    symbolSets,
    layers: await values(items, 'layer', layerSchema),
    homes: await values(homes, 'layer', layerSchema),
    features: (await values(items, 'feature', featureSchema)).map((feature) => ({
      ...feature,
      photos: feature.photos.map((photo) => ({ ...photo, remoteKey: photo.id })),
    })),
    removed: {
      layer: removed('layer'),
      feature: removed('feature'),
      symbolSet: removed('symbolSet'),
    },
    fetchPhoto: link.photoStore.get,
  });
  for (const id of removed('track')) await removeTrack(link, id);
  for (const { value, points } of await open(link, items, 'track', trackSchema)) {
    conflicts += await receiveTrack(link, value, async () =>
      points ? fetchText(link, points) : null,
    );
  }
  return conflicts;
}
