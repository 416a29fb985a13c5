import { type FieldForm, fieldFormSchema, fieldOf } from '@core/attributes/fieldForm';
import { redefine, type Replacements } from '@core/attributes/redefine';
import { rewritten, valueCounts, withValues } from '@core/attributes/rewrite';
import { UserError } from '@core/errors';
import { attributeOf } from '@core/features/attributes';
import type { Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import type { Account } from '@state/account';
import type { FieldData } from '@state/fieldData';
import type { Undo } from '@state/fieldData/changes';

type Edit = (layer: {
  schema: Field[];
  features: readonly Feature[];
}) => Promise<{ schema: Field[]; update?: Feature[] }>;

function fieldIn(schema: Field[], key: string): Field {
  const field = schema.find((each) => each.key === key);
  if (!field) throw new UserError(`The field “${key}” has been deleted.`);
  return field;
}

export function createSchemas({ entitlement, layers, features }: Account & FieldData) {
  async function change(layerId: string, edit: Edit): Promise<Undo> {
    entitlement.require('schemaEditing');
    await features.load(layerId);
    return features.change(async () => {
      const now = { schema: layers.get(layerId).schema, features: features.list(layerId) };
      const { schema, update } = await edit(now);
      return { update, schemas: { [layerId]: schema } };
    });
  }

  return {
    values: async (layerId: string, key: string) => valueCounts(await features.load(layerId), key),

    /** Adds a field, or redefines `oldKey`. Without replacements, a misfit throws `MisfitError`. */
    async save(layerId: string, form: FieldForm, oldKey?: string, replacements?: Replacements) {
      const labelled = oldKey !== undefined && layers.get(layerId).labelKey === oldKey;
      const undo = await change(layerId, (layer) => {
        const old = oldKey === undefined ? undefined : fieldIn(layer.schema, oldKey);
        const others = layer.schema.filter((field) => field !== old);
        const { data, error } = fieldFormSchema(others).safeParse(form);
        if (!data) throw new UserError(error.issues[0]?.message);
        return redefine(layer, fieldOf(data), old, replacements);
      });
      if (!labelled) return undo;
      await layers.restyle(layerId, { labelKey: form.key.trim() });
      return () => undo().then(() => layers.restyle(layerId, { labelKey: oldKey }));
    },

    shift: (layerId: string, key: string, by: -1 | 1) =>
      change(layerId, async ({ schema }) => {
        const field = fieldIn(schema, key);
        const others = schema.filter((each) => each !== field);
        others.splice(Math.max(0, schema.indexOf(field) + by), 0, field);
        return { schema: others };
      }),

    /** With its values. */
    remove: (layerId: string, key: string) =>
      change(layerId, async (layer) => ({
        schema: layer.schema.filter((field) => field.key !== key),
        update: await rewritten(layer.features, (each) =>
          attributeOf(each, key) === undefined ? each : withValues(each, [[key, undefined]]),
        ),
      })),
  };
}
