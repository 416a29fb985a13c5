import type { Crs } from '@core/crs/crs';
import { findSystem } from '@core/crs/table';

const DEGREE = 'UNIT["Degree",0.0174532925199433]';

export const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  `PRIMEM["Greenwich",0.0],${DEGREE}]`;

const WEB_MERCATOR_PRJ =
  `PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",${WGS84_PRJ},` +
  'PROJECTION["Mercator_Auxiliary_Sphere"],PARAMETER["False_Easting",0.0],' +
  'PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",0.0],' +
  'PARAMETER["Standard_Parallel_1",0.0],PARAMETER["Auxiliary_Sphere_Type",0.0],UNIT["Meter",1.0]]';

/** The names by which desktop programs know the commonest datums. */
const DATUM_NAMES: Partial<Record<string, string>> = {
  'WGS 84': 'WGS_1984',
  NAD83: 'North_American_Datum_1983',
  NAD27: 'North_American_Datum_1927',
  ETRS89: 'European_Terrestrial_Reference_System_1989',
  OSGB36: 'OSGB_1936',
  GDA94: 'Geocentric_Datum_of_Australia_1994',
  NZGD2000: 'New_Zealand_Geodetic_Datum_2000',
};

type Terms = Partial<Record<string, string>>;
type Method = [name: string, parameters: Record<string, string | number | undefined>];

function methodOf(terms: Terms): Method | undefined {
  const { lat_0 = 0, lon_0 = 0, k = 1, lat_1, lat_2, lat_ts } = terms;
  const origin = { latitude_of_origin: lat_0, central_meridian: lon_0 };
  const scaled = { ...origin, scale_factor: k };
  const centre = { latitude_of_center: lat_0, longitude_of_center: terms.lonc ?? lon_0 };
  const parallels = { standard_parallel_1: lat_1, standard_parallel_2: lat_2 };
  const skew = (azimuth = '0', angle = '0') => ({
    ...centre,
    azimuth,
    rectified_grid_angle: angle,
    scale_factor: k,
  });
  const tangent = lat_1 === lat_2 && lat_1 === lat_0;
  const methods: Partial<Record<string, Method | false>> = {
    tmerc: ['Transverse_Mercator', scaled],
    lcc: tangent
      ? ['Lambert_Conformal_Conic_1SP', scaled]
      : k === 1 && ['Lambert_Conformal_Conic_2SP', { ...origin, ...parallels }],
    aea: ['Albers_Conic_Equal_Area', { ...centre, ...parallels }],
    eqdc: ['Equidistant_Conic', { ...centre, ...parallels }],
    laea: ['Lambert_Azimuthal_Equal_Area', centre],
    merc: lat_ts
      ? ['Mercator_2SP', { standard_parallel_1: lat_ts, central_meridian: lon_0 }]
      : ['Mercator_1SP', { central_meridian: lon_0, scale_factor: k }],
    stere:
      Math.abs(+lat_0) === 90
        ? ['Polar_Stereographic', { ...scaled, latitude_of_origin: lat_ts ?? lat_0 }]
        : ['Stereographic', scaled],
    sterea: ['Oblique_Stereographic', scaled],
    omerc: [
      `Hotine_Oblique_Mercator${'no_uoff' in terms ? '' : '_Azimuth_Center'}`,
      skew(terms.alpha, terms.gamma),
    ],
    somerc: ['Hotine_Oblique_Mercator_Azimuth_Center', skew('90', '90')],
    krovak: [
      'Krovak',
      { ...centre, azimuth: 30.2881397527778, pseudo_standard_parallel_1: 78.5, scale_factor: k },
    ],
    cass: !('hyperbolic' in terms) && ['Cassini_Soldner', origin],
    poly: ['Polyconic', origin],
    nzmg: ['New_Zealand_Map_Grid', origin],
  };
  return methods[terms.proj ?? ''] || undefined;
}

const quoted = (name: string) => `"${name.replaceAll('"', "'")}"`;

/**
 * A system as WKT 1, with the datum shift that the app used, so that the office arrives at the same
 * place. Null for the few that WKT 1 cannot state beyond doubt.
 */
export function toPrj({ code, name, datum, unit, definition }: Crs): string | null {
  if (code === 'EPSG:3857') return WEB_MERCATOR_PRJ;
  const terms: Terms = Object.fromEntries(
    definition.split(' ').map((term) => term.slice(1).split('=')),
  );
  if (terms.axis || terms.nadgrids || unit === 'grad') return null;

  const [authority, number] = code?.split(':') ?? [];
  // A withdrawn code stands for its replacement here, and for its old terms in some programs.
  const identity =
    code && !findSystem(code)?.deprecated ? `,AUTHORITY["${authority}","${number}"]` : '';
  const geographic =
    `DATUM[${quoted(DATUM_NAMES[datum] ?? datum)},SPHEROID[${quoted(datum)},${terms.a},${terms.rf ?? 0}]` +
    `${terms.towgs84 ? `,TOWGS84[${terms.towgs84}]` : ''}],` +
    `PRIMEM[${terms.pm ? `"Local",${terms.pm}` : '"Greenwich",0'}],${DEGREE}`;
  if (terms.proj === 'longlat') return `GEOGCS[${quoted(name)},${geographic}${identity}]`;

  const method = methodOf(terms);
  if (!method) return null;
  const metres = Number(terms.to_meter ?? 1);
  const parameters = Object.entries({
    ...method[1],
    false_easting: Number(terms.x_0 ?? 0) / metres,
    false_northing: Number(terms.y_0 ?? 0) / metres,
  }).map(([key, value]) => `PARAMETER["${key}",${value}]`);
  return (
    `PROJCS[${quoted(name)},GEOGCS[${quoted(datum)},${geographic}],PROJECTION["${method[0]}"],` +
    `${parameters.join()},UNIT[${quoted(unit)},${metres}]${identity}]`
  );
}
