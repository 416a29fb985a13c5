import { z } from 'zod';

import { lonLatSchema } from '@core/geo/types';
import { geometryOf } from '@core/measure/geometry';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import { openSaved } from '@state/saved';

import { createSketch } from './sketch';

const shapeSchema = z.object({ vertices: z.array(lonLatSchema), closed: z.boolean() });

/** The shape being measured. It is stored as it grows, for it may have taken an hour to walk. */
export async function openMeasure({ records, notices, features }: Base & FieldData) {
  const draft = await openSaved(records, 'measure', shapeSchema, { vertices: [], closed: false });
  const sketch = createSketch();
  sketch.reset(draft.getState().vertices, draft.getState().closed);
  sketch.subscribe(({ vertices, closed }, before) => {
    if (vertices !== before.vertices || closed !== before.closed)
      void notices.attempt(() => draft.save({ vertices, closed }));
  });

  return {
    sketch,
    async save(name: string, layerId?: string) {
      const feature = await features.add(
        { name, geometry: geometryOf(sketch.getState()) },
        layerId,
      );
      sketch.reset();
      return feature;
    },
  };
}
