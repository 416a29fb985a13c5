import { Platform } from 'react-native';

import type { Field } from '@core/model/layer';
import { SelectField } from '@ui/SelectField';
import { Text } from '@ui/Text';
import { TextField } from '@ui/TextField';

import { DateField } from './DateField';

interface Props {
  field: Field;
  text: string;
  onChange: (text: string) => void;
  error?: string;
}

// The number pads of iOS have no minus sign.
const DIGITS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The input for one attribute. It deals in text; `readAttribute` turns that into a value. */
export function AttributeField({
  field: { key, type, options = [] },
  text,
  onChange,
  error,
}: Props) {
  const input = { label: key, value: text, onChangeText: onChange, error };
  switch (type) {
    case 'text':
      return <TextField {...input} multiline={text.includes('\n')} />;
    case 'number':
      return <TextField {...input} keyboardType={DIGITS} />;
    case 'date':
      return <DateField {...input} keyboardType={DIGITS} />;
    case 'choice':
      return (
        <>
          <SelectField
            label={key}
            value={text}
            onChange={onChange}
            options={[...new Set(['', ...options, text])].map((value) => ({
              value,
              label: value || 'Not set',
            }))}
          />
          {error ? (
            <Text role="alert" kind="small" tone="danger">
              {error}
            </Text>
          ) : null}
        </>
      );
  }
}
