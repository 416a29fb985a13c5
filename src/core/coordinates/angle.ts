import { MINUS_SIGNS } from '@core/units/number';

export type Axis = 'lat' | 'lon';

const LIMITS = { lat: 90, lon: 180 };
const LETTERS = { lat: 'NS', lon: 'EW' };
const MAX_LENGTH = 80;

/** Upper case, with one spelling for each mark and each point of the compass. */
export const tidyCoordinate = (typed: string): string =>
  typed
    .replace(/(\d)\s*d\s*([\d.,]+)\s*m\s*([\d.,]+)s/gi, '$1°$2\'$3"')
    .replace(/(\d)\s*d\s*([\d.,]+)\s*m/gi, "$1°$2'")
    // DEG before a long number is an MGRS band and square.
    .replace(/[º˚⁰*^]|deg(?! ?\d{3})(ree)?s?\.?/gi, '°')
    .replace(/[′’‘´`]|min(ute)?s?\b\.?/gi, "'")
    .replace(/[″”“]|''|sec(ond)?s?\b\.?/gi, '"')
    .replace(/(north|south|east|west)(ing)?/gi, (word) => word.charAt(0))
    .replace(MINUS_SIGNS, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();

const PART = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${PART}` +
    `(?:(?: ?[°:-] ?| )${PART}(?:(?: ?[':-] ?| )${PART} ?"?| ?'?)| ?°?) ?([NSEW])?$`,
);

/** Signed degrees from tidy text, and the axis if a letter names it. Its range is not checked. */
export function parseAngle(tidy: string) {
  const [, before, sign, whole, minutes, seconds, after] = ANGLE.exec(tidy) ?? [];
  const letter = before ?? after;
  if (whole === undefined || (before && after)) return null;
  const parts = [whole, minutes, seconds].filter((part) => part !== undefined);
  const values = parts.map((part) => Number(part.replace(',', '.')));
  const fractionFirst = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  const southOrWest = letter === 'S' || letter === 'W';
  const contradicts = letter && sign && southOrWest !== (sign === '-');
  if (fractionFirst || contradicts || values.slice(1).some((value) => value >= 60)) return null;
  const size = values.reduce((total, value, index) => total + value / 60 ** index, 0);
  const axis: Axis | undefined = letter
    ? LETTERS.lat.includes(letter)
      ? 'lat'
      : 'lon'
    : undefined;
  return { degrees: southOrWest || sign === '-' ? 0 - size : size, axis, parts: parts.length };
}

export const fitsAxis = (degrees: number, axis: Axis): boolean => Math.abs(degrees) <= LIMITS[axis];

/** One latitude or longitude, in decimal degrees or with minutes and seconds. */
export function readAngle(typed: string, axis: Axis): number | null {
  const angle = typed.length > MAX_LENGTH ? null : parseAngle(tidyCoordinate(typed));
  return angle && (angle.axis ?? axis) === axis && fitsAxis(angle.degrees, axis)
    ? angle.degrees
    : null;
}

/** Degrees and minutes, or with `parts` of 3 seconds too. The last part has the decimals. */
export function formatAngle(degrees: number, axis: Axis, parts: 2 | 3, decimals: number): string {
  const perSixty = 60 * 10 ** decimals;
  // Rounding comes first, so that 59.999 seconds carries into the minutes.
  const ticks = Math.round(Math.abs(degrees) * 60 ** (parts - 2) * perSixty);
  const last = ((ticks % perSixty) / 10 ** decimals).toFixed(decimals).padStart(decimals + 3, '0');
  const rest = Math.floor(ticks / perSixty);
  const letter = LETTERS[axis].charAt(degrees < 0 && ticks > 0 ? 1 : 0);
  if (parts === 2) return `${rest}°${last}'${letter}`;
  return `${Math.floor(rest / 60)}°${String(rest % 60).padStart(2, '0')}'${last}"${letter}`;
}
