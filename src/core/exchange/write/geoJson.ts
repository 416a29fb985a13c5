import type { Geometry } from '@core/model/feature';

import { wound } from '../parts';
import { type Bundle, flatLayers, type Output } from './bundle';
import { columnsOf } from './columns';

function rightHanded(geometry: Geometry): Geometry {
  const { type, coordinates } = geometry;
  if (type === 'Polygon') return { type, coordinates: wound(coordinates, 'anticlockwise') };
  if (type !== 'MultiPolygon') return geometry;
  return { type, coordinates: coordinates.map((rings) => wound(rings, 'anticlockwise')) };
}

export async function writeGeoJson(bundle: Bundle, output: Output): Promise<void> {
  const layers = flatLayers(bundle);
  const several = layers.length > 1;
  let separator = '';
  output.write(`{"type":"FeatureCollection","name":${JSON.stringify(bundle.name)},"features":[`);
  for (const layer of layers) {
    const columns = await columnsOf([layer], output, { reserved: several ? ['layer'] : [] });
    await output.each(layer.features, (feature) => {
      const properties: Record<string, unknown> = {};
      for (const { key, read } of columns) properties[key] = read(feature) ?? null;
      if (several) properties.layer = layer.name;
      const geometry = rightHanded(feature.geometry);
      output.write(`${separator}\n${JSON.stringify({ type: 'Feature', properties, geometry })}`);
      separator = ',';
    });
  }
  output.write('\n]}\n');
}
