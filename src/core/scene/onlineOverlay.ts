import type { Bbox } from '@core/geo/types';
import type { XyzSource } from '@core/model/onlineSource';

import { MAX_ZOOM, type Viewport, visibleBbox } from './camera';
import type { Overlay } from './overlay';

export interface TileWindow {
  bbox: Bbox;
  zoom: number;
}

/** What is on screen, widened to whole tiles so that a small move does not change it. */
export function tileWindow(view: Viewport): TileWindow {
  const zoom = Math.max(0, Math.min(MAX_ZOOM, Math.round(view.zoom + 1)));
  const stepDeg = 360 / 2 ** zoom;
  const up = (degrees: number, most: number) =>
    Math.min(most, Math.ceil(degrees / stepDeg) * stepDeg);
  const [west, south, east, north] = visibleBbox(view);
  return { zoom, bbox: [-up(-west, 180), -up(-south, 85), up(east, 180), up(north, 85)] };
}

export function onlineOverlay(source: Omit<XyzSource, 'id' | 'name' | 'attribution'>): Overlay {
  const { tileUrlTemplate, minZoom: minzoom, maxZoom: maxzoom } = source;
  const id = `online:${maxzoom}:${tileUrlTemplate}`;
  return {
    id,
    source: { type: 'raster', tiles: [tileUrlTemplate], tileSize: 256, minzoom, maxzoom },
    layers: [{ id, slot: 'sheet', type: 'raster' }],
  };
}
