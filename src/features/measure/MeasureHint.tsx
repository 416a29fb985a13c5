import { useStore } from 'zustand';

import { CROSSED } from '@core/measure/measurement';
import type { Sketch } from '@state/navigation/sketch';
import { Banner } from '@ui/Banner';

import { useShapeFigures } from './useShapeFigures';

/** What to do next. It floats, because a panel that grew would shift the map under the finger. */
export function MeasureHint({ sketch }: { sketch: Sketch }) {
  const { vertices, closed } = useStore(sketch);
  const { crossed } = useShapeFigures(sketch);
  if (crossed) return <Banner floating text={CROSSED} />;
  if (vertices.length < 2) return <Banner floating text="Tap the map to add points." />;
  const closable = vertices.length === 3 && !closed;
  return closable && <Banner floating text="For an area, end on the first point." />;
}
