import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { type Approach, approachOf, nearestOf } from '@core/measure/stakeout';
import { targetAt } from '@core/model/target';
import { hasProTools } from '@core/plans';
import { formatNumber } from '@core/units/number';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { Position } from '@state/position';

import type { GoTo } from './goTo';

interface State {
  /** Null unless a Pro user has a live fix close to the target. */
  approach: Approach | null;
  /** The ids of the points visited, for each layer that has been read. */
  visited: Record<string, string[]>;
}

const MOST_VISITS = 8000;
const visitsSchema = z.array(z.string());
const keyOf = (layerId: string) => `stakeout/${layerId}`;

/** The last metres to a target, and the round of a layer's points. */
export function createStakeout(stores: Base & Account & Position & FieldData, goTo: GoTo) {
  const { records, notices, platform, entitlement, position, layers, features } = stores;
  const store = createStore<State>(() => ({ approach: null, visited: {} }));
  const skipped = new Set<string>();

  function follow(): void {
    const { fix, stale } = position.getState();
    const { target } = goTo.getState();
    const before = store.getState().approach;
    const live = fix && !stale && hasProTools(entitlement.getState().plan);
    const approach = live && target ? approachOf(fix, target.at, !!before) : null;
    if (approach !== before) store.setState({ approach });
    if (approach && !before) platform.device.buzz();
  }
  goTo.subscribe(follow);
  entitlement.subscribe(follow);
  position.subscribe((now, then) => (now.fix !== then.fix || now.stale !== then.stale) && follow());

  layers.subscribe((now, before) => {
    if (now.layers === before.layers) return;
    const gone = Object.keys(before.layers).filter((id) => !now.layers[id]);
    if (gone.length) void notices.attempt(() => records.remove(gone.map(keyOf)));
  });

  const keep = (layerId: string, ids: string[]) =>
    store.setState(({ visited }) => ({ visited: { ...visited, [layerId]: ids } }));

  /** Less the points that have since been deleted or moved. */
  async function loadVisits(layerId: string): Promise<string[]> {
    await features.load(layerId);
    const stored = (await records.read(keyOf(layerId), visitsSchema)) ?? [];
    const ids = stored.filter((id) => features.get(id)?.layerId === layerId);
    keep(layerId, ids);
    return ids;
  }

  async function saveVisits(layerId: string, ids: string[]): Promise<void> {
    entitlement.require('stakeout');
    if (ids.length > MOST_VISITS)
      throw new UserError(`A round holds ${formatNumber(MOST_VISITS)} visits. Start a new one.`);
    await records.write(keyOf(layerId), ids);
    keep(layerId, ids);
  }

  return {
    ...store,
    loadVisits,
    newRound: (layerId: string) => saveVisits(layerId, []),

    /** Makes the nearest unvisited point the target. Skipped ones come last. */
    async step(how: 'visited' | 'skipped') {
      entitlement.require('stakeout');
      const { target } = goTo.getState();
      const { layerId, featureId } = target ?? {};
      if (!target || !layerId || !featureId) throw new UserError('Go to a saved point first.');
      const before = await loadVisits(layerId);
      const visited = new Set(before);
      if (how === 'skipped') skipped.add(featureId);
      else await saveVisits(layerId, [...visited.add(featureId)]);

      const contents = features.getState().contents[layerId];
      const from = position.getState().fix?.at ?? target.at;
      const wanted = (id: string) => id !== featureId && !visited.has(id) && !skipped.has(id);
      let next = contents && nearestOf(contents, from, wanted);
      if (contents && !next) {
        skipped.forEach((id) => id === featureId || skipped.delete(id));
        next = nearestOf(contents, from, wanted);
      }
      await (next ? goTo.start(targetAt(next)) : goTo.stop());

      const undo = () => saveVisits(layerId, before).then(() => goTo.start(target));
      return { next: goTo.getState().target, count: visited.size, undo };
    },
  };
}
