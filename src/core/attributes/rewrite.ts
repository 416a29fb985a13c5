import { attributeOf } from '@core/features/attributes';
import type { AttributeValue, Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { forEachPaced } from '@core/pace';

import { fieldNamed } from './fieldForm';

export type Assignment = readonly [key: string, value: AttributeValue | undefined];

/** Undefined clears a value. Of two assignments to one key, the later holds. */
export function withValues(feature: Feature, assignments: readonly Assignment[]): Feature {
  const attributes = { ...feature.attributes };
  for (const [key, value] of assignments) {
    if (value === undefined) delete attributes[key];
    else attributes[key] = value;
  }
  return { ...feature, attributes };
}

/** The features that `edit` changes. It yields to the screen as it goes. */
export async function rewritten(features: readonly Feature[], edit: (each: Feature) => Feature) {
  const changed: Feature[] = [];
  await forEachPaced(features, (feature) => {
    const edited = edit(feature);
    if (edited !== feature) changed.push(edited);
  });
  return changed;
}

/** Each value that a field holds, and how many features hold it. */
export async function valueCounts(features: readonly Feature[], key: string) {
  const counts = new Map<AttributeValue, number>();
  await forEachPaced(features, (feature) => {
    const value = attributeOf(feature, key);
    if (value !== undefined) counts.set(value, (counts.get(value) ?? 0) + 1);
  });
  return counts;
}

export const anyHolds = (features: readonly Feature[], key: string): boolean =>
  features.some((feature) => attributeOf(feature, key) !== undefined);

/** "Depth (old)", or "Depth (old 2)" where a field or a value already has that name. */
export function freeKey(
  key: string,
  remark: string,
  schema: Field[],
  features: readonly Feature[],
) {
  for (let count = 1; ; count++) {
    const name = `${key} (${remark}${count > 1 ? ` ${count}` : ''})`;
    if (!fieldNamed(schema, name) && !anyHolds(features, name)) return name;
  }
}
