import { createStore } from 'zustand/vanilla';

import type { LonLat } from '@core/geo/types';
import { createRoute, type Progress, type Route } from '@core/tracks/route';
import { createFollowedLine } from '@data/tracks/followedLine';
import type { Base } from '@state/base';
import type { Position } from '@state/position';

interface State {
  name: string;
  route: Route | null;
  /** Null until there is a position. */
  progress: Progress | null;
}

/** How far they have come is stored at these steps, to tell the way out from the way back. */
const NOTED_EVERY_M = 25;

/** The line that the user is following, and how far along it they are. It outlasts a restart. */
export function createFollowing({ position, records, notices }: Base & Position) {
  const store = createStore<State>(() => ({ name: '', route: null, progress: null }));
  const kept = createFollowedLine(records);
  let [reachedM, notedM] = [0, 0];

  function locate({ name, route }: Omit<State, 'progress'>): void {
    const at = position.getState().fix?.at;
    const progress = route && at ? route.locate(at, reachedM) : null;
    reachedM = progress?.reachedM ?? reachedM;
    store.setState({ name, route, progress });
  }

  function show(name: string, line: readonly LonLat[], fromM = 0): void {
    const route = createRoute(line);
    reachedM = notedM = fromM;
    locate({ name, route });
  }

  function follow(name: string, line: readonly LonLat[]): void {
    show(name, line);
    void notices.attempt(() => kept.save(name, line));
  }

  function reverse(): void {
    const { name, route } = store.getState();
    if (route) follow(name, [...route.line].reverse());
  }

  position.subscribe(({ fix }, before) => {
    if (!store.getState().route || fix === before.fix) return;
    locate(store.getState());
    if (reachedM - notedM < NOTED_EVERY_M) return;
    notedM = reachedM;
    // An earlier note will do, and a full disk is not worth a toast at every step.
    kept.noteReached(reachedM).catch(() => {});
  });

  void notices.attempt(async () => {
    const found = await kept.load();
    if (found && store.getState() === store.getInitialState())
      show(found.name, found.line, found.reachedM);
  });

  return {
    ...store,
    reverse,

    stop(): void {
      locate({ name: '', route: null });
      void notices.attempt(kept.clear);
    },

    /** Heads for the further end, so that a track just walked is followed back. */
    start(name: string, line: readonly LonLat[]): void {
      const at = position.getState().fix?.at;
      const place = at && createRoute(line).locate(at);
      follow(name, place && place.remainingM < place.alongM ? [...line].reverse() : line);
    },
  };
}
