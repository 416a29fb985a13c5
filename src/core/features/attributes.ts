import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

import { UserError } from '@core/errors';
import type { AttributeValue, Feature } from '@core/model/feature';
import type { Field } from '@core/model/layer';
import { searchSpelling } from '@core/text/search';
import { requireNumber } from '@core/units/number';

dayjs.extend(customParseFormat);

export const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_SPELLINGS = ['YYYY M D', 'YYYYMMDD', 'D M YYYY', 'M D YYYY', 'D MMM YYYY', 'MMM D YYYY'];

/** Safe for a field named like something that every object has, such as `constructor`. */
export const attributeOf = (
  { attributes }: Pick<Feature, 'attributes'>,
  key: string,
): AttributeValue | undefined => (Object.hasOwn(attributes, key) ? attributes[key] : undefined);

export const attributeText = (value: AttributeValue | undefined): string => String(value ?? '');

function readDate(text: string): string {
  const plain = (text.toLowerCase().match(/\d+(st|nd|rd|th)?|[a-z]+/g) ?? [])
    .map((word) => parseInt(word, 10) || word.charAt(0).toUpperCase() + word.slice(1, 3))
    .join(' ');
  const [date, other] = DATE_SPELLINGS.map((spelling) => dayjs(plain, spelling, true)).filter(
    (reading) => reading.isValid(),
  );
  if (!date) throw new UserError(`“${text}” is not a date. Type it like 2026-03-31.`);
  if (other && !other.isSame(date)) {
    throw new UserError(
      `“${text}” could be ${date.format('D MMMM')} or ${other.format('D MMMM')}. ` +
        `Type it like ${date.format(DATE_FORMAT)}.`,
    );
  }
  return date.format(DATE_FORMAT);
}

/** The value that typed text gives a field; undefined for none. */
export function readAttribute(
  { type, options = [] }: Field,
  typed: string,
): AttributeValue | undefined {
  const text = typed.trim();
  if (!text) return undefined;
  if (type === 'number') return requireNumber(text);
  if (type === 'date') return readDate(text);
  if (type === 'text' || options.includes(text)) return text;
  const option = options.find((each) => searchSpelling(each.trim()) === searchSpelling(text));
  if (option === undefined) throw new UserError(`“${text}” is not one of the choices.`);
  return option;
}
