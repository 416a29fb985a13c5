import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { bboxCentre } from '@core/geo/bbox';
import type { LonLat } from '@core/geo/types';
import { sortBy } from '@core/sortBy';
import { useApp } from '@features/shell/appContext';

export interface KnownPlace {
  at: LonLat;
  /** The map whose middle it is; null for the user's own position. */
  mapName: string | null;
}

/** Where new data probably lies: at the user's first fix, or else on the map that they last used. */
export function useKnownPlace(): KnownPlace | undefined {
  const { position, library } = useApp();
  const located = useStore(position, ({ fix }) => fix !== null);
  useEffect(() => position.hold(), [position]);
  return useMemo(() => {
    const { fix } = position.getState();
    if (located && fix) return { at: fix.at, mapName: null };
    const maps = sortBy(Object.values(library.getState().maps), (map) => -(map.openedAt ?? 0));
    return maps.flatMap(({ name, frames }) =>
      frames.map(({ bbox }) => ({ at: bboxCentre(bbox), mapName: name })),
    )[0];
  }, [position, library, located]);
}
