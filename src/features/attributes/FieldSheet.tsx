import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  type FieldForm,
  fieldFormSchema,
  fieldOf,
  MOST_CHOICES,
  TYPE_NAMES,
} from '@core/attributes/fieldForm';
import { MisfitError, type Replacements } from '@core/attributes/redefine';
import { attributeText } from '@core/features/attributes';
import { type Field, FIELD_TYPES, type Layer } from '@core/model/layer';
import { sortBy } from '@core/sortBy';
import { naturalKey } from '@core/text/search';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { FormField } from '@ui/FormField';
import { Segmented } from '@ui/Segmented';
import { Sheet } from '@ui/Sheet';
import { useSubmit } from '@ui/useSubmit';

import { MisfitSheet } from './MisfitSheet';
import type { Done } from './useUndoStack';

const TYPES = FIELD_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }));

interface Props {
  layer: Layer;
  /** Left out for a new field. */
  old?: Field;
  onDone: Done;
  onClose: () => void;
}

export function FieldSheet({ layer, old, onDone, onClose }: Props) {
  const { schemas, notices } = useApp();
  const [refusal, setRefusal] = useState<{ form: FieldForm; problem: MisfitError } | null>(null);
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(fieldFormSchema(layer.schema.filter(({ key }) => key !== old?.key))),
    defaultValues: {
      key: old?.key ?? '',
      type: old?.type ?? 'text',
      choices: old?.options?.join('\n') ?? '',
    },
  });
  const { field: type } = useController({ control, name: 'type' });

  async function save(form: FieldForm, replacements?: Replacements): Promise<void> {
    onDone(await schemas.save(layer.id, form, old?.key, replacements));
    onClose();
  }

  const { submit, busy, error } = useSubmit(
    handleSubmit((form) =>
      save(form).catch((problem) => {
        if (!(problem instanceof MisfitError)) throw problem;
        setRefusal({ form, problem });
      }),
    ),
  );

  /** A field that becomes a choice starts with the values that it holds. */
  async function changeType(next: Field['type']): Promise<void> {
    type.onChange(next);
    if (next !== 'choice' || !old) return;
    const values = [...(await schemas.values(layer.id, old.key)).keys()];
    if (values.length <= MOST_CHOICES && !getValues('choices'))
      setValue('choices', sortBy(values.map(attributeText), naturalKey).join('\n'));
  }

  if (refusal) {
    return (
      <MisfitSheet
        field={fieldOf(refusal.form)}
        problem={refusal.problem}
        onConfirm={(replacements) => save(refusal.form, replacements)}
        onClose={() => setRefusal(null)}
      />
    );
  }
  return (
    <Sheet
      sticky
      title={old ? 'Edit field' : 'New field'}
      onClose={onClose}
      footer={<Button large label="Save" busy={busy} onPress={submit} />}
    >
      <FormField control={control} name="key" label="Name" autoFocus={!old} />
      <Segmented
        label="Type"
        options={TYPES}
        value={type.value}
        onChange={(next) => notices.attempt(() => changeType(next))}
      />
      {type.value === 'choice' && (
        <FormField
          multiline
          control={control}
          name="choices"
          label="Choices"
          hint="One on each line."
        />
      )}
      {error ? <Banner tone="danger" text={error} /> : null}
    </Sheet>
  );
}
