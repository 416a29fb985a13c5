import { UserError } from '@core/errors';
import { attributeOf, attributeText, readAttribute } from '@core/features/attributes';
import type { AttributeValue, Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { forEachPaced } from '@core/pace';

import { anyHolds, freeKey, rewritten, valueCounts, withValues } from './rewrite';

/** A value that a field's new definition cannot hold. */
export interface Misfit {
  value: AttributeValue;
  count: number;
}

/** What the user gave in place of some misfits. */
export type Replacements = ReadonlyMap<AttributeValue, AttributeValue | undefined>;

/** Stops a change until the user has seen what does not fit. */
export class MisfitError extends UserError {
  constructor(
    /** The most common first. */
    readonly misfits: Misfit[],
    /** The text field that would keep them. */
    readonly spareKey: string,
  ) {
    super('Some values do not fit this field.');
  }
}

const MOST_FIELDS = 255;
const EXACT_DIGITS = 15;

/** A code such as 007, or a very long one, would come out of a number changed. */
const isCode = (text: string) =>
  /^0\d/.test(text) || (text.replace(/\D/g, '').length > EXACT_DIGITS && `${+text}` !== text);

function convert(field: Field, value: AttributeValue): AttributeValue | undefined | null {
  const text = attributeText(value);
  if (field.type === 'text') return text;
  if (field.type === 'number' && isCode(text.trim())) return null;
  try {
    return readAttribute(field, text);
  } catch {
    return null;
  }
}

const holdsAllOf = (field: Field, old: Field | undefined) =>
  field.type === old?.type && (old.options ?? []).every((each) => field.options?.includes(each));

/**
 * A layer's schema and features with a field added, or put in place of `old`. Values that do not
 * fit take their replacements or move to a spare text field, so none is lost.
 */
export async function redefine(
  { schema, features }: { schema: Field[]; features: readonly Feature[] },
  field: Field,
  old: Field | undefined,
  replacements?: Replacements,
): Promise<{ schema: Field[]; update: Feature[] }> {
  if (!old && schema.length >= MOST_FIELDS)
    throw new UserError(`A layer holds up to ${MOST_FIELDS} fields.`);
  const oldKey = old?.key ?? field.key;
  if (oldKey !== field.key && anyHolds(features, field.key))
    throw new UserError(`Some features already hold a value named “${field.key}”.`);

  const fitted = new Map<AttributeValue, AttributeValue | undefined>();
  const misfits: Misfit[] = [];
  const asTheyAre = holdsAllOf(field, old);
  await forEachPaced(await valueCounts(features, oldKey), ([value, count]) => {
    const next = asTheyAre ? value : (replacements?.get(value) ?? convert(field, value));
    if (next === null) misfits.push({ value, count });
    else fitted.set(value, next);
  });

  const fields = old ? schema.map((each) => (each === old ? field : each)) : [...schema, field];
  const spareKey = freeKey(field.key, 'old', fields, features);
  misfits.sort((one, other) => other.count - one.count);
  if (misfits.length && !replacements) throw new MisfitError(misfits, spareKey);
  if (misfits.length) fields.splice(fields.indexOf(field) + 1, 0, { key: spareKey, type: 'text' });

  const update = await rewritten(features, (feature) => {
    const value = attributeOf(feature, oldKey);
    if (value === undefined || (oldKey === field.key && fitted.get(value) === value))
      return feature;
    return withValues(feature, [
      [oldKey, undefined],
      fitted.has(value) ? [field.key, fitted.get(value)] : [spareKey, attributeText(value)],
    ]);
  });
  return { schema: fields, update };
}
