import type { Position } from 'geojson';

import { noParts, type Parts } from '@core/exchange/parts';

const START =
  /^(?:SRID=(\d+);\s*)?(?:MULTI|COMPOUND|CURVE)?(?:POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION|CURVE|SURFACE|CIRCULARSTRING)\s*(?:ZM?\s*|M\s*)?(?:\(|EMPTY)/i;
/** A word, a bracket, or all the coordinates up to the next bracket. */
const TOKEN = /[A-Z]+|[()]|[-+.\d][^()]*/g;
const WORD = /^(?:(?:MULTI)?(POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION|EMPTY)?(ZM|Z|M)?$/;

export const isWkt = (text: string): boolean => START.test(text);

/** The code that PostGIS writes before a geometry. */
export const sridOfWkt = (text: string): number => Number(START.exec(text)?.[1] ?? 0);

/** Null for text that is cut off, or has curves. A coordinate that is no number is NaN. */
export function readWkt(text: string): Parts | null {
  const parts = noParts();
  let [kind, measured, depth, opened] = ['', false, 0, 0];
  const toPosition = (numbers: string): Position =>
    numbers
      .trim()
      .split(' ', measured ? 2 : 3)
      .map(Number);
  const plain = text.toUpperCase().replace(/^SRID=\d+;|\s\s+|[^\S ]/g, ' ');

  for (const token of plain.match(TOKEN) ?? []) {
    if (token === '(') {
      depth++;
      opened++;
      continue;
    }
    if (token === ')') depth--;
    else if (token >= 'A') {
      const word = WORD.exec(token);
      if (!word) return null;
      kind = word[1] ?? kind;
      if (token !== 'EMPTY') measured = word[2] === 'M';
    } else {
      const path = token.split(',').map(toPosition);
      if (kind === 'POINT') path.forEach((point) => parts.points.push(point));
      else if (kind === 'LINESTRING') parts.lines.push(path);
      else if (opened > 1) parts.polygons.push([path]);
      else parts.polygons.at(-1)?.push(path);
    }
    opened = 0;
  }
  return depth ? null : parts;
}
