import { KML_NOTE_KEY, KML_SCHEMA_KEY } from '@core/exchange/recorded';
import { layerSchema } from '@core/model/layer';

import type { Column } from '../harvest';
import { child, childText, descendants, type XmlElement } from '../xml';
import { AVENZA_PHOTOS } from './placemark';

/** The columns that each schema declares, by its id, with the choices of Avenza's pick lists. */
export function declaredColumns(top: XmlElement): Map<string | undefined, Column[]> {
  const schemas = new Map<string | undefined, Column[]>();
  for (const schema of descendants(top, 'schema')) {
    // Many programs declare every field a string, so the values decide the type.
    const columns = descendants(schema, 'simplefield')
      .map(({ attributes }) => ({ key: attributes.name ?? '', listed: true }))
      .filter(({ key }) => key !== KML_NOTE_KEY && key !== AVENZA_PHOTOS);
    schemas.set(schema.attributes.id ?? schema.attributes.name ?? '', columns);
  }
  for (const { attributes, children } of descendants(top, 'picklist')) {
    const columns = schemas.get(attributes.schemaUrl?.replace(/.*#/, ''));
    const column = columns?.find(({ key }) => key === attributes.field);
    const options = children.map(({ text }) => text).filter(Boolean);
    if (column && options.length) Object.assign(column, { type: 'choice', options });
  }
  return schemas;
}

/** The exact schema that Backsight writes into each of its folders. */
export function ownColumns(folder: XmlElement): Column[] {
  const data = child(folder, 'extendeddata')?.children.find(
    ({ attributes }) => attributes.name === KML_SCHEMA_KEY,
  );
  if (!data) return [];
  try {
    const fields = layerSchema.shape.schema.parse(JSON.parse(childText(data, 'value')));
    // With a column of its own for the note, an attribute called "description" stays one.
    return [{ key: 'note' }, ...fields.map((field) => ({ ...field, listed: true }))];
  } catch {
    return [];
  }
}
