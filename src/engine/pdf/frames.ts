import { bboxClip } from '@turf/bbox-clip';

import type { Crs, XY } from '@core/crs/crs';
import { createProjection, geographicOn, isGeographic } from '@core/crs/projection';
import { crsFromCode } from '@core/crs/resolve';
import { nearestTurn } from '@core/geo/angles';
import { centroid, fitAffine, type Pair } from '@core/georef/fit';
import { applyTransform, stretchAt, type Transform } from '@core/georef/transform';
import { extentOf } from '@engine/raster/outline';

import { readLgiDicts } from './lgiDict';
import { WHOLE_PAGE, type Box, type Page } from './page';
import type { Registration } from './registration';
import { readViewports } from './viewports';

/** A map on a page. Its places are fractions of the page as shown. */
export interface PdfFrame {
  key: string;
  name: string;
  page: Page;
  isInset: boolean;
  neatline: XY[];
  /** Null while its system is unknown. */
  placed: { crs: Crs; toCrs: Transform } | null;
  /** Of the ground coordinates as the file gives them. */
  extent: Box;
}

/** US Topo's name for the map itself, whose other frames may be declared as large. */
const MAIN_NAME = 'Map Layers';

/** A page is flat in its projection, not in degrees, so corners are projected before the fit. */
function projected(pairs: Pair[], crs: Crs, angles?: Crs | null): Pair[] {
  const [own, grid] = [createProjection(angles ?? geographicOn(crs)), createProjection(crs)];
  return pairs.map(({ from, to }) => {
    const [x, y] = grid.fromLonLat(own.toLonLat(to));
    return { from, to: [isGeographic(crs) ? nearestTurn(x, to[0]) : x, y] };
  });
}

function toFrame(registration: Registration, page: Page, chosenCrs = '') {
  const { name, inDegrees, angles } = registration;
  const pairs = registration.pairs.map(({ from, to }) => ({ from: page.toFraction(from), to }));
  const ring = registration.neatline.map(page.toFraction);
  const shown = bboxClip({ type: 'Polygon', coordinates: [ring] }, WHOLE_PAGE);
  const neatline = (shown.geometry.coordinates[0] ?? []).slice(0, -1) as XY[];
  const [left, top, right, bottom] = extentOf(neatline);
  const asWritten = fitAffine(pairs);
  if (!(right > left && bottom > top && asWritten && stretchAt(asWritten, [0, 0]).area)) return [];

  const ground = pairs.map(({ to }) => to);
  const where = inDegrees ? { lonLat: centroid(ground) } : centroid(ground);
  const placeIn = (crs: Crs | null) => {
    const toCrs = crs && inDegrees ? fitAffine(projected(pairs, crs, angles)) : asWritten;
    if (!crs || !toCrs) return null;
    const [, lat] = createProjection(crs).toLonLat(applyTransform(toCrs, centroid(neatline)));
    return Math.abs(lat) <= 90 ? { crs, toCrs } : null;
  };
  const placed = placeIn(registration.crs) ?? placeIn(crsFromCode(chosenCrs, where));
  const rank = name === MAIN_NAME ? 2 : (right - left) * (bottom - top);
  return { name, page, neatline, placed, extent: extentOf(ground), rank };
}

/** The page's frames, its main one first. `chosenCrs` serves those whose own system is unknown. */
export function readFrames(page: Page, chosenCrs?: string): PdfFrame[] {
  const encodings = [readViewports(page.entries), readLgiDicts(page)].map((registrations) =>
    registrations.flatMap((registration) => toFrame(registration, page, chosenCrs)),
  );
  // A file in both encodings states each frame twice.
  const frames = encodings.find((all) => all.some(({ placed }) => placed)) ?? encodings.flat();
  const [main] = [...frames].sort((a, b) => b.rank - a.rank);
  return frames
    .map((frame, at) => ({ ...frame, key: `${page.index + 1}.${at + 1}`, isInset: frame !== main }))
    .sort((a, b) => Number(a.isInset) - Number(b.isInset));
}
