import { PdfBool, type PdfStream } from '@libpdf/core';
import { PNG } from 'pngjs';

import type { XY } from '@core/crs/crs';
import { toDegrees } from '@core/geo/angles';

import { type Layer, series, smooth } from './layer';
import { channels, INK, polygon, type Colour } from './pen';
import { FRAME, LANDMARKS, PAGE } from './place';
import {
  beside,
  cellAt,
  COLUMNS,
  pointOf,
  RELIEF_M,
  ringsAt,
  ROWS,
  WATER_LEVEL_M,
} from './terrain';

const WATER_INK = 0x2f7fb5;
const STREAM_FLOW = 170;

/** Hill shading, lit from the north-west, over a tint that runs from `low` ground to `high`. */
export const relief =
  (low: Colour, high: Colour): Layer =>
  ({ pdf, page, terrain: { heightsM } }) => {
    const image = new PNG({ width: COLUMNS, height: ROWS });
    heightsM.forEach((heightM, cell) => {
      const share = (heightM - WATER_LEVEL_M) / RELIEF_M;
      const facing = heightsM[beside(cell, 1, 1)]! - heightsM[beside(cell, -1, -1)]!;
      const light = Math.min(1, 0.95 + 0.24 * Math.tanh(facing / 34));
      const tint = channels(low).map((from, at) => from + (channels(high)[at]! - from) * share);
      image.data.set([...tint.map((value) => value * light), 255], cell * 4);
    });
    const { left, top, width, height } = FRAME;
    const embedded = pdf.embedPng(PNG.sync.write(image, { colorType: 2 }));
    (pdf.getObject(embedded.ref) as PdfStream).set('Interpolate', PdfBool.of(true));
    page.drawImage(embedded, { x: left, y: PAGE.height - top - height, width, height });
  };

export const woods: Layer = ({ pen, terrain: { points, heightsM, noise } }) => {
  const cover = points.map(
    (point, cell) =>
      noise(point, 150) - 4.5 * Math.abs((heightsM[cell]! - WATER_LEVEL_M) / RELIEF_M - 0.3),
  );
  pen.draw(ringsAt(cover, -0.95), { fill: 0x7fbf5a, opacity: 0.34 });
};

export const contourLines =
  (stroke: Colour): Layer =>
  ({ pen, terrain }) => {
    const levels = series(Math.ceil(WATER_LEVEL_M / 20) * 20, WATER_LEVEL_M + RELIEF_M, 20);
    for (const levelM of levels.filter((level) => level % 100)) {
      pen.draw(ringsAt(terrain.heightsM, levelM), { stroke, width: 0.28 });
    }
    for (const levelM of levels.filter((level) => level % 100 === 0)) {
      const rings = ringsAt(terrain.heightsM, levelM);
      pen.draw(rings, { stroke, width: 0.7 });
      for (const ring of rings) {
        for (const at of series(40, ring.length - 40, 190)) {
          const [[x, y], [nextX, nextY]] = [ring[at - 2]!, ring[at + 2]!];
          if (x === nextX || y === nextY) continue; // along the frame
          const angleDeg = toDegrees(Math.atan((y - nextY) / (nextX - x)));
          pen.write(String(levelM), ring[at]!, {
            size: 5,
            colour: stroke,
            angleDeg,
            ground: 0xf3f2e4,
          });
        }
      }
    }
  };

export const water: Layer = ({ pen, terrain: { flow, outlet, downhill, lake, riverX } }) => {
  const drawn = new Set<number>();
  const streams: XY[][] = [];
  for (const spring of [...downhill].reverse()) {
    if (flow[spring]! < STREAM_FLOW || drawn.has(spring)) continue;
    const course = [spring];
    for (let cell = spring; !drawn.has(cell); course.push((cell = outlet[cell]!))) drawn.add(cell);
    if (course.length > 5) streams.push(smooth(course.map(pointOf), 2));
  }
  const shore = ringsAt(lake, 0);
  const river = series(FRAME.top, FRAME.top + FRAME.height, 2).map((y): XY => [riverX(y), y]);
  pen.draw(streams, { stroke: WATER_INK, width: 0.6 });
  pen.draw([river], { stroke: WATER_INK, width: 4.6 });
  pen.draw(shore, { fill: LANDMARKS.lake.rgb, stroke: WATER_INK });
  pen.draw([river], { stroke: LANDMARKS.lake.rgb, width: 3.6 });
};

/** Floods the valleys, and charts their depths. */
export const sea: Layer = ({ pen, terrain: { heightsM, random } }) => {
  const depths = heightsM.map((heightM) => (WATER_LEVEL_M + RELIEF_M * 0.42 - heightM) / 8);
  pen.draw(ringsAt(depths, 0), { fill: 0xb5d3a8, stroke: INK, width: 0.7 });
  [0xa0d0ea, 0xd2e9f5, 0xffffff].forEach((fill, band) =>
    pen.draw(ringsAt(depths, band * 10 || 2), { fill, stroke: WATER_INK, width: 0.3 }),
  );
  for (const y of series(FRAME.top + 8, FRAME.top + FRAME.height - 20, 27)) {
    for (const x of series(FRAME.left + 8, FRAME.left + FRAME.width - 20, 27)) {
      const point: XY = [x + random() * 14, y + random() * 14];
      const depthM = depths[cellAt(point)]!;
      if (depthM < 3) continue;
      if (random() < 0.04) pen.draw([polygon(point, 3.5, 4)], { fill: 0xc2187a });
      else pen.write(depthM.toFixed(0), point, { size: 7, font: 'Times-Italic' });
    }
  }
};
