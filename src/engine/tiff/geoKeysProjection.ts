import type { Unit } from '@core/crs/definition';
import { projectionTerms, webMercatorOr } from '@core/crs/methods';
import { conversionTerms } from '@core/crs/table';

import type { GeoKeys } from './geoKeysReader';

/** By the value of ProjCoordTransGeoKey. */
const METHODS: Record<number, string> = {
  1: 'Transverse Mercator',
  3: 'Hotine Oblique Mercator (variant A)',
  4: 'Laborde Oblique Mercator',
  5: 'Swiss Oblique Cylindrical',
  7: 'Mercator',
  8: 'Lambert Conic Conformal (2SP)',
  9: 'Lambert Conic Conformal (1SP)',
  10: 'Lambert Azimuthal Equal Area',
  11: 'Albers Equal Area',
  12: 'Azimuthal Equidistant',
  13: 'Equidistant Conic',
  14: 'Stereographic',
  15: 'Polar Stereographic',
  16: 'Oblique Stereographic',
  17: 'Equirectangular',
  18: 'Cassini-Soldner',
  22: 'Polyconic',
  23: 'Robinson',
  24: 'Sinusoidal',
  26: 'New Zealand Map Grid',
  27: 'Transverse Mercator (South Orientated)',
  28: 'Cylindrical Equal Area',
  9815: 'Hotine Oblique Mercator (variant B)',
};

/** The proj4 terms of a user-defined projection. Writers mix up the keys for an origin, so any serves. */
export function geoKeyProjection({ number }: GeoKeys, unit: Unit, citation: string): string | null {
  const method = METHODS[number('ProjCoordTrans') ?? 0];
  const coded = conversionTerms(number('Projection'));
  if (coded || !method) return coded;
  const first = (...names: string[]) =>
    names.map((name) => number(`Proj${name}`)).find(Boolean) ?? 0;
  return projectionTerms(webMercatorOr(method, citation), {
    latitude: first('FalseOriginLat', 'NatOriginLat', 'CenterLat'),
    longitude: first('StraightVertPoleLong', 'FalseOriginLong', 'NatOriginLong', 'CenterLong'),
    parallel1: number('ProjStdParallel1'),
    parallel2: number('ProjStdParallel2'),
    scale: first('ScaleAtNatOrigin', 'ScaleAtCenter') || 1,
    azimuth: number('ProjAzimuthAngle'),
    gridAngle: number('ProjRectifiedGridAngle'),
    eastingM: first('FalseEasting', 'FalseOriginEasting', 'CenterEasting') * unit.size,
    northingM: first('FalseNorthing', 'FalseOriginNorthing', 'CenterNorthing') * unit.size,
  });
}
