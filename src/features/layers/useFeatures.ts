import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Feature } from '@core/model/feature';
import type { GeometryType, Layer } from '@core/model/layer';
import { isAnothers } from '@core/model/stamps';
import { sortBy } from '@core/sortBy';
import { naturalKey } from '@core/text/search';
import { useApp } from '@features/shell/appContext';

export const useLayer = (id: string | null | undefined): Layer | undefined =>
  useStore(useApp().layers, ({ layers }) => (id ? layers[id] : undefined));

/** Reads a layer's features while `wanted`. Undefined until they are in. */
export function useContents(layerId: string, wanted = true) {
  const { features, notices } = useApp();
  useEffect(() => {
    if (wanted) void notices.attempt(() => features.load(layerId));
  }, [features, notices, layerId, wanted]);
  return useStore(features, ({ contents }) => contents[layerId]);
}

/** Undefined while they are being read. */
export function useFeatures(layerId: string, wanted = true): readonly Feature[] | undefined {
  const { features } = useApp();
  const loaded = useContents(layerId, wanted) !== undefined;
  return useStore(features, () => (wanted && loaded ? features.list(layerId) : undefined));
}

/** A feature of a layer that has been read. */
export function useFeature(id: string | null | undefined): Feature | undefined {
  const { features } = useApp();
  return useStore(features, () => (id ? features.get(id) : undefined));
}

export const useTally = (layerId: string) =>
  useStore(useApp().layers, ({ tallies }) => tallies[layerId]);

/** Every layer, by name. */
export function useLayers(): Layer[] {
  const layers = useStore(useApp().layers, (state) => state.layers);
  return useMemo(() => sortBy(Object.values(layers), ({ name }) => naturalKey(name)), [layers]);
}

/** The layers that the user can put a feature of this type into. */
export function useLayersFor(type: GeometryType): Layer[] {
  const userId = useStore(useApp().session, ({ user }) => user?.id ?? null);
  return useLayers().filter((layer) => layer.geometryType === type && !isAnothers(layer, userId));
}
