import { attributeOf } from '@core/features/attributes';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';

import { fieldNamed } from './fieldForm';
import { anyHolds, type Assignment, freeKey, rewritten, withValues } from './rewrite';

/** Features as they will be in another layer, and its schema widened to hold all their values. */
export async function moveFeatures(features: readonly Feature[], from: Layer, to: Layer) {
  const schema = [...to.schema];
  const keys = new Map<string, string>();
  for (const field of from.schema.filter(({ key }) => anyHolds(features, key))) {
    const twin = fieldNamed(schema, field.key);
    if (twin?.type === field.type && ![...keys.values()].includes(twin.key)) {
      const options = [...new Set([...(twin.options ?? []), ...(field.options ?? [])])];
      if (twin.type === 'choice') schema[schema.indexOf(twin)] = { ...twin, options };
      keys.set(field.key, twin.key);
    } else {
      const key = twin ? freeKey(field.key, from.name, schema, features) : field.key;
      schema.push({ ...field, key });
      keys.set(field.key, key);
    }
  }

  const renamed = [...keys].filter(([was, now]) => was !== now);
  const update = await rewritten(features, (feature) =>
    withValues({ ...feature, layerId: to.id }, [
      ...renamed.map(([was]): Assignment => [was, undefined]),
      ...renamed.map(([was, now]): Assignment => [now, attributeOf(feature, was)]),
    ]),
  );
  return { schema, update };
}
