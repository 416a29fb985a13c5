import { z } from 'zod';

import { type Field, FIELD_TYPES } from '@core/model/layer';
import { MAX_NAME_LENGTH } from '@core/text/names';

export const MOST_CHOICES = 500;

export const TYPE_NAMES: Record<Field['type'], string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice',
};

/** Most desktop formats cannot tell two fields apart by letter case. */
export const fieldNamed = (schema: readonly Field[], key: string): Field | undefined =>
  schema.find((field) => field.key.toLowerCase() === key.toLowerCase());

const linesOf = (text: string) =>
  [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

/** What the user types to define a field that stands beside `others`. */
export const fieldFormSchema = (others: readonly Field[]) =>
  z
    .object({
      key: z
        .string()
        .trim()
        .min(1, 'Type a name.')
        .max(MAX_NAME_LENGTH, `Keep the name within ${MAX_NAME_LENGTH} characters.`)
        .refine((key) => key !== '__proto__', 'Choose another name.')
        .refine((key) => !fieldNamed(others, key), 'This layer already has a field of that name.'),
      type: z.enum(FIELD_TYPES),
      /** One on each line. */
      choices: z.string(),
    })
    .refine(
      ({ type, choices }) => {
        const { length } = linesOf(choices);
        return type !== 'choice' || (length > 0 && length <= MOST_CHOICES);
      },
      { path: ['choices'], error: `Type from 1 to ${MOST_CHOICES} choices, one on each line.` },
    );
export type FieldForm = z.infer<ReturnType<typeof fieldFormSchema>>;

export const fieldOf = ({ key, type, choices }: FieldForm): Field =>
  type === 'choice' ? { key, type, options: linesOf(choices) } : { key, type };
