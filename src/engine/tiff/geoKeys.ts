import type { Crs } from '@core/crs/crs';
import { datumByCode, ellipsoidByCode, identifyDatum } from '@core/crs/datum';
import type { Datum, Unit, Where } from '@core/crs/definition';
import { ellipsoidFrom } from '@core/crs/ellipsoid';
import { GEOGRAPHIC } from '@core/crs/methods';
import { crsFromParts, crsFromSystem } from '@core/crs/resolve';
import { findSystem } from '@core/crs/table';
import { DEGREE, GRAD, lengthUnit, METRE, unitByCode } from '@core/crs/units';
import { crsFromWkt } from '@core/crs/wkt';

import { citedParts, citedValue } from './geoKeysCitation';
import { geoKeyProjection } from './geoKeysProjection';
import { readGeoKeys, type GeoKeys } from './geoKeysReader';

const MODEL = { projected: 1, geographic: 2, geocentric: 3 };
const GRAD_CODES = [9105, 9106];

const readEllipsoid = ({ number }: GeoKeys) =>
  ellipsoidFrom(
    number('GeogSemiMajorAxis'),
    number('GeogInvFlattening'),
    number('GeogSemiMinorAxis'),
  ) ?? ellipsoidByCode(number('GeogEllipsoid'));

function readDatum(keys: GeoKeys): Datum | null {
  const geographicCode = keys.number('GeographicType') ?? 0;
  const system = findSystem(geographicCode);
  if (system) return datumByCode(system.datumCode);
  const citation = keys.text('GeogCitation');
  const meridian = keys.number('GeogPrimeMeridianLong');
  return identifyDatum({
    code: keys.number('GeogGeodeticDatum'),
    names: [citedValue(citation, 'Datum'), citedValue(citation, 'GCS Name') ?? citation],
    ellipsoid: readEllipsoid(keys),
    meridianDeg: meridian && meridian * angleUnit(keys).size,
    toWgs84: keys.numbers('GeogTOWGS84'),
  });
}

const angleUnit = ({ number }: GeoKeys) =>
  GRAD_CODES.includes(number('GeogAngularUnits') ?? 0) ? GRAD : DEGREE;

const linearUnit = ({ number }: GeoKeys): Unit | null =>
  unitByCode(number('ProjLinearUnits')) ?? lengthUnit(number('ProjLinearUnitSize') ?? 0);

/** The system that a TIFF's GeoKeys name, define or cite; null where they leave it open. */
export function crsFromGeoKeys(geoKeys: object | null | undefined, where?: Where): Crs | null {
  const keys = readGeoKeys(geoKeys ?? {});
  const model = keys.number('GTModelType');
  if (model === MODEL.geocentric) return null;
  const statedUnit = linearUnit(keys);

  const system =
    model === MODEL.geographic ? null : findSystem(keys.number('ProjectedCSType') ?? 0);
  if (system) {
    // State plane sheets in feet often carry the code of the same zone in metres.
    const otherUnit =
      system.projection !== GEOGRAPHIC && statedUnit && statedUnit.name !== system.unit.name;
    if (!otherUnit) return crsFromSystem(system, where);
    return crsFromParts(
      { ...system, datum: datumByCode(system.datumCode), unit: statedUnit },
      where,
    );
  }

  const citations = [keys.text('PCSCitation'), keys.text('GTCitation'), keys.text('GeogCitation')];
  const wkt = /(PROJCS|GEOGCS)\[.*/s.exec(citations.join('\n'));
  const fromWkt =
    wkt && (wkt[1] === 'PROJCS' || model !== MODEL.projected) && crsFromWkt(wkt[0], where);
  if (fromWkt) return fromWkt;

  const datum = readDatum(keys);
  const projected = ['ProjectedCSType', 'Projection', 'ProjCoordTrans'].some(keys.number);
  if (model === MODEL.geographic || (model !== MODEL.projected && !projected && datum)) {
    const unit = findSystem(keys.number('GeographicType') ?? 0)?.unit ?? angleUnit(keys);
    return crsFromParts({ datum, projection: GEOGRAPHIC, unit }, where);
  }

  const cited = citedParts(citations, datum);
  const unit = statedUnit ?? cited.unit ?? METRE;
  const projection = geoKeyProjection(keys, unit, citations.join()) ?? cited.projection;
  return crsFromParts({ ...cited, projection, unit }, where);
}
