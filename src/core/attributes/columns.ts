import dayjs from 'dayjs';

import { attributeOf, attributeText, DATE_FORMAT } from '@core/features/attributes';
import type { AttributeValue, Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { requireName } from '@core/text/names';

import { withValues } from './rewrite';

/** A column of a layer's table: one of its fields, or something that every feature has. */
export interface Column {
  id: string;
  field: Field;
  read(feature: Feature): AttributeValue | undefined;
  /** What it is sorted by, where that is not what it shows. */
  rank?(feature: Feature): number;
  /** Absent from a column that cannot be edited. */
  write?(feature: Feature, value: AttributeValue | undefined): Feature;
}

const NAME: Column = {
  id: 'name',
  field: { key: 'Name', type: 'text' },
  read: ({ name }) => name || undefined,
  write: (feature, value) => ({ ...feature, name: requireName(attributeText(value)) }),
};

const AFTER_FIELDS: Column[] = [
  {
    id: 'note',
    field: { key: 'Note', type: 'text' },
    read: ({ note }) => note || undefined,
    write: (feature, value) => ({ ...feature, note: attributeText(value) }),
  },
  {
    id: 'photos',
    field: { key: 'Photos', type: 'number' },
    read: ({ photos }) => photos.length || undefined,
  },
  {
    id: 'accuracy',
    field: { key: 'Accuracy (m)', type: 'number' },
    read: ({ accuracyM }) => accuracyM && Number(accuracyM.toPrecision(2)),
  },
  {
    id: 'added',
    field: { key: 'Added', type: 'date' },
    read: ({ createdAt }) => dayjs(createdAt).format(DATE_FORMAT),
    rank: ({ createdAt }) => createdAt,
  },
];

const fieldColumn = (field: Field): Column => ({
  id: `field/${field.key}`,
  field,
  read: (feature) => attributeOf(feature, field.key),
  write: (feature, value) => withValues(feature, [[field.key, value]]),
});

export const columnsOf = (schema: readonly Field[]): [Column, ...Column[]] => [
  NAME,
  ...schema.map(fieldColumn),
  ...AFTER_FIELDS,
];
