import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  FlatList,
  type NativeScrollEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Order } from '@core/attributes/arrangeRows';
import type { Column } from '@core/attributes/columns';
import type { Feature } from '@core/model/feature';
import { space, touch } from '@ui/tokens';

import { TableHeader } from './TableHeader';
import { CELL_WIDTH, NAME_WIDTH } from './tableLayout';
import { TableRow } from './TableRow';
import type { useSelection } from './useSelection';

/** Columns come and go this many at a time, with as many to spare on each side. */
const STRIDE = 2;

interface Props {
  columns: [Column, ...Column[]];
  rows: readonly Feature[];
  order: Order | null;
  selection: ReturnType<typeof useSelection>;
  onColumn: (column: Column) => void;
  onCell: (feature: Feature, column: Column) => void;
}

export function Table({ columns, rows, order, selection, onColumn, onCell }: Props) {
  const { ids, toggle, toggleAll } = selection;
  const { width, height, fontScale } = useWindowDimensions();
  const rowHeight = Math.round(touch.least * Math.max(1, Math.min(2, fontScale))) + 1;
  const fitting = Math.ceil((width - NAME_WIDTH) / CELL_WIDTH);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [passed, setPassed] = useState(0);
  const list = useRef<FlatList<Feature>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [order]);

  const across = useMemo(() => {
    const first = Math.max(0, passed - STRIDE);
    return {
      frozen: { transform: [{ translateX: scrolled }] },
      columns: columns.slice(1 + first, 1 + passed + fitting + STRIDE),
      gap: first * CELL_WIDTH,
    };
  }, [columns, fitting, passed, scrolled]);

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent: { contentOffset } }) =>
          setPassed(STRIDE * Math.round(contentOffset.x / CELL_WIDTH / STRIDE)),
      }),
    [scrolled],
  );

  return (
    <Animated.ScrollView
      horizontal
      testID="table"
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={onScroll}
      style={styles.table}
      contentContainerStyle={styles.grow}
    >
      <View style={[styles.grow, { width: NAME_WIDTH + (columns.length - 1) * CELL_WIDTH }]}>
        <TableHeader
          nameColumn={columns[0]}
          across={across}
          order={order}
          ticked={ids.size > 0 && (ids.size === rows.length || 'mixed')}
          onToggleAll={toggleAll}
          onColumn={onColumn}
        />
        {/* FlashList guesses its rows' heights, and goes blank after a jump through a long list. */}
        <FlatList
          testID="rows"
          ref={list}
          data={rows}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
          initialNumToRender={Math.ceil(height / rowHeight)}
          windowSize={5}
          renderItem={({ item }) => (
            <TableRow
              feature={item}
              across={across}
              height={rowHeight}
              ticked={ids.has(item.id)}
              onToggle={toggle}
              onCell={onCell}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, marginHorizontal: -space.lg },
  grow: { flexGrow: 1 },
});
