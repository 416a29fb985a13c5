import { createStore } from 'zustand/vanilla';

import { checkFence } from '@core/geofences/crossing';
import type { Geofence } from '@core/model/geofence';
import type { Fix } from '@core/position/fix';
import { createJumpGate, errorOf } from '@core/position/jumps';
import { formatClock } from '@core/text/dates';
import type { Base } from '@state/base';
import type { Position } from '@state/position';

import type { Geofences } from './geofences';

interface FenceAlert {
  fenceId: string;
  title: string;
  time: number;
}

/** A position from cell towers, or one that the phone blurs, says nothing of a fence. */
const WORST_ACCURACY_M = 100;
/** A late batch is still news. A fix that the system kept from this morning is not. */
const OLDEST_MS = 10 * 60_000;

/** Checks each fix against the watched fences, and tells the user of crossings. */
export function createFenceAlerts(
  { position, platform: { notifier, device } }: Base & Position,
  geofences: Geofences,
) {
  /** The latest of each fence, until the user dismisses it. */
  const store = createStore(() => ({ unread: [] as FenceAlert[] }));
  const gate = createJumpGate();
  let lastTime = 0;

  const without = (fenceId: string) =>
    store.getState().unread.filter((each) => each.fenceId !== fenceId);

  function believable(fix: Fix): Fix[] {
    const ageMs = Date.now() - position.takenAt(fix);
    const repeats = fix.time <= lastTime && lastTime - fix.time < OLDEST_MS;
    if (repeats || ageMs > OLDEST_MS || errorOf(fix) > WORST_ACCURACY_M) return [];
    lastTime = fix.time;
    return gate(fix);
  }

  function after(fixes: Fix[], alerts: FenceAlert[], before: Geofence): Geofence[] {
    let fence = before;
    for (const fix of fixes) {
      // A relaunch may bring back fixes from before the last alert.
      const { alertedAt } = fence;
      if (alertedAt && fix.time < alertedAt && alertedAt - fix.time < OLDEST_MS) continue;
      const change = checkFence(fence, fix);
      if (change) fence = { ...fence, ...change.state };
      if (!change?.alert) continue;
      const title = `${change.alert === 'enter' ? 'Entered' : 'Left'} ${fence.name}`;
      alerts.push({ fenceId: fence.id, title, time: position.takenAt(fix) });
    }
    return fence === before ? [] : [fence];
  }

  async function raise(alert: FenceAlert): Promise<void> {
    store.setState({ unread: [...without(alert.fenceId), alert] });
    device.buzz();
    await notifier.notify(alert.title, `Geofence crossed at ${formatClock(alert.time)}.`);
  }

  position.onFixes(async (batch) => {
    if (!geofences.getState().watched.length) return;
    const fixes = batch.flatMap(believable);
    const alerts: FenceAlert[] = [];
    try {
      await geofences.observe((watched) => watched.flatMap((fence) => after(fixes, alerts, fence)));
    } finally {
      await Promise.all(alerts.map(raise));
    }
  });

  return { ...store, dismiss: (fenceId: string) => store.setState({ unread: without(fenceId) }) };
}
