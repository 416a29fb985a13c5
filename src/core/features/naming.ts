import type { GeometryType } from '@core/model/layer';

import type { Tally } from './tally';

/** The layers that are made when there is none to save into. */
export const FIRST_LAYER_NAMES: Record<GeometryType, string> = {
  point: 'Placemarks',
  line: 'Lines',
  polygon: 'Areas',
};

const LAST_NUMBER = /\d{1,15}$/;

export const isNumbered = (name: string): boolean => LAST_NUMBER.test(name);

const singular = (name: string): string =>
  name.replace(/(\w\w)ies$/, '$1y').replace(/(ch|sh|ss|x)es$|([^sui])s$/, '$1$2');

/** "CP-009" is followed by "CP-010", and the first in a layer named Culverts is "Culvert 1". */
export function nextName(layerName: string, tally?: Pick<Tally, 'count' | 'lastNumbered'>): string {
  return (
    tally?.lastNumbered?.replace(LAST_NUMBER, (digits) =>
      String(Number(digits) + 1).padStart(digits.length, '0'),
    ) ?? `${singular(layerName)} ${(tally?.count ?? 0) + 1}`
  );
}
