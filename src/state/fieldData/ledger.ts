import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { changesOf, type FieldChange } from '@core/features/changes';
import { type Contents, type Edit, RUN_LENGTH, settle, withEdit } from '@core/features/contents';
import { geometryTypeOf, TYPE_NOUNS } from '@core/features/geometry';
import { isNumbered } from '@core/features/naming';
import { count, tallySchema } from '@core/features/tally';
import type { Feature } from '@core/model/feature';
import { type Layer, layerSchema } from '@core/model/layer';
import { forEachPaced, pacer } from '@core/pace';
import { layerDocument, type LayerEntry, readLayers, recount } from '@data/field/layerShelf';
import { createPages } from '@data/field/pages';
import type { Documents, Vault, Watched } from '@data/field/vault';
import { createFeed } from '@state/feed';

/** Its features have passed their schema, and those that it replaces or removes have been read. */
export interface Change {
  layers?: readonly Layer[];
  features?: readonly Feature[];
  removedLayers?: readonly string[];
  removedFeatures?: readonly string[];
  /** The layer that the user made or added to, and the name that they gave the feature. */
  used?: { layerId: string; name?: string };
  /** Other documents that change with it. */
  documents?: Documents;
  /** Only the state of the backup changes, so nothing is redrawn or announced. */
  quiet?: boolean;
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;

/** The one way in which layers and features are read and changed. The other stores are built on it. */
export async function openLedger(vault: Vault) {
  const pages = createPages(vault);
  const entries = new Map((await readLayers(vault, pages)).map((each) => [each.layer.id, each]));
  const column = <Key extends keyof LayerEntry>(key: Key) =>
    Object.fromEntries([...entries].map(([id, entry]) => [id, entry[key]]));
  const layerStore = createStore(() => ({ layers: column('layer'), tallies: column('tally') }));
  /** Has an entry for each layer that has been read whole. */
  const contentStore = createStore(() => ({ contents: {} as Record<string, Contents> }));
  const lists = new Map<string, readonly Feature[]>();
  const inTurn = pLimit(1);
  const feed = createFeed<FieldChange>();

  function entryOf(id: string): LayerEntry {
    const entry = entries.get(id);
    if (!entry) throw new UserError('This layer has been deleted.');
    return entry;
  }

  function list(layerId: string): readonly Feature[] {
    if (!contentStore.getState().contents[layerId]) return [];
    const features = lists.get(layerId) ?? pages.list(layerId);
    lists.set(layerId, features);
    return features;
  }

  function finishLoading(layerId: string): void {
    const { contents } = contentStore.getState();
    const entry = entries.get(layerId);
    if (!entry || contents[layerId]) return;
    const features = pages.list(layerId);
    if (features.length !== entry.tally.count) {
      entries.set(layerId, { ...entry, tally: recount(features, entry.tally) });
      layerStore.setState({ tallies: column('tally') });
    }
    lists.set(layerId, features);
    contentStore.setState({ contents: { ...contents, [layerId]: settle(features) } });
  }

  /** Each page takes its own turn, so that a save never waits for a whole layer. */
  async function load(layerId: string): Promise<readonly Feature[]> {
    const pause = pacer();
    while (entries.has(layerId) && !contentStore.getState().contents[layerId]) {
      await inTurn(async () => (await pages.readNext(layerId)) || finishLoading(layerId));
      await pause();
    }
    return list(layerId);
  }

  function redraw(layerIds: Iterable<string>, edits: readonly Edit[]): void {
    const contents = { ...contentStore.getState().contents };
    for (const id of layerIds) {
      const own = (feature?: Feature) => (feature?.layerId === id ? feature : undefined);
      const drawn = contents[id];
      if (!entries.has(id)) delete contents[id];
      else if (drawn && edits.length > RUN_LENGTH) contents[id] = settle(list(id));
      else if (drawn) {
        contents[id] = edits.reduce(
          (sofar, { before, after }) => withEdit(sofar, { before: own(before), after: own(after) }),
          drawn,
        );
      }
    }
    contentStore.setState({ contents });
  }

  /** What a change does to each feature, and each layer that it touches as it will be. */
  async function workOut(change: Change, signal?: AbortSignal) {
    const touched = new Map<string, LayerEntry>();
    const edits: Edit[] = [];

    function touch(id: string, layer?: Layer): LayerEntry {
      const entry = touched.get(id) ?? {
        layer: layer ?? entryOf(id).layer,
        tally: tallySchema.parse(entries.get(id)?.tally ?? {}),
      };
      touched.set(id, entry);
      return entry;
    }

    for (const layer of change.layers ?? []) touch(layer.id, layerSchema.parse(layer));
    const wanted = new Map<string, Feature | undefined>();
    for (const feature of change.features ?? []) wanted.set(feature.id, feature);
    for (const id of change.removedFeatures ?? []) wanted.set(id, undefined);
    await forEachPaced(
      wanted.keys(),
      (id) => {
        const edit = { before: pages.get(id), after: wanted.get(id) };
        edits.push(edit);
        if (edit.before) count(touch(edit.before.layerId).tally, edit.before, -1);
        if (!edit.after) return;
        const { layer, tally } = touch(edit.after.layerId);
        if (geometryTypeOf(edit.after.geometry) !== layer.geometryType)
          throw new UserError(`“${layer.name}” holds only ${TYPE_NOUNS[layer.geometryType]}s.`);
        count(tally, edit.after, 1);
      },
      pacer(signal),
    );
    if (change.used) {
      const { layerId, name = '' } = change.used;
      const latest = Math.max(...[...entries.values()].map(({ tally }) => tally.usedAt));
      const { tally } = touch(layerId);
      tally.usedAt = Math.max(Date.now(), latest + 1);
      if (isNumbered(name)) tally.lastNumbered = name;
    }
    return { touched, edits };
  }

  /** Call it inside `inTurn`. Nothing in memory changes unless the whole change was stored. */
  async function write(change: Change, watched: Watched = {}): Promise<Edit[]> {
    const { layers = [], removedLayers = [] } = change;
    const { touched, edits } = await workOut(change, watched.signal);
    const { documents, apply } = await pages.plan(edits);
    for (const [id, entry] of touched) documents.set(layerDocument(id), entry);
    for (const id of removedLayers) documents.set(layerDocument(id), null);
    change.documents?.forEach((value, name) => documents.set(name, value));
    if (!documents.size) return [];
    await vault.commit(documents, watched);

    apply();
    const layerIds = new Set([...touched.keys(), ...removedLayers]);
    for (const [id, entry] of touched) entries.set(id, entry);
    for (const id of removedLayers) entries.delete(id);
    if (edits.length) for (const id of layerIds) lists.delete(id);
    layerStore.setState({
      tallies: column('tally'),
      ...(layers.length + removedLayers.length > 0 && { layers: column('layer') }),
    });
    if (change.quiet) return edits;
    redraw(layerIds, edits);
    feed.tell(() => [
      ...layers.map(({ id }) => ({ kind: 'layer', id, removed: false }) as const),
      ...edits.flatMap(changesOf),
      ...removedLayers.map((id) => ({ kind: 'layer', id, removed: true }) as const),
    ]);
    return edits;
  }

  return {
    vault,
    layerStore,
    contentStore,
    feed,
    inTurn,
    write,
    load,
    list,
    get: pages.get,
    layer: (id: string) => entryOf(id).layer,
    /** Every layer's features. */
    async loadAll(): Promise<(readonly Feature[])[]> {
      for (const id of entries.keys()) await load(id);
      return [...entries.keys()].map(list);
    },
  };
}
