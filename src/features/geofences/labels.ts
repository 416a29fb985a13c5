import { geometryTypeOf } from '@core/features/geometry';
import { geometryAreaM2 } from '@core/geo/measure';
import type { FenceShape, Geofence } from '@core/model/geofence';
import type { Units } from '@core/model/settings';
import { formatArea } from '@core/units/area';
import { formatDistance } from '@core/units/distance';

export const TRIGGER_NAMES: Record<Geofence['trigger'], string> = {
  enter: 'Entering',
  exit: 'Leaving',
  both: 'In and out',
};

export function shapeName({ geometry, radiusM }: FenceShape, units: Units): string {
  switch (geometryTypeOf(geometry)) {
    case 'point':
      return `${formatDistance(radiusM, units)} radius`;
    case 'line':
      return `${formatDistance(2 * radiusM, units)} corridor`;
    case 'polygon':
      return formatArea(geometryAreaM2(geometry), units);
  }
}
