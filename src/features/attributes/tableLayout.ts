import { type Animated, StyleSheet, type ViewStyle } from 'react-native';

import type { Column } from '@core/attributes/columns';
import { space, touch } from '@ui/tokens';

export const NAME_WIDTH = 156;
export const CELL_WIDTH = 104;

/** What the header and every row share as the table scrolls sideways. */
export interface Across {
  /** Holds the name at the left edge. */
  frozen: Animated.WithAnimatedObject<ViewStyle>;
  /** Only the columns near the screen are drawn, after a gap for those before them. */
  columns: Column[];
  gap: number;
}

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  name: { width: NAME_WIDTH, flexDirection: 'row', borderRightWidth: 1, zIndex: 1 },
  cell: {
    width: CELL_WIDTH,
    minHeight: touch.least,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRightWidth: 1,
  },
  tick: { width: touch.least, alignItems: 'center', justifyContent: 'center' },
  nameCell: { flex: 1, paddingLeft: 0, borderRightWidth: 0 },
  text: { flex: 1 },
  number: { flex: 1, textAlign: 'right' },
});

export const textStyleOf = ({ field }: Column) =>
  field.type === 'number' ? tableStyles.number : tableStyles.text;
