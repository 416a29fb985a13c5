import type { Crs } from '@core/crs/crs';
import { gapToBboxM } from '@core/geo/bbox';
import { distanceM } from '@core/geo/sphere';
import type { Bbox, LonLat } from '@core/geo/types';
import type { CoordinateFormat } from '@core/model/settings';
import type { Plan } from '@core/plans';

/** What is known of the user, to settle text that could mean several places. */
export interface Surroundings {
  plan: Plan;
  format?: CoordinateFormat;
  sheet?: { crs: Crs; bbox: Bbox };
  here?: LonLat;
}

/** One way to read a text. */
export interface Candidate {
  at: LonLat;
  format: CoordinateFormat;
  datum: Crs;
  /** What was assumed, if anything. */
  remark?: string;
}

const NEAR_M = 200_000;

export const isNear = (at: LonLat, { sheet, here }: Surroundings, withinM = NEAR_M): boolean =>
  (!!sheet && gapToBboxM(sheet.bbox, at) < withinM) || (!!here && distanceM(here, at) < withinM);

/** Those that pass the test, or all of them if none does. */
export function preferring<Item>(items: Item[], test: (item: Item) => boolean): Item[] {
  const passed = items.filter(test);
  return passed.length ? passed : items;
}
