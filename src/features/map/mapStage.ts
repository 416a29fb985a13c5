import { createContext, use, useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';

import { wrap180 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';
import type { Overlay } from '@core/scene/overlay';
import { sortBy } from '@core/sortBy';

type Gesture = 'press' | 'longPress';

/** Who is asked first: the open tool, then what is drawn on top. */
const TAP_ORDER = ['tool', 'points', 'lines', 'areas'] as const;

interface TapListener {
  gesture: Gesture;
  rank: (typeof TAP_ORDER)[number];
  /** True takes the tap. */
  hear: (at: LonLat) => boolean;
}

/** What the tools of one map screen have put on it. */
export function createMapStage() {
  const overlays = createStore<readonly Overlay[]>(() => []);
  const listeners = new Set<TapListener>();
  return {
    overlays,
    listeners,
    tap: (gesture: Gesture, [lon, lat]: LonLat) =>
      sortBy([...listeners], ({ rank }) => TAP_ORDER.indexOf(rank)).some(
        (listener) => listener.gesture === gesture && listener.hear([wrap180(lon), lat]),
      ),
  };
}

export const MapStage = createContext<ReturnType<typeof createMapStage> | null>(null);

function useStage() {
  const stage = use(MapStage);
  if (!stage) throw new Error('A map tool is mounted outside the map screen');
  return stage;
}

/** Draws on the map while it is mounted. Memoise its props: each new one is sent to the map view. */
export function MapOverlay({ id, source, layers, images }: Overlay): null {
  const { overlays } = useStage();
  useEffect(() => {
    const overlay = { id, source, layers, images };
    overlays.setState(
      (all) =>
        all.some((each) => each.id === id)
          ? all.map((each) => (each.id === id ? overlay : each))
          : [...all, overlay],
      true,
    );
  }, [overlays, id, source, layers, images]);
  useEffect(
    () => () => overlays.setState((all) => all.filter((each) => each.id !== id), true),
    [overlays, id],
  );
  return null;
}

export function useMapTap(
  rank: TapListener['rank'],
  onTap: TapListener['hear'],
  gesture: Gesture = 'press',
): void {
  const { listeners } = useStage();
  const hear = useEffectEvent(onTap);
  useEffect(() => {
    const listener: TapListener = { rank, gesture, hear: (at) => hear(at) };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, rank, gesture]);
}
