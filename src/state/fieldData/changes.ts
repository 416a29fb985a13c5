import { UserError } from '@core/errors';
import type { Edit } from '@core/features/contents';
import { type Feature, featureSchema } from '@core/model/feature';
import type { Field, Layer } from '@core/model/layer';
import { isAnothers, isSame, touched } from '@core/model/stamps';
import { forEachPaced } from '@core/pace';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Documents } from '@data/field/vault';
import type { Account } from '@state/account';

import { photosOnlyIn } from '@core/features/changes';
import type { Ledger } from './ledger';

export interface FeatureChange {
  /** Whole features as they should be. One may name another layer of its type. */
  update?: readonly Feature[];
  remove?: readonly string[];
  schemas?: Readonly<Record<string, Field[]>>;
}

export type Undo = () => Promise<void>;

/** A feature that would not read back would take its whole page with it, so none is written. */
export function checked(feature: unknown): Feature {
  const { data, error } = featureSchema.safeParse(feature);
  if (data) return data;
  const name = Object(feature).name || 'A feature';
  throw new UserError(
    `${name} cannot be saved: its ${String(error.issues[0]?.path[0])} is not valid.`,
  );
}

/** A layer is backed up to its owner, so a feature that entered or left it would change accounts. */
export function requireOwn(layer: Layer, userId: string | null): void {
  if (isAnothers(layer, userId))
    throw new UserError(`“${layer.name}” belongs to another account. Use a layer of your own.`);
}

/** Changes to stored features, with or without their layers' schemas, that can be taken back. */
export function createChanges(
  { entitlement, ownerId }: Account,
  ledger: Ledger,
  photoFiles: PhotoFiles,
) {
  const lostPhotos = (edits: readonly Edit[]) =>
    edits.flatMap(({ before, after }) => photosOnlyIn(before, after));

  async function apply(
    { update = [], remove, schemas = {} }: FeatureChange,
    documents?: Documents,
  ) {
    const features: Feature[] = [];
    await forEachPaced(update, (each) => {
      const held = ledger.get(each.id);
      if (held && held.layerId !== each.layerId)
        for (const { layerId } of [held, each]) requireOwn(ledger.layer(layerId), ownerId());
      features.push(checked(touched(each, held)));
    });
    const layers = Object.entries(schemas).map(([id, schema]) => {
      const layer = ledger.layer(id);
      const labelKey = schema.find(({ key }) => key === layer.labelKey)?.key;
      return touched({ ...layer, schema, labelKey });
    });
    const edits = await ledger.write({ layers, features, removedFeatures: remove, documents });
    await photoFiles.bin(lostPhotos(edits));
    return edits;
  }

  /** `describe` runs when no other write can, so what it reads is still so when the change lands. */
  return (describe: () => FeatureChange | Promise<FeatureChange>, documents?: Documents) =>
    ledger.inTurn(async (): Promise<Undo> => {
      const change = await describe();
      const layerIds = Object.keys(change.schemas ?? {});
      if (layerIds.length) entitlement.require('schemaEditing');
      const schemasNow = () =>
        Object.fromEntries(layerIds.map((id) => [id, ledger.layer(id).schema]));
      const schemasBefore = schemasNow();
      const edits = await apply(change, documents);
      const schemasAfter = schemasNow();
      // Whatever is saved later fits the new schema, and would lose values under the old one.
      const listsAfter = layerIds.map(ledger.list);

      const isUntouched = () =>
        edits.every(({ before, after }) =>
          isSame(ledger.get((after ?? before)?.id ?? ''), after),
        ) &&
        isSame(schemasNow(), schemasAfter) &&
        layerIds.every((id, layer) =>
          ledger.list(id).every((feature, index) => isSame(feature, listsAfter[layer]?.[index])),
        );

      return () =>
        ledger.inTurn(async () => {
          if (!isUntouched())
            throw new UserError('This cannot be undone, because there have been changes since.');
          await photoFiles.unbin(lostPhotos(edits));
          await apply({
            update: edits.flatMap(({ before }) => before ?? []),
            remove: edits.flatMap(({ before, after }) => (after && !before ? after.id : [])),
            schemas: schemasBefore,
          });
        });
    });
}
