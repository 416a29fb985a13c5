import { type Crs, WGS84, type XY } from '@core/crs/crs';
import { differsFromWgs84, geographicOn, isGeographic } from '@core/crs/projection';
import { wrap180 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';
import type { CoordinateFormat } from '@core/model/settings';

import { formatAngle } from './angle';
import { formatMgrs } from './mgrs';
import { projectionOf } from './projections';
import { bandAt, toUtm } from './utm';

export const FORMATS: Record<CoordinateFormat, { name: string; pro: boolean }> = {
  dd: { name: 'Decimal degrees', pro: false },
  ddm: { name: 'Degrees and decimal minutes', pro: false },
  dms: { name: 'Degrees, minutes and seconds', pro: false },
  utm: { name: 'UTM', pro: false },
  mgrs: { name: 'MGRS', pro: true },
  grid: { name: 'Map grid', pro: true },
};

export interface Notation {
  format: CoordinateFormat;
  /** The open map's system. Where its datum is not WGS 84, coordinates name theirs. */
  crs?: Crs;
  /** Gives the figures on the map's datum, so that they match its printed grid. */
  mapDatum?: boolean;
  /** To about a centimetre, and not a metre. */
  fineDigits?: boolean;
}

export const GRID_UNITS: Record<string, string> = {
  metre: 'm',
  foot: 'ft',
  'US survey foot': 'ftUS',
};

export const hasGrid = (crs: Crs | undefined): crs is Crs => !!crs && !isGeographic(crs);
export const hasOwnDatum = (crs: Crs | undefined): boolean => !!crs && differsFromWgs84(crs);

const fixed = (value: number, decimals: number) =>
  value.toFixed(decimals).replace(/^-(?=[0.]+$)/, '');

function angles([lon, lat]: XY, { format, fineDigits }: Notation): string {
  const more = fineDigits ? 2 : 0;
  if (format === 'dd') return `${fixed(lat, 5 + more)}, ${fixed(lon, 5 + more)}`;
  const shape: [2 | 3, number] = format === 'dms' ? [3, 2 + more] : [2, 3 + more];
  return `${formatAngle(lat, 'lat', ...shape)} ${formatAngle(lon, 'lon', ...shape)}`;
}

/** The figures, and the system whose datum they are on. */
function figures(at: LonLat, notation: Notation): [string, Crs] {
  const { format, crs, mapDatum, fineDigits } = notation;
  const lengths = (xy: XY, more = 0) => xy.map((each) => fixed(each, more + (fineDigits ? 2 : 0)));
  if (format === 'mgrs') return [formatMgrs(at), WGS84];
  if (format === 'grid' && hasGrid(crs)) {
    const xy = projectionOf(crs).fromLonLat(at);
    // A rare unit may be as long as a chain.
    const [x, y] = lengths(xy, GRID_UNITS[crs.unit] ? 0 : 2);
    // A few grids count west and south.
    const pair = crs.definition.includes('+axis=') ? `${x} ${y}` : `E ${x} N ${y}`;
    if (!Number.isNaN(xy[0])) return [`${pair} ${GRID_UNITS[crs.unit] ?? crs.unit}`, crs];
  }
  const datum = crs && mapDatum && hasOwnDatum(crs) ? crs : WGS84;
  if (format === 'utm' || format === 'grid') {
    const { zone, xy } = toUtm(at, datum);
    return [`${zone || ''}${bandAt(at)} ${lengths(xy).join(' ')}`, datum];
  }
  const shifted = datum === WGS84 ? at : projectionOf(geographicOn(datum)).fromLonLat(at);
  return [angles(shifted, notation), datum];
}

/** The map grid gives way to UTM where there is no projected map. */
export function formatCoordinate([lon, lat]: LonLat, notation: Notation): string {
  const [text, { datum }] = figures([wrap180(lon), lat], notation);
  return hasOwnDatum(notation.crs) ? `${text} ${datum}` : text;
}
