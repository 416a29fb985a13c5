import { useMemo } from 'react';

import { geometryAreaM2, geometryLengthM } from '@core/geo/measure';
import type { Layer } from '@core/model/layer';
import { formatArea } from '@core/units/area';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';

import { layerCounts } from './labels';
import { useFeatures, useTally } from './useFeatures';

/** A total is given only for layers whose vertices can be measured without holding up a list. */
const TOTALS = {
  point: null,
  line: { mostVertices: 10_000, measure: geometryLengthM, format: formatDistance },
  polygon: { mostVertices: 1000, measure: geometryAreaM2, format: formatArea },
};

/** Such as "9 lines · 6.2 km". */
export function useLayerSummary(layer: Layer): string {
  const units = useUnits();
  const tally = useTally(layer.id);
  const how = TOTALS[layer.geometryType];
  const features = useFeatures(
    layer.id,
    how !== null && (tally?.vertices ?? 0) <= how.mostVertices,
  );
  const total = useMemo(
    () => how && features?.reduce((sum, { geometry }) => sum + how.measure(geometry), 0),
    [how, features],
  );
  return [...layerCounts(layer, tally), ...(how && total ? [how.format(total, units)] : [])].join(
    ' · ',
  );
}
