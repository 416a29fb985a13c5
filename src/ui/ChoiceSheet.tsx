import type { ChoiceProps, Option } from './choice';
import { Icon } from './Icon';
import { type MenuItem, MenuSheet } from './MenuSheet';

export type RichOption<Value> = Option<Value> & Pick<MenuItem, 'detail' | 'leading' | 'trailing'>;

interface Props<Value> extends ChoiceProps<Value, RichOption<Value>> {
  onClose: () => void;
}

export function ChoiceSheet<Value>({ label, options, value, onChange, onClose }: Props<Value>) {
  const items = options.map(({ value: each, label: title, trailing = null, ...row }) => ({
    ...row,
    title,
    trailing: each === value ? <Icon name="check" tone="accent" /> : trailing,
    onPress: () => onChange(each),
  }));
  return <MenuSheet title={label} items={items} onClose={onClose} />;
}
