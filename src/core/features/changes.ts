import type { Feature } from '@core/model/feature';
import type { Photo } from '@core/model/photo';

import type { Edit } from './contents';

export interface FieldChange {
  kind: 'layer' | 'feature' | 'photo' | 'symbolSet';
  id: string;
  removed: boolean;
}

/** The photos that one version of a feature has and another lacks. */
export const photosOnlyIn = (
  one: Pick<Feature, 'photos'> | undefined,
  other: Pick<Feature, 'photos'> | undefined,
): Photo[] => one?.photos.filter(({ id }) => !other?.photos.some((each) => each.id === id)) ?? [];

export function changesOf({ before, after }: Edit): FieldChange[] {
  const photo = (removed: boolean) => (each: Photo) =>
    ({ kind: 'photo', id: each.id, removed }) as const;
  const feature = after ?? before;
  if (!feature) return [];
  return [
    { kind: 'feature', id: feature.id, removed: !after },
    ...photosOnlyIn(after, before).map(photo(false)),
    ...photosOnlyIn(before, after).map(photo(true)),
  ];
}
