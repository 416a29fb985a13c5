import type { TiledFrame } from '@core/model/mapDoc';

import type { Overlay } from './overlay';

export function sheetOverlay({ tilesPath, pyramid }: TiledFrame, archiveUri: string): Overlay {
  const id = `sheet:${tilesPath}`;
  // Declared at half their size, so that a dense screen is given the sharper zoom level.
  const tileSize = Math.round(pyramid.tileSize / 2);
  return {
    id,
    source: { type: 'raster', url: `pmtiles://${archiveUri}`, tileSize },
    layers: [{ id, slot: 'sheet', type: 'raster', paint: { 'raster-fade-duration': 0 } }],
  };
}
