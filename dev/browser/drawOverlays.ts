import { Asset } from 'expo-asset';
import type {
  GeoJSONSource,
  LayerSpecification,
  Map as GlMap,
  SourceSpecification,
} from 'maplibre-gl';

import { type MapImage, type Overlay, type OverlayLayer, slotCeiling } from '@core/scene/overlay';

/** Returns a function that brings a loaded map from the overlays it has to the ones it is given. */
export function overlayDrawer(map: GlMap): (overlays: readonly Overlay[]) => void {
  let drawn = new Map<string, Overlay>();
  const requested = new Set<string>();

  async function addImage(name: string, { source, sdf }: MapImage): Promise<void> {
    if (requested.has(name)) return;
    requested.add(name);
    const { data } = await map.loadImage(
      typeof source === 'object' ? source.uri : Asset.fromModule(source).uri,
    );
    map.addImage(name, data, { sdf });
  }

  const removeLayers = (layers: readonly OverlayLayer[] = []) =>
    layers.forEach(({ id }) => map.removeLayer(id));

  function draw({ id, source, layers, images = {} }: Overlay): void {
    const before = drawn.get(id);
    for (const [name, image] of Object.entries(images))
      addImage(name, image).catch(() => requested.delete(name));
    if (!before) map.addSource(id, source as SourceSpecification);
    else if (
      source.type === 'geojson' &&
      before.source.type === 'geojson' &&
      source.data !== before.source.data
    ) {
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
    }
    if (layers === before?.layers) return;
    removeLayers(before?.layers);
    for (const { slot, ...layer } of layers)
      map.addLayer({ ...layer, source: id } as LayerSpecification, slotCeiling(slot));
  }

  return (overlays) => {
    const wanted = new Map(overlays.map((overlay) => [overlay.id, overlay]));
    for (const { id, layers } of drawn.values()) {
      if (wanted.has(id)) continue;
      removeLayers(layers);
      map.removeSource(id);
    }
    overlays.filter((overlay) => overlay !== drawn.get(overlay.id)).forEach(draw);
    drawn = wanted;
  };
}
