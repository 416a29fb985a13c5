import type { XY } from '@core/crs/crs';

import { type Layer, series } from './layer';
import { INK, rectangle, type Pen } from './pen';
import { FRAME, METRES_PER_POINT, PAGE, SCALE, type SheetGrid } from './place';

const GRID_INK = 0x27638f;
const NOTICE_INK = 0xb8430b;
const PAPER = 0xfffdf8;
const [LEFT, TOP] = [FRAME.left, FRAME.top];
const [RIGHT, BOTTOM] = [LEFT + FRAME.width, TOP + FRAME.height];

export const NEATLINE = rectangle(LEFT, TOP, FRAME.width, FRAME.height);

function kilometreLines({ gridAt }: SheetGrid) {
  const [[west, north], [east, south]] = [gridAt([LEFT, TOP]), gridAt([RIGHT, BOTTOM])];
  const between = (from: number, to: number) => series(Math.ceil(from / 1000) * 1000, to, 1000);
  return [
    ...between(west, east).map((metres) => {
      const x = LEFT + (metres - west) / METRES_PER_POINT;
      return { metres, ends: [TOP - 6, BOTTOM + 6].map((y): XY => [x, y]) };
    }),
    ...between(south, north).map((metres) => {
      const y = TOP + (north - metres) / METRES_PER_POINT;
      return { metres, ends: [LEFT - 11, RIGHT + 11].map((x): XY => [x, y]) };
    }),
  ];
}

export const gridLines: Layer = ({ pen, grid }) =>
  pen.draw(
    kilometreLines(grid).map(({ ends }) => ends),
    { stroke: GRID_INK, width: 0.3 },
  );

function scaleBar(pen: Pen, y: number) {
  const step = 250 / METRES_PER_POINT;
  for (const part of series(0, 4, 1)) {
    const x = PAGE.width / 2 + (part - 2) * step;
    if (part < 4)
      pen.draw([rectangle(x, y, step, 3)], { fill: part % 2 ? PAPER : INK, stroke: INK });
    pen.write(part < 4 ? String(part * 250) : '1000 m', [x, y + 10], { size: 6 });
  }
}

/** The margin, which also covers whatever was drawn past the neatline. */
export const collar =
  (title: string, kind: string): Layer =>
  ({ pen, grid }) => {
    const font = 'Helvetica-Bold';
    pen.draw([rectangle(0, 0, PAGE.width, PAGE.height), NEATLINE], { fill: PAPER });
    pen.draw([NEATLINE], { stroke: INK, width: 1.1 });
    for (const { metres, ends } of kilometreLines(grid)) {
      for (const end of ends) pen.write(String(metres / 1000), end, { size: 6, colour: GRID_INK });
    }
    pen.write(title, [LEFT, 31], { size: Math.min(20, 680 / title.length), font, anchor: 0 });
    pen.write(kind, [LEFT, 50], { size: 8.5, anchor: 0 });
    pen.write('GENERATED PRACTICE TERRAIN', [RIGHT, 35], {
      size: 8,
      font,
      colour: NOTICE_INK,
      anchor: 1,
    });
    pen.write('Not a real place. Not for navigation.', [RIGHT, 50], { size: 8.5, anchor: 1 });
    pen.write(`Scale 1:${SCALE.toLocaleString('en')}`, [PAGE.width / 2, 673], { size: 8, font });
    scaleBar(pen, 683);
    [grid.name, 'Grid lines every 1000 metres', 'Heights and depths in metres'].forEach(
      (line, at) => pen.write(line, [LEFT, 673 + at * 10], { size: 7, anchor: 0 }),
    );
    const arrow = [
      [0, 0],
      [5, 22],
      [0, 17],
      [-5, 22],
    ].map(([x, y]): XY => [RIGHT - 8 + x!, 670 + y!]);
    pen.draw([arrow], { fill: INK });
    pen.write('Grid north', [RIGHT - 20, 683], { size: 7, anchor: 1 });
  };
