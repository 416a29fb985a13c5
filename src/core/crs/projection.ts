import proj4 from 'proj4';

import type { LonLat } from '@core/geo/types';

import { WGS84, type Crs, type XY } from './crs';

/** Both directions answer NaN, and never throw, for a point that the system cannot hold. */
export interface Projection {
  toLonLat(point: XY): LonLat;
  fromLonLat(point: LonLat): XY;
}

const DEGREES_PER_GRAD = 0.9;

/** Modern datums lie this close to WGS 84, which is itself defined no better. */
const SAME_DATUM_M = 2.5;

export function createProjection(crs: Crs): Projection {
  const converter = proj4('WGS84', crs.definition);
  const scale = crs.unit === 'grad' ? DEGREES_PER_GRAD : 1;
  const turnedAxes = crs.definition.includes('+axis=');
  const convert = (direction: 'forward' | 'inverse', point: XY): XY => {
    try {
      const [x, y] = converter[direction](point, turnedAxes);
      return Number.isFinite(x) && Number.isFinite(y) ? [x, y] : [NaN, NaN];
    } catch {
      return [NaN, NaN];
    }
  };
  return {
    toLonLat: ([x, y]) => convert('inverse', [x * scale, y * scale]),
    fromLonLat([lon, lat]) {
      const [x, y] = convert('forward', [lon, lat]);
      return [x / scale, y / scale];
    },
  };
}

export const isGeographic = (crs: Crs): boolean => crs.definition.includes('+proj=longlat');

const termsOf = (crs: Crs, pattern: RegExp) => crs.definition.match(pattern)?.join(' ') ?? '';

/** A system with no shift, such as Web Mercator on its sphere, takes WGS 84 positions as they are. */
const datumTerms = (crs: Crs) =>
  termsOf(crs.definition.includes('+towgs84') ? crs : WGS84, /\+(a|b|rf|ellps|towgs84)=\S+/g);

/** Latitude and longitude on the system's own datum, in degrees from Greenwich. */
export const geographicOn = (crs: Crs): Crs => ({
  ...crs,
  code: null,
  name: crs.datum,
  unit: 'degree',
  definition: `+proj=longlat ${datumTerms(crs)}`,
});

/** One UTM zone on the system's own datum, as printed on an old sheet. */
export const utmOn = (crs: Crs, zone: number, hemisphere: 'N' | 'S'): Crs => ({
  ...crs,
  code: null,
  name: `${crs.datum} / UTM zone ${zone}${hemisphere}`,
  unit: 'metre',
  definition: `+proj=utm +zone=${zone}${hemisphere === 'S' ? ' +south' : ''} ${datumTerms(crs)}`,
});

/** Whether coordinates read off the sheet would be wrong if taken for WGS 84. */
export function differsFromWgs84(crs: Crs): boolean {
  const shift = /\+towgs84=(\S+)/.exec(crs.definition)?.[1];
  return !!shift && Math.hypot(...shift.split(',').slice(0, 3).map(Number)) > SAME_DATUM_M;
}
