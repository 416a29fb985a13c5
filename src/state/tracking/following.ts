import { createStore } from 'zustand/vanilla';

import type { LonLat } from '@core/geo/types';
import { createRoute, type Progress, type Route } from '@core/tracks/route';
import type { Position } from '@state/position';

interface State {
  name: string;
  route: Route | null;
  /** Null until there is a position. */
  progress: Progress | null;
}

/** The line that the user is following, and how far along it they are. */
export function createFollowing({ position }: Position) {
  const store = createStore<State>(() => ({ name: '', route: null, progress: null }));

  function take(route: Route | null, reachedM?: number): void {
    const at = position.getState().fix?.at;
    store.setState({ route, progress: route && at ? route.locate(at, reachedM) : null });
  }

  function reverse(): void {
    const { route } = store.getState();
    if (route) take(createRoute([...route.line].reverse()));
  }

  position.subscribe(({ fix }, before) => {
    const { route, progress } = store.getState();
    if (route && fix !== before.fix) take(route, progress?.reachedM);
  });

  return {
    ...store,
    reverse,
    stop: () => take(null),

    /** Heads for the further end, so that a track just walked is followed back. */
    start(name: string, line: readonly LonLat[]): void {
      take(createRoute(line));
      store.setState({ name });
      const { progress } = store.getState();
      if (progress && progress.remainingM < progress.alongM) reverse();
    },
  };
}
