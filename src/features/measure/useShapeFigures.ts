import { useMemo } from 'react';
import { useStore } from 'zustand';

import { measureShape } from '@core/measure/measurement';
import { areaParts } from '@core/units/area';
import { lengthParts } from '@core/units/distance';
import { UNKNOWN } from '@core/units/quantity';
import { useUnits } from '@features/settings/useUnits';
import type { Sketch } from '@state/navigation/sketch';
import type { Figure } from '@ui/Figures';

/** A sketch's distance, or its area and perimeter. */
export function useShapeFigures(sketch: Sketch) {
  const { vertices, closed } = useStore(sketch);
  const units = useUnits();
  const { lengthM, areaM2, crossed } = useMemo(
    () => measureShape({ vertices, closed }),
    [vertices, closed],
  );
  const length = lengthM === null ? UNKNOWN : lengthParts(lengthM, units);
  const figures: Figure[] = closed
    ? [
        { label: 'Area', ...(areaM2 === null ? UNKNOWN : areaParts(areaM2, units)) },
        { label: 'Perimeter', ...length },
      ]
    : [{ label: 'Distance', ...length }];
  return { figures, lengthM, crossed, complete: !crossed && vertices.length >= (closed ? 3 : 2) };
}
