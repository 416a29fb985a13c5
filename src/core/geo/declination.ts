import { model } from 'geomagnetism';

import type { LonLat } from './types';

/**
 * How far magnetic north lies east of true north, by the World Magnetic Model. Past the model's
 * last year it follows the same drift, which errs less than a compass left uncorrected.
 */
export const declinationDeg = ([lon, lat]: LonLat, timeMs: number, heightM = 0): number =>
  model(new Date(timeMs), { allowOutOfBoundsModel: true }).point([lat, lon, heightM / 1000]).decl;
