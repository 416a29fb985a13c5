export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** The same direction, from 0 up to 360. */
export const wrap360 = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** The same direction or longitude, as close to `reference` as whole turns bring it. */
export const nearestTurn = (degrees: number, reference: number): number =>
  Math.abs(degrees - reference) <= 180
    ? degrees
    : degrees - 360 * Math.round((degrees - reference) / 360);

/** The same direction or longitude, from -180 to 180. */
export const wrap180 = (degrees: number): number => nearestTurn(degrees, 0);
