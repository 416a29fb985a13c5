import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { isNewer } from '@core/model/stamps';

/** The newer layer, with any field of the older that a feature of the older would lose. */
export function mergeLayer(
  arrival: Layer,
  held: Layer | undefined,
  features: readonly Feature[],
): Layer {
  if (!held) return arrival;
  const [newer, older] = isNewer(arrival, held) ? [arrival, held] : [held, arrival];
  const needed = older.schema.filter(
    ({ key }) =>
      !newer.schema.some((field) => field.key === key) &&
      features.some(
        ({ layerId, attributes }) => layerId === held.id && Object.hasOwn(attributes, key),
      ),
  );
  return needed.length ? { ...newer, schema: [...newer.schema, ...needed] } : newer;
}
