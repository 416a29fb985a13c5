import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

import Papa from 'papaparse';

import { readAngle } from '@core/coordinates/angle';
import { UserError } from '@core/errors';
import type { LonLat } from '@core/geo/types';

export const SEPARATORS = ['\t', ';', '|', ','];

/** Hears of each line that holds something, but nothing that can be loaded. */
export type OnSkip = (lineNumber: number, reason: string) => void;

/** The lines of a file that hold anything, one at a time. */
export async function* linesOf(file: string) {
  let number = 0;
  for await (const line of createInterface({
    input: createReadStream(file),
    crlfDelay: Infinity,
  })) {
    number++;
    if (/[\0\ufffd]/.test(line))
      throw new UserError(`Line ${number} is not UTF-8 text. Unzip the file, or save it as UTF-8.`);
    if (/[^\s,;|"]/.test(line)) yield { number, line: line.replace(/^\ufeff/, '') };
  }
}

export function cellsOf(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  // GeoNames does not quote, so there a quotation mark is part of a name.
  const cells = errors.length ? line.split(delimiter) : data.flat();
  return cells.map((cell) => cell.normalize('NFKC').replace(/\s+/g, ' ').trim());
}

/** A code as it was before a spreadsheet took it for a number and wrote 10,117 or 22.0. */
export const plainDigits = (cell: string): string =>
  cell
    .replace(/^\d{1,3}([ ,.]\d{3})+$/, (all) => all.replace(/\D/g, ''))
    .replace(/^(\d+)[.,]0+$/, '$1');

/** Some exports write a longitude near Greenwich as 5e-05. */
const inFull = (cell: string) => (/\de[+-]?\d+$/i.test(cell) ? Number(cell).toFixed(9) : cell);

export const NO_POSITION = 'it has no longitude and latitude in degrees';

/** 0, 0 is what exports write for a position that is not known. */
export function positionOf(lonText: string, latText: string): LonLat | null {
  const [lon, lat] = [readAngle(inFull(lonText), 'lon'), readAngle(inFull(latText), 'lat')];
  return lon === null || lat === null || (!lon && !lat) ? null : [lon, lat];
}
