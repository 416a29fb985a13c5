import type { Ellipsoid } from './definition';

/** WGS 84 (GRS 80 differs by 0.1 mm), and the spheres of its radius and of its area. */
const WGS84_SHAPES: Ellipsoid[] = [
  { semiMajorM: 6_378_137, inverseFlattening: 298.257223563 },
  { semiMajorM: 6_378_137, inverseFlattening: 0 },
  { semiMajorM: 6_371_007, inverseFlattening: 0 },
];

/** Files round an ellipsoid's figures, but WGS 72 is only 2 m smaller than WGS 84. */
const ROUNDING_M = 0.9;

const semiMinorM = ({ semiMajorM, inverseFlattening }: Ellipsoid) =>
  inverseFlattening ? semiMajorM * (1 - 1 / inverseFlattening) : semiMajorM;

export const sameEllipsoid = (a: Ellipsoid, b: Ellipsoid): boolean =>
  Math.abs(a.semiMajorM - b.semiMajorM) < ROUNDING_M &&
  Math.abs(semiMinorM(a) - semiMinorM(b)) < ROUNDING_M;

export const isWgs84Shaped = (ellipsoid: Ellipsoid): boolean =>
  WGS84_SHAPES.some((shape) => sameEllipsoid(shape, ellipsoid));

/** From whichever of its figures a file gives. */
export function ellipsoidFrom(
  majorM?: number,
  inverseFlattening?: number,
  minorM?: number,
): Ellipsoid | null {
  if (!majorM) return null;
  const fromAxes = minorM && minorM !== majorM ? majorM / (majorM - minorM) : 0;
  return { semiMajorM: majorM, inverseFlattening: inverseFlattening || fromAxes };
}
