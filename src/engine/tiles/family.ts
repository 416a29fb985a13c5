import type { Bytes } from '@engine/job';

import type { Plan, TileAt } from './plan';
import type { Quarters } from './tileMaker';

export interface Parent extends TileAt {
  quarters: Quarters;
  missing: number;
}

const parentOf = ({ zoom, x, y }: TileAt): TileAt => ({ zoom: zoom - 1, x: x >> 1, y: y >> 1 });
const keyOf = ({ zoom, x, y }: TileAt) => `${zoom}/${x & (2 ** zoom - 1)}/${y}`;

/**
 * Holds each finished tile's quarter until its siblings are done. The function that it returns
 * takes one tile, and gives back the parent if that was its last child.
 */
export function gatherFamilies({ tiles, pyramid }: Plan) {
  const parents = new Map<string, Parent>();
  function expect(child: TileAt): void {
    if (child.zoom === pyramid.minZoom) return;
    const at = parentOf(child);
    const known = parents.get(keyOf(at));
    if (known) return void known.missing++;
    parents.set(keyOf(at), { ...at, quarters: [], missing: 1 });
    expect(at);
  }
  tiles.forEach(expect);

  return (child: TileAt, quarter: Bytes | undefined): Parent | null => {
    const parent = parents.get(keyOf(parentOf(child)));
    if (!parent) return null;
    parent.quarters[(child.y & 1) * 2 + (child.x & 1)] = quarter;
    if (--parent.missing) return null;
    parents.delete(keyOf(parent));
    return parent;
  };
}
