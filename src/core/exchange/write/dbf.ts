import { strToU8 } from 'fflate';

import { UserError } from '@core/errors';
import type { AttributeValue } from '@core/model/feature';
import { formatCount } from '@core/units/number';

import { Packer } from '../bytes';
import { uniqueNames } from '../uniqueNames';
import type { ExportFeature, ExportLayer, Output } from './bundle';
import { type Column, columnsOf, decimal } from './columns';

const [NAME_BYTES, TEXT_BYTES, RECORD_BYTES, USUAL_MOST_FIELDS] = [10, 254, 65_535, 255];
const TYPE_LETTERS = { text: 'C', time: 'C', number: 'N', date: 'D' };

const byteLength = (text: string) => (/[^\0-\x7f]/.test(text) ? strToU8(text).length : text.length);

/** Cuts between characters. */
function within(text: string, most: number): string {
  let [kept, bytes] = ['', 0];
  for (const character of text) {
    if ((bytes += byteLength(character)) > most) break;
    kept += character;
  }
  return kept;
}

/** A short last word is often a unit, and "Diameter_mm" must not become "Diameter_m". */
function fieldName(name: string, suffix: string): string {
  const words = name.replace(/(.)_+$/, '$1');
  const unit = /_[a-z\d]{1,3}$/i.exec(words)?.[0] ?? '';
  const stem = words.slice(0, words.length - unit.length);
  return within(stem, NAME_BYTES - suffix.length - unit.length) + suffix + unit;
}

function spell(value: AttributeValue | undefined, type: Column['type']): string {
  if (typeof value === 'number') return Math.abs(value) < 1e-8 ? `${value}` : decimal(value);
  return (type === 'date' ? value?.replaceAll('-', '') : value) ?? '';
}

/** Each column with its dBASE name and the width of its longest value. */
async function measure(layer: ExportLayer, output: Output) {
  const unique = uniqueNames([], fieldName);
  const fields = (await columnsOf([layer], output)).map((column) => {
    const name = column.origin === 'attribute' ? '' : unique(column.key);
    return { ...column, name, width: column.type === 'date' ? 8 : 1, decimals: 0, cut: 0 };
  });
  for (const field of fields)
    field.name ||= unique(field.key.replace(/[^\w\u00c0-\uffff]+/g, '_').replace(/^(?=\d|$)/, 'f'));

  const widen = (feature: ExportFeature) => {
    for (const field of fields) {
      const text = spell(field.read(feature), field.type);
      const point = field.type === 'number' ? text.search(/[.e]/) : -1;
      const length = point < 0 ? byteLength(text) : point;
      if (point >= 0) field.decimals = Math.max(field.decimals, text.length - point - 1);
      if (length > TEXT_BYTES) field.cut++;
      if (length > field.width) field.width = Math.min(length, TEXT_BYTES);
    }
  };
  await output.each(layer.features, widen, 0.2);

  for (const field of fields) {
    if (field.decimals) field.width += field.decimals + 1;
    if (field.cut)
      output.warn(
        `${layer.name}: ${formatCount(field.cut, 'text')} in “${field.key}” cut to ${TEXT_BYTES} bytes. GeoPackage keeps text whole.`,
      );
  }
  const renamed = fields
    .filter(({ key, name }) => key !== name)
    .map(({ key, name }) => `“${key}” is “${name}”`);
  if (renamed.length)
    output.warn(
      `${layer.name}: field names are shortened to fit a shapefile. ${renamed.join(', ')}.`,
    );
  if (fields.length > USUAL_MOST_FIELDS)
    output.warn(`${layer.name}: some programs read only the first ${USUAL_MOST_FIELDS} fields.`);
  return fields;
}

export async function writeDbf(layer: ExportLayer, output: Output): Promise<void> {
  const fields = await measure(layer, output);
  const recordBytes = fields.reduce((sum, { width }) => sum + width, 1);
  if (recordBytes > RECORD_BYTES)
    throw new UserError(`“${layer.name}” has more text than a shapefile holds. Use GeoPackage.`);

  const today = new Date();
  const header = new Packer(33 + 32 * fields.length);
  header
    .byte(3)
    .byte(today.getFullYear() - 1900)
    .byte(today.getMonth() + 1)
    .byte(today.getDate());
  header.int32(layer.features.length).int16(header.bytes.length).int16(recordBytes).skip(20);
  for (const { name, type, width, decimals } of fields) {
    header.field(strToU8(name), 11).field(strToU8(TYPE_LETTERS[type]), 5);
    header.byte(width).byte(decimals).skip(14);
  }
  output.write(header.byte(0x0d).bytes);

  const writeRecord = (feature: ExportFeature) => {
    let record = ' ';
    for (const { read, type, width, cut } of fields) {
      let text = spell(read(feature), type);
      if (cut && byteLength(text) > width) text = within(text, width);
      const padding = ' '.repeat(width - byteLength(text));
      record += type === 'number' ? padding + text : text + padding;
    }
    output.write(record);
  };
  await output.each(layer.features, writeRecord, 0.3);
  output.write('\x1a');
}
