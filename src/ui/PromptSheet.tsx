import { useState } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useSubmit } from './useSubmit';

interface Props {
  title: string;
  message?: string;
  field: Omit<TextFieldProps, 'value' | 'onChangeText'>;
  initial?: string;
  confirmLabel?: string;
  /** The sheet closes when this is done, and keeps the text with the reason if it fails. */
  onConfirm: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text. */
export function PromptSheet({
  title,
  message,
  field,
  initial = '',
  confirmLabel = 'Save',
  onConfirm,
  onClose,
}: Props) {
  const [text, setText] = useState(initial);
  const { submit, busy, error } = useSubmit(async () => {
    await onConfirm(text);
    onClose();
  });
  return (
    <Sheet
      sticky
      title={title}
      onClose={onClose}
      footer={<Button large label={confirmLabel} busy={busy} onPress={submit} />}
    >
      {message ? <Text>{message}</Text> : null}
      <TextField
        autoFocus
        selectTextOnFocus
        {...field}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
