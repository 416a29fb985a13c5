import { attributeOf } from '@core/features/attributes';
import type { AttributeValue } from '@core/model/feature';

import { PHOTO_SEPARATOR, PHOTOS_KEY, RECORDED } from '../recorded';
import { uniqueNames } from '../uniqueNames';
import type { Bundle, ExportFeature, ExportLayer, Output } from './bundle';

export type ColumnType = 'text' | 'number' | 'date' | 'time';

export interface Column {
  key: string;
  type: ColumnType;
  origin: 'name' | 'attribute' | 'recorded';
  /** Undefined where there is none. Dates and times are ISO 8601. */
  read(feature: ExportFeature): AttributeValue | undefined;
}

/** Features that came in together share their time, and formatting one is slow. */
let last = { time: NaN, text: '' };
export function isoTime(time: number): string {
  if (time !== last.time) last = { time, text: new Date(time).toISOString() };
  return last.text;
}

/** Exact, and with no exponent, which GPX and dBASE do not allow. */
export function decimal(value: number): string {
  const text = `${value}`;
  return text.includes('e-') ? value.toFixed(24).replace(/\.?0+$/, '') : text;
}

const RECORDED_COLUMNS = RECORDED.map(({ key, member, type }): Column => ({
  key,
  type,
  origin: 'recorded',
  read: type === 'time' ? (feature) => isoTime(feature[member]) : (feature) => feature[member],
}));

/** Each field's type. A value that its field no longer fits, or that has no field, makes it text. */
async function attributeTypes(layers: ExportLayer[], output: Output) {
  const types = new Map<string, ColumnType>();
  for (const { schema, features } of layers) {
    for (const { key, type } of schema)
      types.set(key, type === 'choice' || (types.get(key) ?? type) !== type ? 'text' : type);
    const note = ({ attributes }: ExportFeature) => {
      for (const key in attributes) {
        const [type, value] = [types.get(key), attributes[key]];
        if (type === 'text') continue;
        const found =
          typeof value === 'number' ? 'number' : /^\d{4}-\d\d-\d\d$/.test(value!) ? 'date' : 'text';
        if (found !== type) types.set(key, type ? 'text' : found);
      }
    };
    await output.each(features, note, 0);
  }
  return types;
}

/**
 * The columns of one table over these layers: name, note, attributes, then what the app recorded.
 * An attribute that is named like one of the others, or like one in `reserved`, takes a number.
 */
export async function columnsOf(
  layers: ExportLayer[],
  output: Output,
  { reserved = [], photoPaths }: { reserved?: string[]; photoPaths?: Bundle['photoPaths'] } = {},
): Promise<Column[]> {
  const naming = (['name', 'note'] as const).map((key): Column => ({
    key,
    type: 'text',
    origin: 'name',
    read: (feature) => feature[key] || undefined,
  }));
  const recorded = RECORDED_COLUMNS.filter(({ read }) =>
    layers.some(({ features }) => features.some((feature) => read(feature) !== undefined)),
  );
  if (photoPaths?.size) {
    const read = ({ photos }: ExportFeature) =>
      photos.flatMap((photo) => photoPaths.get(photo) ?? []).join(PHOTO_SEPARATOR) || undefined;
    recorded.push({ key: PHOTOS_KEY, type: 'text', origin: 'recorded', read });
  }
  const unique = uniqueNames([...reserved, ...[...naming, ...recorded].map(({ key }) => key)]);
  const attributes = [...(await attributeTypes(layers, output))].map(([own, type]): Column => {
    const key = unique(own);
    if (key !== own) output.warn(`“${own}” is written as “${key}”, because its name was taken.`);
    return { key, type, origin: 'attribute', read: (feature) => attributeOf(feature, own) };
  });
  return [...naming, ...attributes, ...recorded];
}
