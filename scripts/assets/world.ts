import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

import { nearestTurn } from '@core/geo/angles';

/** The atlas is spherical. A flat map needs rings that do not jump, and one that closes a pole. */
function flatten(ring: Position[]): Position[] {
  let last = ring[0]?.[0] ?? 0;
  const start = last;
  const flat = ring.map(([lon = 0, lat = 0]) => [(last = nearestTurn(lon, last)), lat]);
  const closed = last === start ? flat : [...flat, [last, -90], [start, -90], ...flat.slice(0, 1)];
  return closed.map((point) => point.map((degrees) => Number(degrees.toFixed(2))));
}

/** Natural Earth's 1:110m countries, as the outline that lies under every map. */
export async function build(out: string): Promise<void> {
  const target = path.join(out, 'world.json');
  if (existsSync(target)) return;
  const atlas = JSON.parse(
    await readFile(require.resolve('world-atlas/countries-110m.json'), 'utf8'),
  );
  const countries = feature(atlas, 'countries') as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >;
  const features = countries.features.map(({ geometry }) => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const coordinates = polygons.map((rings) => rings.map(flatten));
    return { type: 'Feature', properties: null, geometry: { type: 'MultiPolygon', coordinates } };
  });
  await writeFile(target, JSON.stringify({ type: 'FeatureCollection', features }));
}
