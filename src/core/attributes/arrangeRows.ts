import { attributeText } from '@core/features/attributes';
import { searchFeatures } from '@core/features/search';
import type { AttributeValue, Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { forEachPaced, pacer } from '@core/pace';
import { searchSpelling, naturalKey } from '@core/text/search';

import type { Column } from './columns';

type Value = AttributeValue | undefined;

const folded = (value: Value) => searchSpelling(attributeText(value));
const below = (one: Value, other: Value) => one !== undefined && other !== undefined && one < other;
const above = (one: Value, other: Value) => below(other, one);

const TESTS = {
  contains: (held: Value, wanted: Value) => folded(held).includes(folded(wanted)),
  is: (held: Value, wanted: Value) => folded(held) === folded(wanted),
  'is not': (held: Value, wanted: Value) => folded(held) !== folded(wanted),
  'is under': below,
  'is over': above,
  'is before': below,
  'is after': above,
  'is empty': (held: Value) => held === undefined,
  'is not empty': (held: Value) => held !== undefined,
};
export type Test = keyof typeof TESTS;

export const BARE_TESTS: Test[] = ['is empty', 'is not empty'];

export const VALUE_TESTS: Record<Field['type'], [Test, ...Test[]]> = {
  text: ['contains', 'is', 'is not'],
  choice: ['is', 'is not'],
  number: ['is', 'is not', 'is under', 'is over'],
  date: ['is', 'is before', 'is after'],
};

export interface Filter {
  column: Column;
  test: Test;
  value?: AttributeValue;
}

export interface Order {
  column: Column;
  descending: boolean;
}

export const describeFilter = ({ column, test, value }: Filter): string =>
  `${column.field.key} ${test} ${attributeText(value)}`.trim();

export async function filterRows(
  features: readonly Feature[],
  query: string,
  filters: readonly Filter[],
  signal?: AbortSignal,
): Promise<readonly Feature[]> {
  const passed: Feature[] = [];
  const passes = (feature: Feature) =>
    filters.every(({ column, test, value }) => TESTS[test](column.read(feature), value));
  if (filters.length)
    await forEachPaced(features, (each) => passes(each) && passed.push(each), pacer(signal));
  const rows = filters.length ? passed : features;
  return query.trim() ? searchFeatures(rows, query, 'everything', signal) : rows;
}

/** Empty cells come last either way, and equal ones keep their order. */
export async function sortRows(
  features: readonly Feature[],
  { column, descending }: Order,
  signal?: AbortSignal,
): Promise<readonly Feature[]> {
  const groups = new Map<Value, Feature[]>();
  const group = (feature: Feature) => {
    const value = (column.rank ?? column.read)(feature);
    const key = typeof value === 'string' ? naturalKey(value) : value;
    if (!groups.get(key)?.push(feature)) groups.set(key, [feature]);
  };
  await forEachPaced(features, group, pacer(signal));

  // A sort cannot yield, so it takes no comparator, which would be interpreted at every step.
  const keys = [...groups.keys()];
  const numbers = Float64Array.from(keys.filter((key) => typeof key === 'number')).sort();
  const sorted: Value[] = [...numbers, ...keys.filter((key) => typeof key === 'string').sort()];
  if (descending) sorted.reverse();
  return [...sorted, undefined].flatMap((key) => groups.get(key) ?? []);
}
