import { messageOf } from '@core/errors';
import type { Draft } from '@core/model/draft';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';

import { attributeOf, attributeText, readAttribute } from './attributes';

export const draftPhotos = ({ addedPhotos, removedPhotoIds }: Draft, saved?: Feature) => [
  ...(saved?.photos.filter(({ id }) => !removedPhotoIds.includes(id)) ?? []),
  ...addedPhotos,
];

export const draftText = ({ typed }: Draft, saved: Feature | undefined, key: string): string =>
  attributeText(attributeOf({ attributes: typed }, key) ?? (saved && attributeOf(saved, key)));

/**
 * A draft's attributes under its layer's schema. A value that was not touched stays exactly as it
 * is. One that has no field, because the layer was changed, is `spilt` for the note to take.
 */
export function readDraftAttributes(
  draft: Draft,
  saved: Feature | undefined,
  layer: Layer | undefined,
) {
  const staying = saved !== undefined && saved.layerId === layer?.id;
  const values = new Map(staying ? Object.entries(saved.attributes) : []);
  const errors = new Map<string, string>();
  const spilt: [key: string, text: string][] = [];
  for (const key of Object.keys({ ...(!staying && saved?.attributes), ...draft.typed })) {
    const field = layer?.schema.find((each) => each.key === key);
    const text = draftText(draft, saved, key);
    try {
      const value = field && readAttribute(field, text);
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      if (!field && text.trim()) spilt.push([key, text]);
    } catch (error) {
      errors.set(key, messageOf(error));
    }
  }
  return { attributes: Object.fromEntries(values), errors, spilt };
}
