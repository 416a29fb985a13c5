import { travel } from '@core/geo/sphere';
import type { LonLat } from '@core/geo/types';

/** Rolling hills, so that a simulated walk has a profile. */
export const groundHeightM = ([lon, lat]: LonLat): number =>
  420 + 35 * Math.sin(lat * 700) + 20 * Math.cos(lon * 900);

export const strayFrom = (at: LonLat, noiseM: number): LonLat =>
  noiseM ? travel(at, 360 * Math.random(), noiseM * Math.sqrt(-Math.log(1 - Math.random()))) : at;
