import type { Crs, XY } from '@core/crs/crs';
import { ellipsoidByCode, identifyDatum } from '@core/crs/datum';
import type { Datum, Unit } from '@core/crs/definition';
import { ellipsoidFrom } from '@core/crs/ellipsoid';
import { GEOGRAPHIC, projectionTerms, utmTerms } from '@core/crs/methods';
import { createProjection } from '@core/crs/projection';
import { crsFromParts } from '@core/crs/resolve';
import { conversionTerms, findSystem, statePlaneTerms } from '@core/crs/table';
import { DEGREE, FOOT, METRE, US_FOOT } from '@core/crs/units';
import { crsFromWkt } from '@core/crs/wkt';
import { bboxContains } from '@core/geo/bbox';

import type { Entries } from './entries';

// prettier-ignore
/** EPSG's codes for the US military's. A suffix, as in "NAS-C", names only a region. */
const DATUMS: Record<string, number> = {
  WE: 6326, WGE: 6326, WD: 6322, WGC: 6322, NAR: 6269, NAS: 6267, OHA: 6135, PUR: 6139,
  GUA: 6675, AMA: 6169, GDS: 6283, AUA: 6202, AUG: 6203, GEO: 6272, EUR: 6230, EUT: 6258,
  OGB: 6277, IRL: 6299, PUK: 6284, TOY: 6301, CAP: 6222, ARF: 6209, ARS: 6210, ADI: 6201,
  SAN: 6618, PRP: 6248, HEN: 6255, INF: 6239, INH: 6240, LUZ: 6253, KEA: 6245, AIN: 6204,
};

const ELLIPSOIDS: Record<string, number> = {
  WE: 7030,
  RF: 7019,
  CC: 7008,
  IN: 7022,
  BR: 7004,
  AA: 7001,
};

const METHODS: Record<string, string> = {
  AC: 'Albers Equal Area',
  AL: 'Azimuthal Equidistant',
  CP: 'Equirectangular',
  CS: 'Cassini-Soldner',
  LE: 'Lambert Conic Conformal',
  LI: 'Cylindrical Equal Area',
  MC: 'Mercator',
  MP: 'Mollweide',
  PG: 'Polar Stereographic',
  PH: 'Polyconic',
  SA: 'Sinusoidal',
  SD: 'Stereographic',
  TC: 'Transverse Mercator',
};

/** EPSG's conversions for the grids that take no parameters. */
const GRIDS: Record<string, number> = { BN: 19916, NT: 19917, UPN: 16061, UPS: 16161 };

function readDatum(projection: Entries): Datum | null {
  const own = projection.dict('Datum');
  const name = own ? own.text('Description') : projection.text('Datum');
  const [shape, shift] = [own?.dict('Ellipsoid'), own?.dict('ToWGS84')];
  return identifyDatum({
    code: DATUMS[name.toUpperCase().replace(/-.*/, '')],
    names: [name],
    ellipsoid: shape
      ? ellipsoidFrom(
          shape.number('SemiMajorAxis'),
          shape.number('InvFlattening'),
          shape.number('SemiMinorAxis'),
        )
      : ellipsoidByCode(ELLIPSOIDS[own?.text('Ellipsoid') ?? '']),
    toWgs84:
      shift && ['dx', 'dy', 'dz', 'rx', 'ry', 'rz', 'sf'].map((key) => shift.number(key) ?? 0),
  });
}

function readTerms(
  projection: Entries,
  type: string,
  datum: Datum | null,
  { size }: Unit,
): string | null {
  const { number, text } = projection;
  const hemisphere = text('Hemisphere').charAt(0).toUpperCase();
  const zone = number('Zone') ?? 0;
  if (type === 'UT') return utmTerms(Math.abs(zone), hemisphere === 'S' || zone < 0);
  if (type === 'SPCS') return statePlaneTerms(zone, datum?.name ?? '');
  const method = METHODS[type];
  if (!method) return conversionTerms(GRIDS[type] ?? GRIDS[type + hemisphere]);
  return projectionTerms(method, {
    latitude: number('OriginLatitude') ?? number('LatitudeTrueScale'),
    longitude: number('CentralMeridian') ?? number('LongitudeDownFromPole'),
    parallel1: number('StandardParallelOne') ?? number('StandardParallel'),
    parallel2: number('StandardParallelTwo'),
    scale: number('ScaleFactor') || 1,
    eastingM: (number('FalseEasting') ?? 0) * size,
    northingM: (number('FalseNorthing') ?? 0) * size,
  });
}

function inOwnArea(crs: Crs, point: XY): boolean {
  const area = findSystem(crs.code ?? '')?.area;
  return !!area && bboxContains(area, createProjection(crs).toLonLat(point));
}

/** The system of an LGIDict's /Projection. */
export function lgiCrs(projection: Entries, where: XY): Crs | null {
  const fromWkt = crsFromWkt(projection.text('WKT'), where);
  if (fromWkt) return fromWkt;
  const type = projection.text('ProjectionType').toUpperCase();
  const datum = readDatum(projection);
  if (type === 'GEOGRAPHIC' || type === 'GEODETIC') {
    // From Paris they may as well be grads, and the file does not say.
    const unit = datum?.meridianDeg ? null : DEGREE;
    return crsFromParts({ datum, projection: GEOGRAPHIC, unit }, where);
  }
  const reading = (originUnit: Unit, unit: Unit) =>
    crsFromParts(
      { datum, projection: readTerms(projection, type, datum, originUnit), unit },
      where,
    );
  // The stated unit is the false origin's alone, and the frame gives metres. For a grid in feet GDAL
  // writes the reverse, which shows only in that the sheet then lies in its own zone.
  const usual = reading(
    { FT: FOOT, USSF: US_FOOT }[projection.text('Units').toUpperCase()] ?? METRE,
    METRE,
  );
  return (
    [usual, reading(METRE, US_FOOT), reading(METRE, FOOT)].find(
      (crs) => crs && inOwnArea(crs, where),
    ) ?? usual
  );
}
