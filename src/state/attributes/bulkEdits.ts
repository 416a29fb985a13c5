import { columnsOf } from '@core/attributes/columns';
import { moveFeatures } from '@core/attributes/moveFeatures';
import { rewritten } from '@core/attributes/rewrite';
import { UserError } from '@core/errors';
import { readAttribute } from '@core/features/attributes';
import type { Feature } from '@core/model/feature';
import type { Account } from '@state/account';
import type { FieldData } from '@state/fieldData';
import type { FeatureChange } from '@state/fieldData/changes';

/** Some features of one layer. */
export interface Selection {
  layerId: string;
  ids: ReadonlySet<string>;
}

export function createBulkEdits({ entitlement, layers, features }: Account & FieldData) {
  async function change(
    { layerId, ids }: Selection,
    describe: (chosen: Feature[]) => Promise<FeatureChange>,
  ) {
    entitlement.require('bulkEditing');
    await features.load(layerId);
    const isHere = (each?: Feature): each is Feature => each?.layerId === layerId;
    return features.change(() => describe([...ids].map(features.get).filter(isHere)));
  }

  return {
    /** Empty text clears the value. */
    setValue: (selection: Selection, columnId: string, typed: string) =>
      change(selection, async (chosen) => {
        const { schema } = layers.get(selection.layerId);
        const { field, read, write } = columnsOf(schema).find(({ id }) => id === columnId) ?? {};
        if (!field || !read || !write) throw new UserError('This column cannot be changed.');
        const value = readAttribute(field, typed);
        const edit = (each: Feature) => (read(each) === value ? each : write(each, value));
        return { update: await rewritten(chosen, edit) };
      }),

    async move(selection: Selection, toLayerId: string) {
      await features.load(toLayerId);
      return change(selection, async (chosen) => {
        const [from, to] = [layers.get(selection.layerId), layers.get(toLayerId)];
        const { schema, update } = await moveFeatures(chosen, from, to);
        return { update, schemas: { [toLayerId]: schema } };
      });
    },

    remove: (selection: Selection) =>
      change(selection, async (chosen) => ({ remove: chosen.map(({ id }) => id) })),
  };
}
