import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColours } from './theme';
import type { Colours } from './tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** Always decoration: the control or text beside it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
