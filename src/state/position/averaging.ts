import { createStore } from 'zustand/vanilla';

import { type Average, AVERAGE_OF, averageFixes, requireFixCount } from '@core/position/average';
import { type Fix, isMeasured, qualityName } from '@core/position/fix';
import type { Account } from '@state/account';
import type { Base } from '@state/base';

import type { LivePosition } from './livePosition';

export interface AveragingRun {
  target: number;
  average: Average | null;
  /** Why fixes are being left out for now. */
  paused: string | null;
}

/** A fix is a moment old when it arrives. */
const LATENCY_MS = 1500;

function reasonToPause({ quality, source }: Fix, first: Fix | undefined): string | null {
  if (first && source !== first.source) return `Paused until ${first.source} is back.`;
  if (quality === null || isMeasured(quality)) return null;
  return `Paused: ${qualityName(quality).toLowerCase()} positions are not averaged.`;
}

export function createAveraging(
  { entitlement, platform: { device } }: Base & Account,
  position: LivePosition,
) {
  const store = createStore<{ run: AveragingRun | null }>(() => ({ run: null }));
  let end: ((average: Average | null) => void) | undefined;

  function collector(target: number): (fix: Fix) => void {
    const since = Date.now() - LATENCY_MS;
    const fixes: Fix[] = [];
    return (fix) => {
      const { run } = store.getState();
      if (!run || position.takenAt(fix) < since || fix.time <= (fixes.at(-1)?.time ?? 0)) return;
      const paused = reasonToPause(fix, fixes[0]);
      if (!paused) fixes.push(fix);
      const average = paused ? run.average : averageFixes(fixes, target);
      store.setState({ run: { target, average, paused } });
      if (average?.reading.averagedFixes !== target) return;
      device.buzz();
      end?.(average);
    };
  }

  return {
    ...store,

    /** Gives the mean once `target` fixes have passed the filter, or null if it is called off. */
    async start(target: number): Promise<Average | null> {
      entitlement.require('averaging');
      const collect = collector(requireFixCount(target));
      end?.(null);
      store.setState({ run: { target, average: null, paused: null } });
      const stops = [
        position.onFixes((fixes) => fixes.forEach(collect)),
        position.hold(),
        device.keepAwake(),
      ];
      return new Promise((resolve) => {
        end = (average) => {
          end = undefined;
          stops.forEach((stop) => stop());
          store.setState({ run: null });
          resolve(average);
        };
      });
    },

    /** Ends early, with the mean so far if that has enough fixes. */
    stop(): void {
      const average = store.getState().run?.average;
      end?.(average && average.reading.averagedFixes >= AVERAGE_OF.least ? average : null);
    },
    cancel: () => end?.(null),
  };
}
