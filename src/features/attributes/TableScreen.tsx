import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeFilter, type Filter, type Order } from '@core/attributes/arrangeRows';
import { type Column, columnsOf } from '@core/attributes/columns';
import { attributeText } from '@core/features/attributes';
import { TYPE_NOUNS } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { formatCount, formatNumber } from '@core/units/number';
import { useFeatures } from '@features/layers/useFeatures';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { SearchField } from '@ui/SearchField';
import { Text } from '@ui/Text';

import { BulkActions } from './BulkActions';
import { ColumnSheet } from './ColumnSheet';
import { ProLayerScreen } from './ProLayerScreen';
import { Table } from './Table';
import { useRows } from './useRows';
import { useSelection } from './useSelection';
import { useUndoStack } from './useUndoStack';
import { ValueSheet } from './ValueSheet';

function LayerTable({ layer }: { layer: Layer }) {
  const all = useFeatures(layer.id);
  const columns = useMemo(() => columnsOf(layer.schema), [layer.schema]);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order | null>(null);
  const [filters, setFilters] = useState<Filter[]>([]);
  const rows = useRows(all, order, query, filters);
  const selection = useSelection(rows);
  const { done, undoButton } = useUndoStack();
  const [arranging, setArranging] = useState<Column | null>(null);
  const [cell, setCell] = useState<{ feature: Feature; column: Column } | null>(null);
  const onCell = useCallback(
    (feature: Feature, column: Column) => setCell({ feature, column }),
    [],
  );
  const { ids } = selection;
  const noun = TYPE_NOUNS[layer.geometryType];

  if (!all?.length || !rows) {
    return (
      <Screen title={layer.name} actions={undoButton}>
        {all ? (
          <EmptyState
            icon="table"
            text={`No ${noun}s in this layer.`}
            detail="Add some on the map, or import a file."
          />
        ) : (
          <EmptyState icon="busy" text="Reading the layer…" />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={layer.name}
      scroll={false}
      wide
      actions={undoButton}
      footer={
        ids.size > 0 && <BulkActions layer={layer} columns={columns} ids={ids} onDone={done} />
      }
    >
      <SearchField label="Search this table" value={query} onChangeText={setQuery} />
      {filters.length > 0 && (
        <Row style={styles.filters}>
          {filters.map((filter, index) => (
            <Button
              key={index}
              kind="dark"
              icon="filter-remove-outline"
              label={describeFilter(filter)}
              onPress={() => setFilters(filters.filter((each) => each !== filter))}
            />
          ))}
        </Row>
      )}
      <Text kind="small" tone="muted" aria-live="polite">
        {rows.length < all.length && `${formatNumber(rows.length)} of `}
        {formatCount(all.length, noun)} ·{' '}
        {ids.size ? `${formatNumber(ids.size)} selected` : 'Tap a heading to sort or filter'}
      </Text>
      {rows.length ? (
        <Table
          columns={columns}
          rows={rows}
          order={order}
          selection={selection}
          onColumn={setArranging}
          onCell={onCell}
        />
      ) : (
        <EmptyState
          icon="filter-off-outline"
          text="No rows match."
          detail="Clear the search or remove a filter."
        />
      )}
      {arranging && (
        <ColumnSheet
          column={arranging}
          onSort={setOrder}
          onFilter={(filter) => setFilters([...filters, filter])}
          onClose={() => setArranging(null)}
        />
      )}
      {cell && (
        <ValueSheet
          subject={cell.feature.name || `1 ${noun}`}
          selection={{ layerId: layer.id, ids: new Set([cell.feature.id]) }}
          column={cell.column}
          initial={attributeText(cell.column.read(cell.feature))}
          onDone={done}
          onClose={() => setCell(null)}
        />
      )}
    </Screen>
  );
}

export const TableScreen = () => <ProLayerScreen tool="bulkEditing" Content={LayerTable} />;

const styles = StyleSheet.create({ filters: { flexWrap: 'wrap' } });
