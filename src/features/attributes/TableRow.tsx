import { memo } from 'react';
import { Animated, View } from 'react-native';

import type { Column } from '@core/attributes/columns';
import { attributeText } from '@core/features/attributes';
import type { Feature } from '@core/model/feature';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { Touch } from '@ui/Touch';

import { type Across, tableStyles as styles, textStyleOf } from './tableLayout';

const LONGEST_SHOWN = 80;

interface Props {
  feature: Feature;
  across: Across;
  height: number;
  ticked: boolean;
  onToggle: (id: string) => void;
  onCell: (feature: Feature, column: Column) => void;
}

export const TableRow = memo(function TableRow({
  feature,
  across,
  height,
  ticked,
  onToggle,
  onCell,
}: Props) {
  const { surface, tint, hairline } = useColours();
  const paint = { backgroundColor: ticked ? tint : surface, borderColor: hairline };
  const cellStyle = [styles.cell, { borderColor: hairline }];
  const name = feature.name || 'Unnamed';

  function cell(column: Column) {
    const text = attributeText(column.read(feature)).slice(0, LONGEST_SHOWN);
    const content = (
      <Text
        kind="small"
        tone={column.write ? 'ink' : 'muted'}
        numberOfLines={1}
        style={textStyleOf(column)}
      >
        {text}
      </Text>
    );
    return column.write ? (
      <Touch
        key={column.id}
        aria-label={`${column.field.key} of ${name}: ${text || 'empty'}`}
        onPress={() => onCell(feature, column)}
        style={cellStyle}
      >
        {content}
      </Touch>
    ) : (
      <View key={column.id} style={cellStyle}>
        {content}
      </View>
    );
  }

  return (
    <View style={[styles.row, paint, { height }]}>
      <Animated.View style={[styles.name, paint, across.frozen, { marginRight: across.gap }]}>
        <Touch
          role="checkbox"
          aria-checked={ticked}
          onPress={() => onToggle(feature.id)}
          style={[styles.cell, styles.nameCell]}
        >
          <View style={styles.tick}>
            <Icon
              name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={ticked ? 'accent' : 'muted'}
            />
          </View>
          <Text kind="smallStrong" numberOfLines={2} style={styles.text}>
            {name}
          </Text>
        </Touch>
      </Animated.View>
      {across.columns.map(cell)}
    </View>
  );
});
