import { z } from 'zod';

import { UserError } from '@core/errors';
import type { LonLat } from '@core/geo/types';

import {
  cellsOf,
  linesOf,
  NO_POSITION,
  type OnSkip,
  plainDigits,
  positionOf,
  SEPARATORS,
} from './lines';

export interface Address {
  number: string;
  street: string;
  /** Such as "San Francisco, CA 94102". */
  area: string;
  at: LonLat;
}

/** A line's values by their columns' names in lower case, or why it has none. */
type LineReader = (line: string) => Record<string, string | undefined> | string;

const NEEDED = ['lon', 'lat', 'number', 'street'];
const OTHER_HEADINGS = new Map([
  ['longitude', 'lon'],
  ['latitude', 'lat'],
]);

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({ coordinates: z.array(z.number()) }),
});

const readFeature: LineReader = (line) => {
  try {
    const { properties, geometry } = featureSchema.parse(JSON.parse(line));
    const [lon, lat] = geometry.coordinates;
    const values = Object.entries({ ...properties, lon, lat });
    return Object.fromEntries(values.map(([key, value]) => [key, String(value ?? '').trim()]));
  } catch {
    return 'it is not one GeoJSON point';
  }
};

/** The reader of the lines under a header, if this line is one. */
function readerUnder(header: string): LineReader | undefined {
  for (const separator of SEPARATORS) {
    const names = cellsOf(header.toLowerCase(), separator).map(
      (name) => OTHER_HEADINGS.get(name) ?? name,
    );
    if (!NEEDED.every((name) => names.includes(name))) continue;
    return (line) => {
      const cells = cellsOf(line, separator);
      if (cells.slice(names.length).some(Boolean)) return 'it has more columns than the header';
      return Object.fromEntries(names.map((name) => [name, cells[names.indexOf(name)]]));
    };
  }
}

/** Many sources shout: "09TH ST" and "MCALLISTER ST" become "9th St" and "McAllister St". */
function calm(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text
    .replace(/\b0+(?=\d+(ST|ND|RD|TH)\b)/g, '')
    .replace(/[\p{L}\d]+/gu, (word) =>
      /^[NS][EW]$/.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
    )
    .replace(/(?<=\bMc)./g, (letter) => letter.toUpperCase())
    .replace(/(?<=['’])S\b/g, 's');
}

function addressOf(values: ReturnType<LineReader>): Address | string {
  if (typeof values === 'string') return values;
  const { lon = '', lat = '', number = '', street, city, district, region, postcode } = values;
  const at = positionOf(lon, lat);
  if (!at) return NO_POSITION;
  if (!street || /^(unknown|null|n\/?a|-+)$/i.test(street)) return 'it has no street';
  const locality = [calm(city || district || ''), region].filter(Boolean).join(', ');
  const area = `${locality} ${plainDigits(postcode ?? '')}`.trim();
  return { number: plainDigits(number), street: calm(street), area, at };
}

/** Reads an OpenAddresses file: CSV, or GeoJSON with one feature on each line. */
export async function* readOpenAddresses(file: string, onSkip: OnSkip): AsyncGenerator<Address> {
  let read: LineReader | undefined;
  for await (const { number, line } of linesOf(file)) {
    if (!read && !line.startsWith('{')) {
      read = readerUnder(line);
      continue;
    }
    const address = addressOf((read ??= readFeature)(line));
    if (typeof address === 'string') onSkip(number, address);
    else yield address;
  }
  if (!read) throw new UserError('No line names the columns LON, LAT, NUMBER and STREET.');
}
