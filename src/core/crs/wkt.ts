import type { Crs } from './crs';
import { identifyDatum } from './datum';
import type { Where } from './definition';
import { crsFromCode, crsFromParts } from './resolve';
import { DEGREE, GRAD, lengthUnit } from './units';
import {
  degreesPerUnit,
  GEOGRAPHIC_NODE,
  PROJECTED_NODE,
  unitFactor,
  wktProjectionTerms,
} from './wktProjection';
import { childOf, findNode, parseWkt, type WktNode } from './wktTree';

/** Writers disagree on whether its longitude is in degrees or in the system's grads. */
const PARIS_DEG = 2.33722917;

const idOf = (node: WktNode | undefined) => childOf(node, /^(AUTHORITY|ID)$/)?.values.slice(0, 2);

/** TOWGS84 in WKT 1, or the transformation of a WKT 2 BOUNDCRS. */
function statedShift(root: WktNode): number[] | undefined {
  const bound = childOf(root, /^ABRIDGEDTRANSFORMATION$/);
  if (!bound) return findNode(root, /^TOWGS84$/)?.values.map(Number);
  const turn = /frame/i.test(childOf(bound, /^METHOD$/)?.values[0] ?? '') ? -1 : 1;
  return bound.children
    .filter(({ keyword }) => keyword === 'PARAMETER')
    .map(({ values }) => Number(values[1]))
    .map((value, index) => (index === 6 ? (value - 1) * 1e6 : index > 2 ? value * turn : value));
}

function readDatum(root: WktNode, geographic: WktNode) {
  const datum = childOf(geographic, /^((GEODETIC)?DATUM|TRF|ENSEMBLE)$/);
  const ellipsoid = childOf(datum, /^(SPHEROID|ELLIPSOID)$/);
  const meridian = childOf(geographic, /^PRIMEM/);
  const [meridianName = '', longitude = 0] = meridian?.values ?? [];
  return identifyDatum({
    code: Number(idOf(datum)?.[1]),
    names: [datum?.values[0], geographic.values[0]],
    ellipsoid: ellipsoid && {
      semiMajorM: Number(ellipsoid.values[1]) * (unitFactor(ellipsoid) ?? 1),
      inverseFlattening: Number(ellipsoid.values[2]),
    },
    meridianDeg: /^paris$/i.test(meridianName)
      ? PARIS_DEG
      : Number(longitude) * (degreesPerUnit(meridian) ?? 1),
    toWgs84: statedShift(root),
  });
}

function readUnit(system: WktNode) {
  if (PROJECTED_NODE.test(system.keyword)) return lengthUnit(unitFactor(system) ?? 1);
  return [DEGREE, GRAD].find(({ size }) => size === (degreesPerUnit(system) ?? 1)) ?? null;
}

/** Reads WKT 1, WKT 2 or an Esri .prj. Null where its projection or its datum is unknown. */
export function crsFromWkt(text: string, where?: Where): Crs | null {
  const root = parseWkt(text);
  if (!root) return null;
  const system = findNode(root, PROJECTED_NODE) ?? findNode(root, GEOGRAPHIC_NODE);
  const geographic = system && findNode(system, GEOGRAPHIC_NODE);
  if (!system || !geographic || findNode(root, /^DERIVEDPROJCRS$/)) return null;
  const parts = {
    name: system.values[0],
    datum: readDatum(root, geographic),
    projection: wktProjectionTerms(system),
    unit: readUnit(system),
  };
  return crsFromParts(parts, where) ?? crsFromCode(idOf(system)?.join(':') ?? '', where);
}
