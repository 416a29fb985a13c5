import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name'> &
  Omit<TextFieldProps, 'control'> & { button?: TextFieldProps['control'] };

/** A TextField bound to one field of a react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  button,
  ...props
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      control={button}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
