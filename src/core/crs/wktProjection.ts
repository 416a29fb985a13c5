import { toDegrees } from '@core/geo/angles';

import { GEOGRAPHIC, projectionTerms, webMercatorOr, type Parameters } from './methods';
import { nameKey } from './names';
import { childOf, findNode, type WktNode } from './wktTree';

export const PROJECTED_NODE = /^(PROJCS|PROJCRS|PROJECTEDCRS)$/;
export const GEOGRAPHIC_NODE = /^(GEOGCS|(BASE)?GEO[GD]CRS|GEOGRAPHICCRS|GEODETICCRS)$/;

const PARAMETER_NAMES: [keyof Parameters, RegExp][] = [
  ['parallel1', /^(standardparallel1?|latitudeof(1st)?standardparallel)$/],
  ['parallel2', /^(standardparallel2|latitudeof2ndstandardparallel)$/],
  ['latitude', /^(latitudeof.*(origin|center|centre)|centralparallel)$/],
  ['longitude', /^(longitudeof.*(origin|center|centre)|centralmeridian)$/],
  ['scale', /^(scalefactor|ellipsoidscalingfactor)/],
  ['azimuth', /^azimuth/],
  ['gridAngle', /^(rectifiedgridangle|anglefromrectifiedtoskewgrid|xyplanerotation)$/],
  ['eastingM', /easting/],
  ['northingM', /northing/],
  ['heightM', /height$/],
];

/** Metres or radians in the node's unit. WKT 2 may state it on each axis instead. */
export function unitFactor(node: WktNode | undefined): number | undefined {
  const unit = childOf(node, /UNIT$/) ?? childOf(childOf(node, /^AXIS$/), /UNIT$/);
  return unit && Number(unit.values[1]);
}

export function degreesPerUnit(node: WktNode | undefined): number | undefined {
  const radians = unitFactor(node);
  // Files round the size of a degree to as few as eight digits.
  return radians && Number(toDegrees(radians).toPrecision(radians < 1 ? 6 : 15));
}

function readParameters(system: WktNode, conversion: WktNode): Parameters {
  const degrees = degreesPerUnit(childOf(system, GEOGRAPHIC_NODE)) ?? 1;
  const parameters: Parameters = {};
  for (const node of conversion.children.filter(({ keyword }) => keyword === 'PARAMETER')) {
    const [name = '', value] = node.values;
    const key = PARAMETER_NAMES.find(([, names]) => names.test(nameKey(name)))?.[0];
    if (!key) continue;
    let factor = degreesPerUnit(node) ?? degrees;
    if (key === 'scale') factor = unitFactor(node) ?? 1;
    if (key.endsWith('M')) factor = unitFactor(node) ?? unitFactor(system) ?? 1;
    // A cone with both a natural and a false origin touches at the first.
    if (key === 'latitude') parameters.parallel1 ??= parameters.latitude;
    parameters[key] = Number(value) * factor;
  }
  return parameters;
}

/** WKT 1 gives one name to methods that differ, and tells them apart elsewhere. */
function exactMethod(system: WktNode, method: string, parameters: Parameters): string {
  if (nameKey(method) === 'krovak') {
    const southFirst = /south/i.test(childOf(system, /^AXIS$/)?.values[1] ?? '');
    return southFirst || parameters.gridAngle === 0 ? method : 'Krovak North Orientated';
  }
  return webMercatorOr(method, `${system.values[0]} ${childOf(system, /^EXTENSION$/)?.values[1]}`);
}

/** The proj4 terms of a projected or geographic system's node. */
export function wktProjectionTerms(system: WktNode): string | null {
  if (GEOGRAPHIC_NODE.test(system.keyword)) {
    const geocentric = /cartesian/i.test(childOf(system, /^CS$/)?.values[0] ?? '');
    return geocentric || childOf(system, /^DERIVINGCONVERSION$/) ? null : GEOGRAPHIC;
  }
  const conversion = childOf(system, /^CONVERSION$/) ?? system;
  const method = findNode(conversion, /^(PROJECTION|METHOD)$/)?.values[0] ?? '';
  const parameters = readParameters(system, conversion);
  const { scale = 1 } = parameters;
  // Esri writes a south-orientated grid as a negative scale.
  if (scale < 0)
    return projectionTerms(`${method} South Orientated`, { ...parameters, scale: -scale });
  return projectionTerms(exactMethod(system, method, parameters), parameters);
}
