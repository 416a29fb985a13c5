import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  const clear = <IconButton icon="close" label="Clear" onPress={() => props.onChangeText('')} />;
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      control={props.value ? clear : undefined}
      {...props}
    />
  );
}
