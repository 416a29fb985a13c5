import type { Bbox, LonLat } from '@core/geo/types';
import { sheetCovers } from '@core/library/coverage';
import type { Sheet } from '@core/model/sheet';

import { type Camera, fitCamera, type Size, zoomForScale } from './camera';

const WALKING_ZOOM = 15;
const CLOSEST_FIT_ZOOM = 18;
const WORLD: Camera = { centre: [0, 20], zoom: 0.5, bearingDeg: 0 };

/** Where a sheet reads well: a little smaller than one of its pixels to a point. */
function readingZoom(sheet: Sheet | undefined, at: LonLat, size: Size): number {
  if (!sheet || !sheetCovers(sheet, at)) return WALKING_ZOOM;
  return Math.max(zoomForScale(at, 1.5 * sheet.metresPerPixel), fitCamera(sheet.bbox, size).zoom);
}

/** A box is fitted. A point is centred close enough to read, and never zoomed out from. */
export function cameraOn(
  target: LonLat | Bbox,
  size: Size,
  sheet: Sheet | undefined,
  zoomNow = 0,
): Camera {
  const [west, south, east = west, north = south] = target;
  if (west !== east || south !== north)
    return fitCamera([west, south, east, north], size, CLOSEST_FIT_ZOOM);
  const centre: LonLat = [west, south];
  return { centre, zoom: Math.max(zoomNow, readingZoom(sheet, centre, size)), bearingDeg: 0 };
}

/** A map opens on the user if they stand on it, and otherwise whole. */
export function openingCamera(sheet: Sheet | undefined, here: LonLat | undefined, size: Size) {
  if (sheet && !(here && sheetCovers(sheet, here)))
    return { camera: fitCamera(sheet.bbox, size), onUser: false };
  return { camera: here ? cameraOn(here, size, sheet) : WORLD, onUser: true };
}
