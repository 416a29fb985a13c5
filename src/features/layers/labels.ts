import { geometryTypeOf, TYPE_NOUNS } from '@core/features/geometry';
import type { Tally } from '@core/features/tally';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { formatCount } from '@core/units/number';

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export const featureTitle = ({ name, geometry }: Pick<Feature, 'name' | 'geometry'>): string =>
  name || `Unnamed ${TYPE_NOUNS[geometryTypeOf(geometry)]}`;

/** "14 points" and, if it has any, "22 photos". */
export const layerCounts = ({ geometryType }: Layer, tally: Tally | undefined): string[] => [
  formatCount(tally?.count ?? 0, TYPE_NOUNS[geometryType]),
  ...(tally?.photos ? [formatCount(tally.photos, 'photo')] : []),
];
