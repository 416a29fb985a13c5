import { UserError } from '@core/errors';
import { draftPhotos, readDraftAttributes } from '@core/features/drafting';
import { doubtAbout, placingOf, pointAt } from '@core/features/placing';
import { isShape } from '@core/features/symbols';
import type { LonLat } from '@core/geo/types';
import { type Draft, draftSchema } from '@core/model/draft';
import { type Feature, placedAt, type Placing } from '@core/model/feature';
import { readingOf } from '@core/position/fix';
import { requireName } from '@core/text/names';
import type { PhotoFiles } from '@data/field/photoFiles';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

import { openDraftKeeper } from './draftKeeper';
import { createDraftPhotos } from './draftPhotos';
import type { Features } from './features';
import type { Layers } from './layers';
import type { Ledger } from './ledger';
import type { Photos } from './photos';

export interface Spot {
  at: LonLat;
  name?: string;
}

type Stores = Base &
  Account &
  Position &
  Maps & { layers: Layers; features: Features; photos: Photos };

/** The placemark, or the change to a feature, that is open in the editor. */
export async function openDrafts(stores: Stores, ledger: Ledger, photoFiles: PhotoFiles) {
  const { platform, position, mapView, entitlement, layers, features } = stores;
  const keeper = await openDraftKeeper(ledger);
  const { store, current, flush, show } = keeper;
  const { recover, afterPhotos, ...photoActions } = createDraftPhotos(stores, keeper, photoFiles);
  const end: typeof keeper.end = (finish) => afterPhotos(() => keeper.end(finish));
  const change = (part: Partial<Draft>) => show({ ...current(), ...part, edited: true });

  /** What the map's coordinate bar shows: the user while it follows them, or else the crosshair. */
  function placeShown(): Pick<Draft, 'placing' | 'doubt'> {
    const { follow, viewport } = mapView.getState();
    const { fix, stale } = position.getState();
    if (viewport && (follow === 'off' || !fix)) return { placing: pointAt(viewport.centre) };
    const mine = fix ?? position.requireFix();
    return { placing: placingOf(readingOf(mine)), doubt: doubtAbout(mine, stale) };
  }

  /** False if another draft holds work; that one has to be saved or discarded first. */
  function begin(draft: () => object): boolean {
    if (store.getState().draft?.edited) return false;
    show(draftSchema.parse(draft()));
    return true;
  }

  return {
    ...store,
    ...photoActions,
    flush,

    start: (spot?: Spot) =>
      begin(() => ({
        ...(spot ? { placing: pointAt(spot.at) } : placeShown()),
        id: platform.device.newId(),
        isNew: true,
        layerId: layers.fitting('point')?.id ?? null,
        mapId: mapView.getState().mapId,
        name: spot?.name ?? null,
        createdAt: Date.now(),
      })),

    edit: (feature: Feature) => begin(() => ({ ...feature, isNew: false })),

    /** Takes up the draft that a kill left. */
    async resume(): Promise<void> {
      const { draft, restored } = store.getState();
      if (!draft || !restored) return;
      if (!draft.isNew) await features.find(draft.id);
      store.setState({ restored: false });
      await recover();
    },

    set: (part: Partial<Pick<Draft, 'name' | 'note' | 'layerId'>>) => change(part),
    type: (key: string, text: string) => change({ typed: { ...current().typed, [key]: text } }),
    place: (placing: Placing) => change({ placing, doubt: undefined }),
    confirmPosition: () => change({ doubt: undefined }),

    placeAtMe(): void {
      const fix = position.requireFix();
      change({ placing: placingOf(readingOf(fix)), doubt: doubtAbout(fix, false) });
    },

    setSymbol(symbol: Draft['symbol']): void {
      const shape = symbol?.shape;
      if (shape && shape !== current().symbol?.shape && !isShape(shape))
        entitlement.require('customSymbols');
      change({ symbol });
    },

    /** The feature arrives and the draft goes in one commit. If that fails, the draft stays. */
    save: () =>
      end(async (draft, removal): Promise<Feature | undefined> => {
        const { id, isNew, placing, symbol, mapId, createdAt, doubt } = draft;
        if (doubt) throw new UserError(`${doubt} Confirm it or take it again.`);
        const saved = isNew ? undefined : await features.find(id);
        const layer =
          layers.getState().layers[draft.layerId ?? ''] ??
          (saved ? layers.get(saved.layerId) : layers.fitting('point'));
        const { attributes, errors, spilt } = readDraftAttributes(draft, saved, layer);
        for (const [key, error] of errors) throw new UserError(`${key}: ${error}`);
        const typedName = draft.name?.trim() ?? '';
        const name = typedName && draft.name !== saved?.name ? requireName(typedName) : typedName;
        const note = [draft.note.trim(), ...spilt.map((pair) => pair.join(': '))]
          .filter(Boolean)
          .join('\n');
        const content = { name, note, attributes, symbol };

        if (isNew && placing) {
          const feature = {
            ...placing,
            ...content,
            id,
            mapId,
            createdAt,
            photos: draft.addedPhotos,
          };
          return features.add(feature, layer?.id, removal);
        }
        const edited = (feature: Feature) => ({
          ...(placing ? placedAt(feature, placing) : feature),
          ...content,
          layerId: layer?.id ?? feature.layerId,
          photos: draftPhotos(draft, feature),
        });
        await features.update(id, edited, removal);
        return features.get(id);
      }),

    discard: () =>
      end(async ({ addedPhotos }, removal) => {
        for (const name of removal.keys()) await ledger.inTurn(() => ledger.vault.drop(name));
        await photoFiles.remove(addedPhotos);
      }),
  };
}
