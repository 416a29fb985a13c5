import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import {
  fencesOverPlan,
  isWatched,
  requireFenceShape,
  requireFenceSlot,
} from '@core/geofences/rules';
import {
  type FenceShape,
  type FenceTerms,
  type Geofence,
  geofenceSchema,
  UNKNOWN_STATE,
} from '@core/model/geofence';
import type { MapDoc } from '@core/model/mapDoc';
import { touched } from '@core/model/stamps';
import { PlanError, PLANS } from '@core/plans';
import { sortBy } from '@core/sortBy';
import { requireName } from '@core/text/names';
import { formatCount } from '@core/units/number';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

interface State {
  byId: Record<string, Geofence>;
  /** The map whose fences are watched, beside the global ones. */
  lastMapId: string | null;
  watched: readonly Geofence[];
}

const PREFIX = 'geofence/';

function lastOpened(maps: Record<string, MapDoc>): string | null {
  const map = sortBy(Object.values(maps), ({ openedAt }) => openedAt ?? 0).at(-1);
  return map?.openedAt ? map.id : null;
}

const stateOf = (fences: readonly Geofence[], lastMapId: string | null): State => {
  const byId = Object.fromEntries(fences.map((fence) => [fence.id, fence]));
  const watched = Object.values(byId).filter((fence) => isWatched(fence, lastMapId));
  return { byId, lastMapId, watched };
};

export type Geofences = Awaited<ReturnType<typeof openGeofences>>;

export async function openGeofences(stores: Base & Account & Position & Maps) {
  const { records, library, entitlement, notices, ownerId, platform, position } = stores;
  const stored = await records.readAll(PREFIX, geofenceSchema);
  const store = createStore(() => stateOf(stored, lastOpened(library.getState().maps)));
  const inTurn = pLimit(1);

  const all = () => Object.values(store.getState().byId);
  const plan = () => entitlement.getState().plan;
  const show = (fences: readonly Geofence[]) =>
    store.setState(({ lastMapId }) => stateOf(fences, lastMapId));
  const write = (fence: Geofence) => records.write(PREFIX + fence.id, fence);

  async function put(fences: readonly Geofence[]): Promise<void> {
    if (!fences.length) return;
    await Promise.all(fences.map(write));
    show([...all(), ...fences]);
  }

  const switchOff = (fences: Geofence[], change?: Partial<Geofence>) =>
    put(fences.map((fence) => touched({ ...fence, ...change, active: false })));

  async function holdToPlan(): Promise<void> {
    const over = fencesOverPlan(plan(), all());
    if (!over.length) return;
    await switchOff(over);
    const title = `${formatCount(over.length, 'geofence')} switched off`;
    const why = `The ${PLANS[plan()].name} plan does not cover ${over.length > 1 ? 'them' : 'it'}.`;
    notices.fail(new PlanError(`${title}. ${why}`));
    if (!position.isOnScreen()) await platform.notifier.notify(title, why);
  }

  async function turnTo(lastMapId: string | null): Promise<void> {
    const before = store.getState();
    if (lastMapId === before.lastMapId) return;
    store.setState(stateOf(all(), lastMapId));
    const left = before.watched.filter((fence) => !isWatched(fence, lastMapId));
    if (!left.length) return;
    const map = library.getState().maps[before.lastMapId ?? '']?.name;
    notices.show(`No longer watching ${formatCount(left.length, 'geofence')} on “${map}”.`);
    await put(left.map((fence) => ({ ...fence, ...UNKNOWN_STATE })));
  }

  const soon = (step: () => Promise<void>) => notices.attempt(() => inTurn(step));
  entitlement.subscribe(() => void soon(holdToPlan));
  library.subscribe(({ maps }, before) => {
    if (maps !== before.maps) void soon(() => turnTo(lastOpened(library.getState().maps)));
  });
  library.beforeRemoval((id) =>
    inTurn(() =>
      switchOff(
        all().filter(({ scope, mapId }) => scope === 'map' && mapId === id),
        { mapId: null },
      ),
    ),
  );
  await soon(holdToPlan);

  return {
    ...store,

    /** Refuses now what `add` would refuse, before the user has drawn anything. */
    requireSlot: (scope: Geofence['scope']) =>
      requireFenceSlot(plan(), { scope, mapId: store.getState().lastMapId }, all()),

    add: (given: FenceShape & FenceTerms) =>
      inTurn(async () => {
        requireFenceShape(given);
        const fence = geofenceSchema.parse({
          ...given,
          name: requireName(given.name),
          id: platform.device.newId(),
          ownerId: ownerId(),
          mapId: given.scope === 'map' ? store.getState().lastMapId : null,
          createdAt: Date.now(),
          updatedAt: Date.now(),
        });
        requireFenceSlot(plan(), fence, all());
        await put([fence]);
        return fence;
      }),

    update: (id: string, change: Partial<FenceShape & FenceTerms & Pick<Geofence, 'active'>>) =>
      inTurn(async () => {
        const { byId, lastMapId } = store.getState();
        const before = byId[id];
        if (!before) throw new UserError('This geofence has been deleted.');
        const fence = touched({
          ...before,
          ...change,
          name: requireName(change.name ?? before.name),
        });
        // One whose map is gone joins the open map when it is switched on again.
        fence.mapId =
          fence.scope === 'global' ? null : (fence.mapId ?? (fence.active ? lastMapId : null));
        requireFenceShape(fence);
        const others = all().filter((other) => other.active && other.id !== id);
        if (fence.active) requireFenceSlot(plan(), fence, others);
        const asItWas = (['active', 'geometry', 'radiusM'] as const).every(
          (key) => fence[key] === before[key],
        );
        await put([asItWas ? fence : { ...fence, ...UNKNOWN_STATE }]);
      }),

    remove: (id: string) =>
      inTurn(async () => {
        await records.remove([PREFIX + id]);
        show(all().filter((fence) => fence.id !== id));
      }),

    /** On any plan. One that is here already is replaced only by a newer one. Gives how many came. */
    restore: (fences: readonly Geofence[]) =>
      inTurn(async () => {
        const [{ byId }, { maps }] = [store.getState(), library.getState()];
        const newer = fences.filter(({ id, updatedAt }) => updatedAt > (byId[id]?.updatedAt ?? -1));
        await put(
          newer.map((fence) => ({
            ...fence,
            ...UNKNOWN_STATE,
            ...(fence.scope === 'map' &&
              !maps[fence.mapId ?? ''] && { mapId: null, active: false }),
          })),
        );
        await holdToPlan();
        return newer.length;
      }),

    /**
     * Lets `check` give new states for the watched fences. They are shown before they are written:
     * on a full disk, waiting for the write would repeat an alert at every fix.
     */
    observe: (check: (watched: readonly Geofence[]) => Geofence[]) =>
      inTurn(async () => {
        const changed = check(store.getState().watched);
        if (!changed.length) return;
        show([...all(), ...changed]);
        await Promise.all(changed.map(write));
      }),
  };
}
