import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PNG } from 'pngjs';

import { SHAPES } from '@core/features/symbols';
import { SHAPE_PX } from '@core/scene/featureOverlay';

type Point = [number, number];

// MapLibre reads an edge at three quarters of full alpha, and 8 pixels as the whole range.
const [EDGE, RANGE_PX] = [0.75, 8];
const SIDE_PX = SHAPE_PX + 2 * RANGE_PX;

function signedDistance([x, y]: Point, ring: Point[]): number {
  const distances = ring.slice(1).map(([toX, toY], index) => {
    const [fromX, fromY] = ring[index] as Point;
    const [dx, dy] = [toX - fromX, toY - fromY];
    const along = Math.max(
      0,
      Math.min(1, ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy)),
    );
    return Math.hypot(x - fromX - along * dx, y - fromY - along * dy);
  });
  const inside = booleanPointInPolygon([x, y], { type: 'Polygon', coordinates: [ring] });
  return (inside ? 1 : -1) * Math.min(...distances);
}

/** The built-in symbols as distance fields, which the map can draw in any colour and size. */
export async function build(out: string): Promise<void> {
  for (const [name, points] of Object.entries(SHAPES)) {
    const target = path.join(out, `shape-${name}.png`);
    if (existsSync(target)) continue;
    const toPixel = (unit: string) => RANGE_PX + (Number(unit) * SHAPE_PX) / 24;
    const corners = points.split(' ').map((pair) => pair.split(',').map(toPixel) as Point);
    const ring = [...corners, ...corners.slice(0, 1)];
    const data = new Uint8ClampedArray(4 * SIDE_PX ** 2);
    for (let pixel = 0; pixel < SIDE_PX ** 2; pixel++) {
      const centre: Point = [(pixel % SIDE_PX) + 0.5, Math.floor(pixel / SIDE_PX) + 0.5];
      data[4 * pixel + 3] = 255 * (EDGE + signedDistance(centre, ring) / RANGE_PX);
    }
    const image = new PNG({ width: SIDE_PX, height: SIDE_PX });
    image.data.set(data);
    writeFileSync(target, PNG.sync.write(image));
  }
}
