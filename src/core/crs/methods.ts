import { wrap180 } from '@core/geo/angles';

import { nameKey } from './names';

/** A projection's parameters, in degrees and metres. */
export interface Parameters {
  latitude?: number;
  longitude?: number;
  parallel1?: number;
  parallel2?: number;
  scale?: number;
  azimuth?: number;
  gridAngle?: number;
  eastingM?: number;
  northingM?: number;
  heightM?: number;
}

type Terms = Record<string, string | number | boolean | undefined>;
type Method = (parameters: Parameters) => Terms;

export const GEOGRAPHIC = '+proj=longlat';
/** Marks a projection that is computed on a sphere from positions on the datum's ellipsoid. */
export const ON_SPHERE = '+nadgrids=@null';

/** proj4 takes a standard parallel of exactly 0 for a missing one. */
const EQUATOR_DEG = 1e-9;

const centred =
  (proj: string, more?: Terms): Method =>
  (p) => ({ proj, lat_0: p.latitude, lon_0: p.longitude, k: p.scale, ...more });

const conic =
  (proj: string): Method =>
  (p) => {
    const first = p.parallel1 ?? p.latitude ?? 0;
    const second = p.parallel2 ?? first;
    return {
      ...centred(proj)(p),
      lat_1: Math.min(first, second) || EQUATOR_DEG,
      lat_2: Math.max(first, second) || EQUATOR_DEG,
    };
  };

const mercator: Method = (p) => {
  const parallel = p.parallel1 || p.latitude;
  return {
    proj: 'merc',
    lon_0: p.longitude,
    ...(parallel ? { lat_ts: parallel } : { k: p.scale }),
  };
};

const polar: Method = (p) => {
  const latitude = p.parallel1 ?? p.latitude ?? 90;
  const scale = Math.abs(latitude) > 89.999999 ? { k: p.scale } : { lat_ts: latitude };
  return { proj: 'stere', lat_0: latitude < 0 ? -90 : 90, lon_0: p.longitude, ...scale };
};

const oblique =
  (origin: 'natural' | 'centre'): Method =>
  (p) => {
    const alpha = wrap180(p.azimuth ?? 0);
    const gamma = wrap180(p.gridAngle ?? alpha);
    const swiss = [alpha, gamma].every((angle) => Math.abs(angle - 90) < 1e-6);
    if (swiss && origin === 'centre') return centred('somerc')(p);
    const line = { lat_0: p.latitude, lonc: p.longitude, alpha, gamma };
    return { proj: 'omerc', ...line, k: p.scale, no_uoff: origin === 'natural' };
  };

/** Keyed by the names that EPSG, GDAL and Esri use. A variant that is not listed is refused. */
const METHODS: [names: string, method: Method][] = [
  ['transversemercator(complex|3d)?|gausskruger', centred('tmerc')],
  ['transversemercatorsouthorient(at)?ed', centred('tmerc', { axis: 'wsu' })],
  ['lambert(conformalconic|conicconformal)([12]sp|2spmichigan)?', conic('lcc')],
  ['albers((conic)?equalarea(conic)?)?', conic('aea')],
  ['equidistantconic', conic('eqdc')],
  ['mercator([12]sp|variant[ab])?', mercator],
  [
    'popularvisualisationpseudomercator|mercatorauxiliarysphere|mercator1spspherical',
    (p) => ({ ...mercator(p), nadgrids: '@null' }),
  ],
  ['polarstereographic(variant[ab])?|stereographic(north|south)pole', polar],
  ['(oblique|double)stereographic', centred('sterea')],
  ['stereographic', centred('stere')],
  [
    'hotineobliquemercator(varianta|azimuthnaturalorigin)?|rectifiedskeworthomorphicnaturalorigin',
    oblique('natural'),
  ],
  [
    'hotineobliquemercator(variantb|azimuthcenter)|rectifiedskeworthomorphiccenter|obliquemercator',
    oblique('centre'),
  ],
  ['swissobliquecylindrical', centred('somerc')],
  ['labordeobliquemercator', (p) => centred('labrd', { azi: p.azimuth })(p)],
  ['krovak', centred('krovak', { axis: 'swu' })],
  ['krovaknorthorientated', centred('krovak')],
  ['cassini(soldner)?', centred('cass')],
  ['hyperboliccassinisoldner', centred('cass', { hyperbolic: true })],
  ['(american)?polyconic', centred('poly')],
  ['newzealandmapgrid', centred('nzmg')],
  ['colombiaurban|igacplanocartesiano', (p) => centred('col_urban', { h_0: p.heightM })(p)],
  ['lambertazimuthalequalarea', centred('laea')],
  ['(modified)?azimuthalequidistant', centred('aeqd')],
  ['(lambert)?cylindricalequalarea', (p) => centred('cea', { lat_ts: p.parallel1 ?? 0 })(p)],
  ['behrmann', centred('cea', { lat_ts: 30 })],
  [
    'equirectangular|platecarree|equidistantcylindrical(spherical)?',
    (p) => centred('eqc', { lat_ts: p.parallel1 ?? 0 })(p),
  ],
  ['sinusoidal', centred('sinu')],
  ['mollweide', centred('moll')],
  ['robinson', centred('robin')],
  ['equalearth', centred('eqearth')],
];

const DEFAULTS: Terms = { lat_0: 0, lon_0: 0, x_0: 0, y_0: 0, k: 1 };

/**
 * The proj4 terms of a projection, or null for a method that cannot be computed here. Equal
 * projections give equal text, however their source spelt them.
 */
export function projectionTerms(methodName: string, parameters: Parameters): string | null {
  const key = nameKey(methodName);
  const method = METHODS.find(([names]) => new RegExp(`^(${names})$`).test(key))?.[1];
  if (!method || Object.values(parameters).some(Number.isNaN)) return null;
  const terms: Terms = {
    ...method(parameters),
    x_0: parameters.eastingM,
    y_0: parameters.northingM,
  };
  return Object.entries(terms)
    .flatMap(([name, exact]) => {
      const decimals = name === 'x_0' || name === 'y_0' ? 3 : 10;
      const value = typeof exact === 'number' ? Number(exact.toFixed(decimals)) : exact;
      if (value === undefined || value === false || value === DEFAULTS[name]) return [];
      return value === true ? `+${name}` : `+${name}=${value}`;
    })
    .join(' ');
}

export const utmTerms = (zone: number, south: boolean): string | null =>
  Number.isInteger(zone) && zone >= 1 && zone <= 60
    ? projectionTerms('Transverse Mercator', {
        longitude: zone * 6 - 183,
        scale: 0.9996,
        eastingM: 500_000,
        northingM: south ? 10_000_000 : 0,
      })
    : null;

/** Older formats have no name for Web Mercator's method, and show it only in the system's `title`. */
export const webMercatorOr = (methodName: string, title: string): string =>
  /^mercator/i.test(methodName) && /(pseudo|web).?mercator|google|popular|@null/i.test(title)
    ? 'Popular Visualisation Pseudo Mercator'
    : methodName;
