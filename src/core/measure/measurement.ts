import { crossesItself } from '@core/geo/crossing';
import { pathLengthM, ringAreaM2 } from '@core/geo/measure';

import { isArea, outlineOf, type Shape } from './shape';

/** Past this, working the figures out at every edit would hold up the next. */
const MOST_VERTICES = 2000;

/** A length needs two points. An area needs three, and sides that do not cross. */
export function measureShape(shape: Shape) {
  if (shape.vertices.length > MOST_VERTICES) return { crossed: false, lengthM: null, areaM2: null };
  const crossed = isArea(shape) && crossesItself(shape.vertices);
  return {
    crossed,
    lengthM: shape.vertices.length >= 2 ? pathLengthM(outlineOf(shape)) : null,
    areaM2: isArea(shape) && !crossed ? ringAreaM2(shape.vertices) : null,
  };
}

export const CROSSED = 'The sides cross. Move or undo a point to get an area.';
