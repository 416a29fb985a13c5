import { clashes, conflictingCopy, settleLayer, settleSymbolSet } from '@core/backup/reconcile';
import { UserError } from '@core/errors';
import type { Draft } from '@core/model/draft';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { type Photo, photoFormat } from '@core/model/photo';
import { isAnothers, touched } from '@core/model/stamps';
import type { SymbolSet } from '@core/model/symbolSet';
import type { PhotoFiles } from '@data/field/photoFiles';
import { SCRATCH } from '@platform/files';
import type { Base } from '@state/base';

import { photosOnlyIn } from '@core/features/changes';
import type { Ledger } from './ledger';
import type { SymbolShelf } from './symbolShelf';

/** Changes from one account's backup. The files of its symbols are already in place. */
export interface Arrivals {
  ownerId: string;
  layers: Layer[];
  /** The layers of `features`, for a phone that lacks them. */
  homes: Layer[];
  features: Feature[];
  symbolSets: SymbolSet[];
  removed: Record<'layer' | 'feature' | 'symbolSet', string[]>;
  /** Gives a scratch file, or null where the backup has no such photo. */
  fetchPhoto: (id: string) => Promise<string | null>;
}

/** Takes in another phone's changes in one commit, and loses none of this phone's. */
export function createReceive(
  { platform: { files, device } }: Base,
  ledger: Ledger,
  photoFiles: PhotoFiles,
  symbolShelf: SymbolShelf,
  openDraft: () => Draft | null,
) {
  const place = async (path: string, photo: Photo) =>
    (
      await photoFiles.place(path, {
        ...photo,
        format: photoFormat(photo.localPath),
      })
    ).photo;
  const isHere = async ({ localPath }: Photo) => (await files.size(localPath)) !== null;

  async function withPhotosHere(feature: Feature): Promise<Feature> {
    const photos: Photo[] = [];
    for (const photo of feature.photos) if (await isHere(photo)) photos.push(photo);
    return { ...feature, photos };
  }

  /** With photo files of its own, since deleting a feature removes its photos. */
  async function copyOf(held: Feature): Promise<Feature> {
    const photos: Photo[] = [];
    for (const photo of (await withPhotosHere(held)).photos) {
      const id = device.newId();
      await files.copyIn(files.uri(photo.localPath), `${SCRATCH}/${id}`);
      photos.push(await place(`${SCRATCH}/${id}`, { ...photo, id, remoteKey: undefined }));
    }
    return conflictingCopy({ ...held, photos }, device.newId());
  }

  /** Saving the draft would overwrite the arrival unseen. Once it is saved, both are kept. */
  function requireClosed({ features, removed }: Arrivals): void {
    const draft = openDraft();
    if (!draft || ![...features.map(({ id }) => id), ...removed.feature].includes(draft.id)) return;
    throw new UserError(
      'The feature in the editor was changed on another phone. Save or discard it to go on.',
    );
  }

  async function commit({ ownerId, removed, homes, ...arrived }: Arrivals): Promise<number> {
    const heldLayers = ledger.layerStore.getState().layers;
    // The same ids can be in two accounts, by way of an exported archive.
    const isOthers = (held?: Pick<Layer, 'ownerId'>) => isAnothers(held, ownerId);
    const inOthers = (id: string) => isOthers(heldLayers[ledger.get(id)?.layerId ?? '']);

    const [features, copies] = [[], []] as [Feature[], Feature[]];
    // A kill can keep a feature's deletion from the backup, where it then outlives its layer.
    const isHoused = ({ layerId }: Feature) =>
      heldLayers[layerId] ?? homes.find(({ id }) => id === layerId);
    for (const sent of arrived.features.filter(isHoused)) {
      const held = ledger.get(sent.id);
      const arrival = { ...sent, mapId: held?.mapId ?? null };
      if (inOthers(arrival.id) || isOthers(heldLayers[arrival.layerId])) continue;
      if (held && clashes(held, arrival)) copies.push(await copyOf(held));
      features.push(await withPhotosHere(arrival));
    }
    const removedFeatures = removed.feature.filter(
      (id) => ledger.get(id)?.syncState === 'synced' && !inOthers(id),
    );

    const leaving = new Set([...removedFeatures, ...features.map(({ id }) => id)]);
    const staying = (layerId: string) =>
      [...ledger.list(layerId).filter(({ id }) => !leaving.has(id)), ...features, ...copies].filter(
        (each) => each.layerId === layerId,
      );
    const layers = new Map(
      homes.filter(({ id }) => !heldLayers[id]).map((layer) => [layer.id, layer]),
    );
    for (const arrival of arrived.layers.filter(({ id }) => !isOthers(heldLayers[id]))) {
      const unsent = staying(arrival.id).filter(({ syncState }) => syncState === 'local');
      layers.set(arrival.id, settleLayer(arrival, heldLayers[arrival.id], unsent));
    }
    const removedLayers: string[] = [];
    for (const held of removed.layer
      .flatMap((id) => heldLayers[id] ?? [])
      .filter((each) => !isOthers(each))) {
      if (held.syncState === 'local' || staying(held.id).length) layers.set(held.id, touched(held));
      else removedLayers.push(held.id);
    }

    const ownSet = (id: string) => !isOthers(symbolShelf.find(id));
    const sets = arrived.symbolSets
      .filter(({ id }) => ownSet(id))
      .map((set) => settleSymbolSet(set, symbolShelf.find(set.id)));
    const removedSets = removed.symbolSet.filter(
      (id) => ownSet(id) && symbolShelf.find(id)?.syncState === 'synced',
    );

    const edits = await ledger.write({
      layers: [...layers.values()],
      features: [...features, ...copies],
      removedLayers,
      removedFeatures,
      documents: symbolShelf.documentsOf(sets, removedSets),
    });
    await symbolShelf.stored(sets, removedSets);
    await photoFiles.remove(edits.flatMap(({ before, after }) => photosOnlyIn(before, after)));
    return copies.length;
  }

  /** Gives the number of features that both phones had changed. */
  return async (arrivals: Arrivals): Promise<number> => {
    await ledger.inTurn(ledger.vault.establish);
    for (const photo of arrivals.features.flatMap(({ photos }) => photos)) {
      // One that a killed restore left is placed again, or the sweep could take it.
      const path = (await isHere(photo)) ? photo.localPath : await arrivals.fetchPhoto(photo.id);
      if (path) await place(path, photo);
    }
    await ledger.loadAll();
    return ledger.inTurn(() => {
      requireClosed(arrivals);
      return commit(arrivals);
    });
  };
}
