import { measureText, rgb, type PDFPage } from '@libpdf/core';

import type { XY } from '@core/crs/crs';
import { toRadians } from '@core/geo/angles';

import { PAGE } from './place';

export type Colour = number | [number, number, number];

export interface Paint {
  fill?: Colour;
  stroke?: Colour;
  width?: number;
  dash?: number[];
  opacity?: number;
}

interface Lettering {
  size: number;
  colour?: Colour;
  font?: 'Helvetica' | 'Helvetica-Bold' | 'Times-Italic' | 'Times-BoldItalic';
  /** 0 starts the text at the point and 1 ends it there. Centred by default. */
  anchor?: number;
  angleDeg?: number;
  /** Clears a strip of this colour behind the text. */
  ground?: Colour;
}

export const INK = 0x22282b;

export const channels = (colour: Colour): [number, number, number] =>
  typeof colour === 'number' ? [colour >> 16, (colour >> 8) & 255, colour & 255] : colour;

function ink(colour: Colour) {
  const [red, green, blue] = channels(colour);
  return rgb(red / 255, green / 255, blue / 255);
}

export const rectangle = (x: number, y: number, width: number, height: number): XY[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
  [x, y],
];

export const polygon = ([x, y]: XY, radius: number, sides = 16): XY[] =>
  Array.from({ length: sides + 1 }, (_, side) => {
    const angle = (2 * Math.PI * side) / sides;
    return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
  });

/** Draws on a PDF page in points from its top-left corner. */
export function penOn(page: PDFPage) {
  function draw(lines: XY[][], { fill, stroke, width = 0.5, dash, opacity }: Paint) {
    if (!lines.length) return;
    const path = page.drawPath();
    const round = (points: number) => Math.round(points * 100) / 100;
    for (const line of lines) {
      line.forEach(([x, y], at) =>
        path[at ? 'lineTo' : 'moveTo'](round(x), round(PAGE.height - y)),
      );
    }
    const area =
      fill === undefined ? null : { color: ink(fill), opacity, windingRule: 'evenodd' as const };
    if (stroke === undefined) return path.fill({ ...area });
    const edge = {
      borderColor: ink(stroke),
      borderWidth: width,
      dashArray: dash,
      lineJoin: 'round' as const,
    };
    return area
      ? path.fillAndStroke({ ...area, ...edge })
      : path.stroke({ ...edge, borderOpacity: opacity });
  }

  function write(text: string, [x, y]: XY, lettering: Lettering) {
    const {
      size,
      colour = INK,
      font = 'Helvetica',
      anchor = 0.5,
      angleDeg = 0,
      ground,
    } = lettering;
    const length = measureText(text, font, size);
    const [cos, sin] = [Math.cos(toRadians(angleDeg)), Math.sin(toRadians(angleDeg))];
    const place = (along: number, below: number): XY => [
      x + (along - anchor * length) * cos + below * sin,
      y - (along - anchor * length) * sin + below * cos,
    ];
    if (ground)
      draw([[place(-1, 0), place(length + 1, 0)]], { stroke: ground, width: size, opacity: 0.8 });
    const [left, baseline] = place(0, size * 0.35);
    const rotate = { angle: angleDeg, origin: { x: left, y: PAGE.height - baseline } };
    page.drawText(text, { ...rotate.origin, size, font, color: ink(colour), rotate });
  }

  return { draw, write };
}
export type Pen = ReturnType<typeof penOn>;
