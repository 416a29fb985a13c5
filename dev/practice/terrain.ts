import { contours } from 'd3-contour';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

import type { XY } from '@core/crs/crs';

import { FRAME, LANDMARKS } from './place';

const CELL_PT = 3;
export const COLUMNS = FRAME.width / CELL_PT;
export const ROWS = FRAME.height / CELL_PT;
const CELLS = Array.from({ length: COLUMNS * ROWS }, (_, cell) => cell);

export const WATER_LEVEL_M = 1105;
export const RELIEF_M = 560;
const EROSION_PASSES = 14;

export const pointOf = (cell: number): XY => [
  FRAME.left + ((cell % COLUMNS) + 0.5) * CELL_PT,
  FRAME.top + (Math.floor(cell / COLUMNS) + 0.5) * CELL_PT,
];

const within = (value: number, count: number) =>
  Math.max(0, Math.min(count - 1, Math.floor(value)));

export const cellAt = ([x, y]: XY): number =>
  within((y - FRAME.top) / CELL_PT, ROWS) * COLUMNS + within((x - FRAME.left) / CELL_PT, COLUMNS);

export const beside = (cell: number, right: number, down: number): number =>
  within(cell / COLUMNS + down, ROWS) * COLUMNS + within((cell % COLUMNS) + right, COLUMNS);

const STEPS = [-1, 0, 1].flatMap((down) =>
  [-1, 0, 1].map((right) => ({ right, down, length: Math.hypot(right, down) || 1 })),
);

const blur = (values: number[]) =>
  CELLS.map(
    (cell) => STEPS.reduce((sum, s) => sum + values[beside(cell, s.right, s.down)]!, 0) / 9,
  );

/** Where each cell drains to, how many cells drain through it, and the cells from ridge to river. */
function drain(heights: number[], isWater: boolean[], roughness: number[]) {
  const outlet = CELLS.map((cell) => {
    let [best, steepest] = [cell, 0];
    for (const { right, down, length } of isWater[cell] ? [] : STEPS) {
      const next = beside(cell, right, down);
      const slope = ((heights[cell]! - heights[next]!) / length) * roughness[next]!;
      if (slope > steepest) [best, steepest] = [next, slope];
    }
    return best;
  });
  const downhill = [...CELLS].sort((a, b) => heights[b]! - heights[a]!);
  const flow = CELLS.map(() => 1);
  for (const cell of downhill) if (outlet[cell] !== cell) flow[outlet[cell]!]! += flow[cell]!;
  return { outlet, flow, downhill };
}

/** Hills that streams have worn down towards one river and its lake. */
export function makeTerrain(seed: number) {
  const random = randomLcg(seed);
  const simplex = createNoise2D(random);
  const noise = ([x, y]: XY, sizePt: number) =>
    [1, 2.1, 4.3, 8.9].reduce(
      (sum, f) => sum + simplex((x * f) / sizePt + sizePt, (y * f) / sizePt) / f,
      0,
    );

  const [lakeX, lakeY] = LANDMARKS.lake.point;
  const lean = random() * 0.7 - 0.45;
  const bend = (y: number) => 46 * simplex(y / 260, 7) + lean * y;
  /** The valley's axis, which passes through the lake. */
  const valleyX = (y: number) => lakeX + bend(y) - bend(lakeY);
  const riverX = (y: number) => valleyX(y) + 7 * simplex(y / 42, 3);
  const points = CELLS.map(pointOf);
  const lake = points.map(
    ([x, y]) => 34 + 7 * noise([x, y], 70) - Math.hypot(x - valleyX(y), (y - lakeY) / 1.7),
  );
  const fromWater = points.map(([x, y], cell) =>
    Math.min(Math.abs(x - riverX(y)) - CELL_PT, -lake[cell]!),
  );
  const isWater = fromWater.map((distance) => distance <= 0);
  const uplift = points.map(
    (point, cell) =>
      Math.min(1, 0.06 + (fromWater[cell]! / 75) ** 2) * Math.exp(0.5 * noise(point, 330)),
  );
  const roughness = CELLS.map(() => 0.35 + random());

  let heights = fromWater.map(
    (distance, cell) => distance * (1 + 0.05 * noise(points[cell]!, 240)),
  );
  let drainage = drain(heights, isWater, roughness);
  for (let pass = 0; pass < EROSION_PASSES; pass++) {
    if (pass) drainage = drain(heights, isWater, roughness);
    // In balance with uplift, a stream's slope falls with the area that it drains.
    for (const cell of drainage.downhill.reverse()) {
      const next = drainage.outlet[cell]!;
      const [[x, y], [nextX, nextY]] = [points[cell]!, points[next]!];
      const rise =
        (Math.hypot(x - nextX, y - nextY) * uplift[cell]!) / (drainage.flow[cell]! + 14) ** 0.42;
      heights[cell] = isWater[cell] ? 0 : heights[next]! + rise;
    }
  }
  heights = blur(blur(heights));
  const highest = heights.reduce((a, b) => Math.max(a, b));
  const heightsM = heights.map((height) => WATER_LEVEL_M + (height / highest) * RELIEF_M);
  return { ...drainage, heightsM, lake, points, random, noise, valleyX, riverX };
}
export type Terrain = ReturnType<typeof makeTerrain>;

/** The rings around all cells whose value reaches `level`. */
export const ringsAt = (values: number[], level: number): XY[][] =>
  contours()
    .size([COLUMNS, ROWS])
    .contour(values, level)
    .coordinates.flat()
    .map((ring) => ring.map(([x, y]) => [FRAME.left + x! * CELL_PT, FRAME.top + y! * CELL_PT]));
