import { UserError } from '@core/errors';
import { geometryTypeOf } from '@core/features/geometry';
import { FIRST_LAYER_NAMES } from '@core/features/naming';
import { searchFeatures } from '@core/features/search';
import type { Feature, NewFeature } from '@core/model/feature';
import { touched } from '@core/model/stamps';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Documents } from '@data/field/vault';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';

import { checked, createChanges, requireOwn } from './changes';
import type { Layers } from './layers';
import type { Ledger } from './ledger';

export type Features = ReturnType<typeof createFeatures>;

export function createFeatures(
  stores: Base & Account & Maps,
  ledger: Ledger,
  layers: Layers,
  photoFiles: PhotoFiles,
) {
  const { platform, library, mapView } = stores;
  const change = createChanges(stores, ledger, photoFiles);

  async function find(id: string): Promise<Feature | undefined> {
    if (!ledger.get(id)) await ledger.loadAll();
    return ledger.get(id);
  }

  library.beforeRemoval(async (mapId) => {
    await ledger.loadAll();
    // The link is this phone's alone, so losing it is no edit.
    await ledger.inTurn(() =>
      ledger.write({
        quiet: true,
        features: Object.keys(layers.getState().layers)
          .flatMap((id) => ledger.list(id).filter((feature) => feature.mapId === mapId))
          .map((feature) => ({ ...feature, mapId: null })),
      }),
    );
  });

  return {
    ...ledger.contentStore,
    change,
    find,
    /** A layer's features in the order that they were added. A later change makes a new array. */
    load: ledger.load,
    /** These two answer at once, from the layers that have been loaded. */
    list: ledger.list,
    get: ledger.get,

    /** Saves a new feature, by default into the fitting layer, which is made if there is none. */
    add: (wanted: NewFeature, layerId?: string, documents?: Documents) =>
      ledger.inTurn(async (): Promise<Feature> => {
        const geometryType = geometryTypeOf(wanted.geometry);
        const existing = layerId ? layers.get(layerId) : layers.fitting(geometryType);
        const layer =
          existing ?? layers.complete({ name: FIRST_LAYER_NAMES[geometryType], geometryType });
        requireOwn(layer, stores.ownerId());
        const { mapId = mapView.getState().mapId } = wanted;
        const feature = checked({
          ...wanted,
          id: wanted.id ?? platform.device.newId(),
          layerId: layer.id,
          mapId: mapId !== null && library.getState().maps[mapId] ? mapId : null,
          name: wanted.name?.trim() || layers.nextName(layer),
          createdAt: wanted.createdAt ?? Date.now(),
          updatedAt: Date.now(),
        });
        await ledger.write({
          // What is saved into a hidden layer would seem lost.
          layers: existing?.visible ? [] : [touched({ ...layer, visible: true })],
          features: [feature],
          used: feature,
          documents,
        });
        return feature;
      }),

    /** Changes one feature, and gives the way to undo that. */
    async update(id: string, edit: (feature: Feature) => Feature, documents?: Documents) {
      await find(id);
      return change(() => {
        const feature = ledger.get(id);
        if (!feature) throw new UserError('This feature has been deleted.');
        return { update: [edit(feature)] };
      }, documents);
    },

    /** Features of any layer whose names hold every word of the query. */
    async search(query: string, limit: number, signal?: AbortSignal): Promise<Feature[]> {
      let found: Feature[] = [];
      for (const features of await ledger.loadAll()) {
        if (found.length < limit)
          found = found.concat(await searchFeatures(features, query, 'name', signal));
      }
      return found.slice(0, limit);
    },
  };
}
