import type { XY } from '@core/crs/crs';
import { centroid } from '@core/georef/fit';

import { type Layer, series, smooth } from './layer';
import { INK, polygon, rectangle, type Colour, type Paint } from './pen';
import { FRAME, LANDMARK_RADIUS_M, LANDMARKS, METRES_PER_POINT } from './place';
import { cellAt, pointOf, RELIEF_M, WATER_LEVEL_M, type Terrain } from './terrain';

const PEAKS: [name: string, near: XY][] = [
  ['Tripod Peak', [480, 280]],
  ['Plumb Butte', [460, 460]],
  ['Chain Hill', [90, 290]],
];

/** The road keeps to the valley's east side and swings out around the lake. */
const roadAt = ({ valleyX }: Terrain, y: number, aside = 0): XY => [
  valleyX(y) + aside + 22 + 34 * Math.exp(-(((y - LANDMARKS.lake.point[1]) / 75) ** 2)),
  y,
];

const alongRoad = (terrain: Terrain, step: number, aside = 0) =>
  series(FRAME.top, FRAME.top + FRAME.height, step).map((y) => roadAt(terrain, y, aside));

export const road =
  (stroke: Colour): Layer =>
  ({ pen, terrain }) => {
    pen.draw([alongRoad(terrain, 3)], { stroke: INK, width: 2.8 });
    pen.draw([alongRoad(terrain, 3)], { stroke, width: 1.9 });
    const houses = series(250, 320, 5.5).flatMap((y) =>
      [-8, 5, 11].filter(() => terrain.random() < 0.55).map((aside) => roadAt(terrain, y, aside)),
    );
    pen.draw(
      houses.map(([x, y]) => rectangle(x, y, 2.4 + terrain.random() * 1.6, 2.6)),
      { fill: INK },
    );
    pen.write('Benchmark', roadAt(terrain, 262, 24), {
      size: 9,
      font: 'Helvetica-Bold',
      anchor: 0,
    });
  };

/** Named summits, each with a path from the road. */
export const trails =
  (paint: Paint): Layer =>
  ({ pen, terrain }) => {
    const { points, heightsM, noise } = terrain;
    for (const [name, [nearX, nearY]] of PEAKS) {
      const summit = points
        .filter(([x, y]) => Math.hypot(x - nearX, y - nearY) < 34)
        .map(cellAt)
        .reduce((a, b) => (heightsM[a]! > heightsM[b]! ? a : b));
      const [x, y] = pointOf(summit);
      const [fromX, fromY] = roadAt(terrain, y + (nearX < 200 ? -60 : 70));
      const path = series(0, 1, 1 / 64).map((share): XY => {
        const straight: XY = [fromX + (x - fromX) * share, fromY + (y - fromY) * share];
        const wander = Math.sin(Math.PI * share);
        return [
          straight[0] + 7 * wander * noise(straight, 90),
          straight[1] + 20 * wander * noise(straight, 170),
        ];
      });
      pen.draw([smooth(path, 2)], paint);
      pen.draw([polygon([x, y], 3, 3)], { fill: INK });
      pen.write(name, [x, y - 9], { size: 8, font: 'Helvetica-Bold' });
      pen.write(heightsM[summit]!.toFixed(0), [x, y + 7], { size: 6 });
    }
  };

/** Lots, coloured from the valley up by `uses`, or numbered if there are none. */
export const parcels =
  (stroke: Colour, uses: Colour[] = []): Layer =>
  ({ pen, terrain: { noise, heightsM, random } }) => {
    const side = 43;
    const skew = ([x, y]: XY): XY => [x + 8 * noise([x, y], 210), y + 8 * noise([y, x], 190)];
    let lot = 100;
    for (const y of series(FRAME.top - 20, FRAME.top + FRAME.height + 10, side)) {
      for (const x of series(FRAME.left - 20, FRAME.left + FRAME.width + 10, side)) {
        const ring = rectangle(x, y, side, side).map(skew);
        const middle = centroid(ring.slice(1));
        const share = (heightsM[cellAt(middle)]! - WATER_LEVEL_M) / RELIEF_M;
        const fill =
          uses[Math.min(uses.length - 1, Math.floor((share + random() * 0.35) * uses.length))];
        pen.draw([ring], { fill, stroke, width: 0.6 });
        if (!fill) pen.write(String(++lot), middle, { size: 6, colour: stroke });
      }
    }
  };

/** Water, power and gas, with their spurs and fittings. */
export const mains: Layer = ({ pen, terrain }) =>
  [0x1565c0, 0xd32f2f, 0xe6a100].forEach((stroke, service) => {
    const main = alongRoad(terrain, 32, 7 + service * 7);
    const spurs = main
      .filter((_, at) => at % 5 === service + 1)
      .map(([x, y], at) =>
        series(0, 4 + terrain.random() * 3, 1).map((n): XY => [
          x + n * (at % 2 ? -36 : 36),
          y - n * 5,
        ]),
      );
    pen.draw([main, ...spurs], { stroke, width: 1.5 });
    pen.draw(
      [main, ...spurs].flat().map((point) => polygon(point, 2)),
      { fill: 0xffffff, stroke, width: 1 },
    );
  });

/** Drawn last, so that nothing crosses their flat colour. */
export const landmarks: Layer = ({ pen, terrain }) => {
  const radius = LANDMARK_RADIUS_M / METRES_PER_POINT + 1;
  for (const { name, point, rgb } of Object.values(LANDMARKS)) {
    const [x, y] = point;
    const edge = polygon([0, 0], radius, 48).map(([dx, dy]): XY => {
      const bulge = 1.3 + 0.3 * Math.tanh(terrain.noise([x + dx, y + dy], 40));
      return [x + dx * bulge, y + dy * bulge];
    });
    const isLake = point === LANDMARKS.lake.point;
    pen.draw([edge], { fill: rgb, stroke: isLake ? undefined : INK, width: 0.4, dash: [1.2, 1] });
    pen.write(name, [x, y + radius + (isLake ? -2 * radius - 7 : 12)], {
      size: 8.5,
      font: 'Times-BoldItalic',
      colour: isLake ? 0x17507a : INK,
    });
  }
};
