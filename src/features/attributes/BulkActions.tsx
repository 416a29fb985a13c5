import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Column } from '@core/attributes/columns';
import { TYPE_NOUNS } from '@core/features/geometry';
import type { Layer } from '@core/model/layer';
import { formatCount } from '@core/units/number';
import { ExportSheet } from '@features/exchange/ExportSheet';
import { useShowFeature } from '@features/layers/useShowFeature';
import { useApp } from '@features/shell/appContext';
import { BarButton } from '@ui/BarButton';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { space } from '@ui/tokens';

import { MoveSheet } from './MoveSheet';
import type { Done } from './useUndoStack';
import { ValueSheet } from './ValueSheet';

interface Props {
  layer: Layer;
  columns: [Column, ...Column[]];
  ids: ReadonlySet<string>;
  onDone: Done;
}

/** What can be done with the ticked rows. */
export function BulkActions({ layer, columns, ids, onDone }: Props) {
  const { features, bulkEdits } = useApp();
  const showFeature = useShowFeature();
  const [open, setOpen] = useState<'value' | 'move' | 'export' | 'delete' | null>(null);
  const subject = formatCount(ids.size, TYPE_NOUNS[layer.geometryType]);
  const selection = { layerId: layer.id, ids };
  const onClose = () => setOpen(null);
  const sheet = { subject, selection, onDone, onClose };
  const chosen = () => [...ids].flatMap((id) => features.get(id) ?? []);
  const [only] = ids.size === 1 ? chosen() : [];

  function deletionWarning(): string {
    const photos = chosen().reduce((sum, each) => sum + each.photos.length, 0);
    const along = photos ? `This also deletes ${formatCount(photos, 'photo')}. ` : '';
    return `${along}You can undo it until you leave this table or the app.`;
  }

  return (
    <View role="toolbar" aria-label="Selected rows" style={styles.bar}>
      <BarButton primary icon="pencil-outline" label="Set value" onPress={() => setOpen('value')} />
      {only && <BarButton icon="map-outline" label="Show" onPress={() => showFeature(only)} />}
      <BarButton icon="layers-outline" label="Move" onPress={() => setOpen('move')} />
      <BarButton icon="export-variant" label="Export" onPress={() => setOpen('export')} />
      <BarButton icon="trash-can-outline" label="Delete" onPress={() => setOpen('delete')} />
      {open === 'value' && (
        <ValueSheet
          {...sheet}
          column={columns[1] ?? columns[0]}
          columns={columns.filter(({ write }) => write)}
        />
      )}
      {open === 'move' && <MoveSheet {...sheet} layer={layer} />}
      {open === 'export' && (
        <ExportSheet
          subject={{ kind: 'features', layerId: layer.id, featureIds: [...ids] }}
          onClose={onClose}
        />
      )}
      {open === 'delete' && (
        <ConfirmSheet
          danger
          title={`Delete ${subject}?`}
          message={deletionWarning()}
          confirmLabel="Delete"
          onConfirm={async () => onDone(await bulkEdits.remove(selection), `Deleted ${subject}.`)}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', margin: -space.sm } });
