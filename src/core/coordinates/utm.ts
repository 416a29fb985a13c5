import { type Crs, WGS84, type XY } from '@core/crs/crs';
import { geographicOn, utmOn } from '@core/crs/projection';
import { wrap180, wrap360 } from '@core/geo/angles';
import type { LonLat } from '@core/geo/types';

import { projectionOf } from './projections';

/** The zone number of the polar caps, where the Universal Polar Stereographic grid takes over. */
export const POLAR = 0;

export interface Zone {
  zone: number;
  hemisphere: 'N' | 'S';
}

const BANDS = 'CDEFGHJKLMNPQRSTUVWXX';

/** A position rounded or shifted to another datum may fall just outside its band. */
const BAND_SLACK_DEG = 0.1;

const isPolar = (lat: number) => lat < -80 || lat >= 84;

export function bandAt([lon, lat]: LonLat): string {
  if (!isPolar(lat)) return BANDS.charAt(Math.floor(lat) / 8 + 10);
  return (lat < 0 ? 'AB' : 'YZ').charAt(wrap180(lon) < 0 ? 0 : 1);
}

export const hemisphereOf = (band: string): Zone['hemisphere'] => (band < 'N' ? 'S' : 'N');

export const liesInBand = ([, lat]: LonLat, band: string): boolean =>
  [lat - BAND_SLACK_DEG, lat + BAND_SLACK_DEG].some(
    (edge) => bandAt([-1, edge]) === band || bandAt([1, edge]) === band,
  );

function zoneNumber(lon: number, lat: number): number {
  if (isPolar(lat)) return POLAR;
  // Norway and Svalbard have zones of their own width.
  if (lat >= 56 && lat < 64 && lon >= 3 && lon < 12) return 32;
  if (lat >= 72 && lon >= 0 && lon < 42) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.floor(wrap360(lon + 180) / 6) + 1;
}

export const zoneAt = ([lon, lat]: LonLat): Zone => ({
  zone: zoneNumber(wrap180(lon), lat),
  hemisphere: lat < 0 ? 'S' : 'N',
});

export function zoneCrs({ zone, hemisphere }: Zone, datum: Crs = WGS84): Crs {
  if (zone !== POLAR) return utmOn(datum, zone, hemisphere);
  const pole = hemisphere === 'N' ? 90 : -90;
  const method = `+proj=stere +lat_0=${pole} +lon_0=0 +k=0.994 +x_0=2000000 +y_0=2000000`;
  const base = geographicOn(datum);
  return { ...base, unit: 'metre', definition: base.definition.replace('+proj=longlat', method) };
}

export function toUtm(at: LonLat, datum?: Crs): Zone & { xy: XY } {
  const zone = zoneAt(at);
  return { ...zone, xy: projectionOf(zoneCrs(zone, datum)).fromLonLat(at) };
}

export const fromUtm = (zone: Zone, xy: XY, datum?: Crs): LonLat =>
  projectionOf(zoneCrs(zone, datum)).toLonLat(xy);
