import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { baseStyle } from '@core/scene/baseStyle';
import type { Overlay } from '@core/scene/overlay';
import { worldInk } from '@ui/tokens';

/** Whether a zoom expression stands inside `match` or `case`, which crashes iOS. */
const branchesOnZoom = (value, inBranch = false) =>
  Array.isArray(value) &&
  ((inBranch && value[0] === 'zoom') ||
    value.some((part) =>
      branchesOnZoom(part, inBranch || value[0] === 'match' || value[0] === 'case'),
    ));

/** What the style specification, or a phone, would refuse in the map that these overlays make. */
export function styleErrors(...overlays: Overlay[]): string[] {
  const style: any = baseStyle({ type: 'FeatureCollection', features: [] }, worldInk.light);
  for (const { id, source, layers } of overlays) {
    style.sources[id] = source;
    style.layers.push(...layers.map(({ slot: _slot, ...layer }) => ({ ...layer, source: id })));
  }
  const crashes = style.layers
    .filter(({ paint, layout }) =>
      Object.values({ ...paint, ...layout }).some((value) => branchesOnZoom(value)),
    )
    .map(({ id }) => `${id}: zoom inside match or case`);
  return [...validateStyleMin(style).map(({ message }) => message), ...crashes];
}
