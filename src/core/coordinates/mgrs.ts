import type { LonLat } from '@core/geo/types';

import { bandAt, fromUtm, hemisphereOf, liesInBand, POLAR, toUtm } from './utm';

// The lettering alone, over the same projections as UTM. The mgrs package has no polar squares.

const SQUARE_M = 100_000;
const POLE_M = 2_000_000;
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const UTM_ROWS = LETTERS.slice(0, 20);

/** Dots stand for the squares before the first lettered one. */
const from = (first: number, letters: string) => '.'.repeat(first) + letters;

const POLAR_COLUMNS: Record<string, string> = {
  A: from(8, 'JKLPQRSTUXYZ'),
  B: from(20, 'ABCFGHJKLPQR'),
  Y: from(13, 'RSTUXYZ'),
  Z: from(20, 'ABCFGHJ'),
};

/** The letter of each 100 km column and row, counted from the grid's false origin. */
function lettering(zone: number, band: string) {
  if (zone === POLAR) {
    const rows = from(hemisphereOf(band) === 'N' ? 13 : 8, LETTERS);
    return { columns: POLAR_COLUMNS[band] ?? '', rows };
  }
  const first = ((zone - 1) % 3) * 8;
  return {
    columns: from(1, LETTERS.slice(first, first + 8)),
    rows: UTM_ROWS.repeat(6).slice(zone % 2 ? 0 : 5),
  };
}

/** The metre square that holds the position, as "17T QF 32104 49362". */
export function formatMgrs(at: LonLat): string {
  const { zone, hemisphere, xy } = toUtm(at);
  // Rounding must not carry a position on the equator into the other hemisphere's rows.
  const northing = hemisphere === 'N' ? Math.max(0, xy[1]) : Math.min(100 * SQUARE_M - 1, xy[1]);
  const band = bandAt(zone === POLAR ? [Math.sign(xy[0] - POLE_M), at[1]] : at);
  const { columns, rows } = lettering(zone, band);
  const square = columns.charAt(xy[0] / SQUARE_M) + rows.charAt(northing / SQUARE_M);
  const digits = (metres: number) => String(Math.floor(metres) % SQUARE_M).padStart(5, '0');
  const number = zone === POLAR ? '' : String(zone).padStart(2, '0');
  return `${number}${band} ${square} ${digits(xy[0])} ${digits(northing)}`;
}

/** The middle of the square that a reference names, or null if its zone has no such square. */
export function fromMgrs(zone: number, band: string, square: string, digits: string) {
  const { columns, rows } = lettering(zone, band);
  const column = columns.indexOf(square.charAt(0));
  if (column < 0) return null;
  const half = digits.length / 2;
  const metres = (index: number, part: string) =>
    (index + (Number(part) + 0.5) / 10 ** half) * SQUARE_M;
  const grid = { zone, hemisphere: hemisphereOf(band) };
  const inRow = (row: number) =>
    fromUtm(grid, [metres(column, digits.slice(0, half)), metres(row, digits.slice(half))]);
  // Row letters repeat every 2,000 km, and the band says which repeat is meant.
  const places = [...rows].flatMap((letter, row) => (letter === square[1] ? [inRow(row)] : []));
  return places.find((at) => liesInBand(at, band)) ?? null;
}
