import prettyBytes from 'pretty-bytes';

import type { MapDoc } from '@core/model/mapDoc';
import { formatDay, formatMoment } from '@core/text/dates';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { Details } from '@ui/Details';
import { Sheet } from '@ui/Sheet';

import { FILE_TYPE_NAMES, SOURCE_NAMES } from './labels';

export function MapDetails({ map, onClose }: { map: MapDoc; onClose: () => void }) {
  const units = useUnits();
  const sheet = map.tiled[0]?.sheet;
  const sides = sheet && [sheet.widthPx, sheet.heightPx];
  return (
    <Sheet title={map.name} onClose={onClose}>
      <Details
        rows={[
          ['Source', SOURCE_NAMES[map.source]],
          ['Credit', map.onlineSource?.attribution],
          ['File', FILE_TYPE_NAMES[map.fileType]],
          ['Placed', map.placement && `By you, with ${map.placement.points.length} points`],
          ['Coordinate system', sheet?.crs.name],
          ['Code', sheet?.crs.code],
          ['Datum', sheet?.crs.datum],
          [
            'Datum shift good to',
            sheet?.crs.shiftAccuracyM ? formatDistance(sheet.crs.shiftAccuracyM, units) : null,
          ],
          ['Grid unit', sheet?.crs.unit],
          ['Resolution', sheet && `${Number(sheet.metresPerPixel.toPrecision(3))} m a pixel`],
          ['Pixels', sides?.join(' × ')],
          [
            'Sheet spans',
            sheet &&
              sides?.map((px) => formatDistance(px * sheet.metresPerPixel, units)).join(' × '),
          ],
          ['Pages and insets', map.frames.length > 1 ? String(map.frames.length) : null],
          ['Size on this phone', map.localPath && prettyBytes(map.sizeBytes)],
          ['Added', formatDay(map.addedAt)],
          ['Edition', map.edition?.fileName],
          ['Edition added', map.edition && formatMoment(map.edition.addedAt)],
        ]}
      />
    </Sheet>
  );
}
