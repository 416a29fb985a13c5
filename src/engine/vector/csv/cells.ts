import { hexToBytes } from '@noble/hashes/utils.js';

import { type Axis, parseAngle, tidyCoordinate } from '@core/coordinates/angle';
import { readCoordinate } from '@core/exchange/csvColumns';
import { type Parts, pointParts } from '@core/exchange/parts';

import { partsOfJson } from '../geoJson';
import { readWkb } from '../wkb';
import { isWkt, readWkt, sridOfWkt } from '../wkt';
import { wordsOf } from './headers';

const HEX_WKB = /^(\\x)?(01[\da-f]{4}00|00[\da-f]000)[\da-f]{34,}$/i;
const JSON_GEOMETRY = /^\{[^]{0,200}"coordinates"/;

export const isGeometry = (cell: string): boolean =>
  isWkt(cell) || HEX_WKB.test(cell) || JSON_GEOMETRY.test(cell);

export const isCoordinate = (cell: string): boolean =>
  !Number.isNaN(readCoordinate(cell, 'lon')) || !Number.isNaN(readCoordinate(cell, 'lat'));

/** The axis that a cell names by its own N, S, E or W. */
export const axisOf = (cell: string): Axis | undefined =>
  cell.length < 40 && /[.,°]/.test(cell) ? parseAngle(tidyCoordinate(cell))?.axis : undefined;

/** The two halves of "48.1, 11.5", "(48.1 11.5)" or "48°06'N 11°30'E". */
export function splitPair(cell: string): string[] | undefined {
  if (cell.length > 80) return undefined;
  const text = cell.replace(/^[([]|[)\]]$/g, '').trim();
  return [/\s*;\s*/, /\s*,\s+/, /\s+/, /,/, /(?<=[NSEW])\s+(?=\d)/, /(?<!^)\s+(?=[NSEW] ?\d)/]
    .map((separator) => text.split(separator))
    .find(
      (halves) =>
        halves.length === 2 && halves.every((half) => /[.,°]/.test(half) && isCoordinate(half)),
    );
}

/** A geometry or a pair of coordinates, and the code that PostGIS may have put in it. */
export function readPlace(cell: string, xFirst: boolean): { parts: Parts | null; srid?: number } {
  if (isWkt(cell)) return { parts: readWkt(cell), srid: sridOfWkt(cell) };
  try {
    if (HEX_WKB.test(cell)) return readWkb(hexToBytes(cell.replace('\\x', '')));
    if (JSON_GEOMETRY.test(cell)) return { parts: partsOfJson(JSON.parse(cell)) };
  } catch {
    return { parts: null };
  }
  const [first = '', second = ''] = splitPair(cell) ?? [];
  const [x, y] =
    (axisOf(first) ?? (xFirst ? 'lon' : 'lat')) === 'lon' ? [first, second] : [second, first];
  const point = [readCoordinate(x, 'lon'), readCoordinate(y, 'lat')];
  return { parts: point.some(Number.isNaN) ? null : pointParts(point) };
}

/** "Lat_S" may be the start of a line, so a bare letter counts only as in "Lat (S)" or "Lat °S". */
const SIDES = {
  lat: { letter: /^(n|s|north|south)$/i, negative: /^(?!.*north).*south|[°( ]S\)?$/i },
  lon: { letter: /^(e|w|east|west)$/i, negative: /^(?!.*east).*west|[°( _]W\)?$/i },
};
const SIDE_HEADER = /^(n ?s|e ?w|w ?e|)$|\b(lat|lon|hem|ref)/;

/**
 * Reads one axis of a row. Loggers and field sheets put the minutes, the seconds and the
 * hemisphere in the columns that follow, or the hemisphere in the header.
 */
export function axisReader(header: string[], { x, y }: { x: number; y: number }, axis: Axis) {
  const { letter, negative } = SIDES[axis];
  const column = axis === 'lon' ? x : y;
  const named = (at: number, pattern: RegExp) => pattern.test(wordsOf(header[at] ?? ''));
  let end = column + 1;
  if (named(column, /\b(deg|d$)/) && named(end, /\b(min|minutes?|m)$/)) end++;
  if (end > column + 1 && named(end, /\b(sec|s$)/)) end++;
  const mayHaveSide = Math.abs(x - y) > end - column && named(end, SIDE_HEADER);
  const title = header[column] ?? '';
  const negativeHeader = negative.test(title) && !/neg|minus|-/i.test(title);

  return (row: string[]): number => {
    const cell = end > column + 1 ? row.slice(column, end).join(' ').trim() : (row[column] ?? '');
    const value = readCoordinate(cell, axis);
    const side = mayHaveSide && letter.test(row[end] ?? '') ? row[end]! : '';
    const turned = side ? /^[sw]/i.test(side) : negativeHeader && !axisOf(cell);
    return turned && Math.abs(value) <= 180 ? -Math.abs(value) : value;
  };
}
