import { useState } from 'react';

import type { ChoiceProps } from './choice';
import { ChoiceSheet, type RichOption } from './ChoiceSheet';
import { FieldButton } from './FieldButton';

interface Props<Value> extends ChoiceProps<Value, RichOption<Value>> {
  /** Shares the width of its row. */
  grow?: boolean;
}

export function SelectField<Value>({ grow, ...choice }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <FieldButton
        label={choice.label}
        value={chosen?.label}
        leading={chosen?.leading}
        grow={grow}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
