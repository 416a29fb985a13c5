import { RECORDED } from '@core/exchange/recorded';
import { uniqueNames } from '@core/exchange/uniqueNames';
import type { AttributeValue } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { searchSpelling } from '@core/text/search';

import type { Column, Row } from './harvest';

/** What becomes of a column: an attribute, or one of the feature's own members. */
export type Role = { convert(value: AttributeValue): AttributeValue } & (
  | { field: Field; member?: undefined }
  | { field?: undefined; member: 'name' | 'note' | (typeof RECORDED)[number]['member'] }
);

const DAY = String.raw`^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const DATE = new RegExp(`${DAY}$`);
const TIME = new RegExp(String.raw`${DAY}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$`);

/** Asking a Date is slow, and needed only for the days that some months lack. */
function spelledAs(pattern: RegExp, value: AttributeValue): boolean {
  if (typeof value !== 'string' || !pattern.test(value)) return false;
  const day = Number(value.slice(8, 10));
  return day <= 28 || new Date(value).getUTCDate() === day;
}

/** Each test passes only text that the typed value spells in just the same way. */
const KINDS = {
  text: { convert: String, fits: () => true },
  number: {
    convert: Number,
    fits: (value: AttributeValue) =>
      typeof value === 'number' || (Number.isFinite(+value) && String(+value) === value),
  },
  date: {
    convert: String,
    fits: (value: AttributeValue) => spelledAs(DATE, value),
  },
  time: {
    convert: (value: AttributeValue) => Date.parse(`${value}`),
    fits: (value: AttributeValue) => spelledAs(TIME, value),
  },
};

const NOTE_KEYS = ['note', 'description', 'desc', 'notes'];

/** Columns that name a feature where none is called "name", best first. */
const NAMING = [
  /^(nom|nombre|nome|naam|navn|namn|nazwa|nazev|nimi|bezeichnung|название|имя|title|label)$/,
  /^(site|station|place|point|feature|waypoint)[ _]?name$/,
  /^name[ _]|name$/,
  /^(site|station|place|waypoint|point|pt|punkt|plot|tag)([ _]?(id|no|nr|number|#))?$/,
  /^(id|ident|code|nr|no)$/,
];

export function namingKey(fields: Field[]): string | undefined {
  const keys = fields.map(({ key }) => key);
  return NAMING.map((pattern) => keys.find((key) => pattern.test(searchSpelling(key)))).find(
    Boolean,
  );
}

function fieldOf({ key, type: declared, options }: Column, values: AttributeValue[]): Role {
  if (options?.length) {
    const all = [...new Set([...options, ...values.map(String)])];
    return { field: { key, type: 'choice', options: all }, convert: String };
  }
  const type =
    (['number', 'date'] as const).find(
      (kind) =>
        (values.length ? kind === 'date' || declared !== 'text' : declared === kind) &&
        values.every(KINDS[kind].fits),
    ) ?? 'text';
  return { field: { key, type }, convert: KINDS[type].convert };
}

/** A column that the file does not list and these rows do not use has no role. */
export function typeColumns(columns: Column[], rows: Row[]): (Role | undefined)[] {
  const values = columns.map((): AttributeValue[] => []);
  for (const { cells } of rows)
    cells.forEach((cell, index) => cell !== undefined && values[index]!.push(cell));

  const keys = columns.map(({ key }) => key.trim().toLowerCase());
  /** The first of these columns that contradicts nothing which the rows say by themselves. */
  const columnFor = (member: 'name' | 'note', wanted: string[]) =>
    wanted
      .map((key) => keys.indexOf(key))
      .filter((index) => index >= 0)
      .find((index) =>
        rows.every((row) => !row[member] || (row.cells[index] ?? row[member]) === row[member]),
      );
  const [nameIndex, noteIndex] = [columnFor('name', ['name']), columnFor('note', NOTE_KEYS)];
  const unique = uniqueNames(['__proto__']);

  return columns.map((column, index) => {
    const used = values[index]!;
    if (index === nameIndex) return { member: 'name', convert: String };
    if (index === noteIndex) return { member: 'note', convert: String };
    const recorded = RECORDED.find(({ key }) => key === column.key);
    if (recorded && used.every(KINDS[recorded.type].fits))
      return { member: recorded.member, convert: KINDS[recorded.type].convert };
    if (!used.length && !column.listed) return undefined;
    return fieldOf({ ...column, key: unique(column.key.trim() || `Column ${index + 1}`) }, used);
  });
}
