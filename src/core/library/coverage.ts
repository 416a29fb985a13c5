import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { bboxContains } from '@core/geo/bbox';
import type { LonLat } from '@core/geo/types';
import type { MapDoc } from '@core/model/mapDoc';
import type { Sheet } from '@core/model/sheet';
import { sortBy } from '@core/sortBy';

/** Whether a point is inside the neatline, and so on the map itself and not on its collar. */
export function sheetCovers(sheet: Sheet, [lon, lat]: LonLat): boolean {
  const neatline = { type: 'Polygon' as const, coordinates: [sheet.neatline] };
  return (
    bboxContains(sheet.bbox, [lon, lat]) &&
    [lon, lon + 360, lon - 360].some((turn) => booleanPointInPolygon([turn, lat], neatline))
  );
}

/** The frame of a map that covers a point. One with no tiles yet is known only by its box. */
export function frameAt(map: MapDoc, point: LonLat): string | undefined {
  const sheets = map.tiled.map(({ sheet }) => sheet);
  return (
    sheets.find((sheet) => sheetCovers(sheet, point))?.frameKey ??
    map.frames.find(
      ({ key, bbox }) =>
        bboxContains(bbox, point) && sheets.every(({ frameKey }) => frameKey !== key),
    )?.key
  );
}

/** The most detailed map that covers a point. */
export function bestMapAt(maps: readonly MapDoc[], point: LonLat): MapDoc | undefined {
  const covering = maps.filter((map) => frameAt(map, point) !== undefined);
  return sortBy(covering, (map) => map.tiled[0]?.sheet.metresPerPixel ?? Infinity)[0];
}
