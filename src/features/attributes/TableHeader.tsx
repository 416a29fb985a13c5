import { Animated, View } from 'react-native';

import type { Order } from '@core/attributes/arrangeRows';
import type { Column } from '@core/attributes/columns';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { Touch } from '@ui/Touch';

import { type Across, tableStyles as styles, textStyleOf } from './tableLayout';

const TICKS = {
  true: 'checkbox-marked',
  mixed: 'minus-box',
  false: 'checkbox-blank-outline',
} as const;

interface Props {
  nameColumn: Column;
  across: Across;
  order: Order | null;
  ticked: boolean | 'mixed';
  onToggleAll: () => void;
  onColumn: (column: Column) => void;
}

export function TableHeader({ nameColumn, across, order, ticked, onToggleAll, onColumn }: Props) {
  const { ground, outline, hairline } = useColours();

  function title(column: Column) {
    const way = order?.column.id === column.id && (order.descending ? 'down' : 'up');
    return (
      <Touch
        key={column.id}
        aria-label={`${column.field.key} column${way ? `, sorted ${way}` : ''}`}
        onPress={() => onColumn(column)}
        style={[styles.cell, { borderColor: hairline }, column === nameColumn && styles.nameCell]}
      >
        <Text
          kind="captionStrong"
          tone={way ? 'accent' : 'muted'}
          numberOfLines={2}
          style={textStyleOf(column)}
        >
          {column.field.key}
        </Text>
        {way && <Icon name={`arrow-${way}`} size={16} tone="accent" />}
      </Touch>
    );
  }

  const paint = { backgroundColor: ground, borderColor: hairline, marginRight: across.gap };
  return (
    <View style={[styles.row, { borderColor: outline }]}>
      <Animated.View style={[styles.name, paint, across.frozen]}>
        <Touch
          role="checkbox"
          aria-label="Select all"
          aria-checked={ticked}
          onPress={onToggleAll}
          style={styles.tick}
        >
          <Icon name={TICKS[`${ticked}`]} tone={ticked ? 'accent' : 'muted'} />
        </Touch>
        {title(nameColumn)}
      </Animated.View>
      {across.columns.map(title)}
    </View>
  );
}
