import { useState } from 'react';
import { useStore } from 'zustand';

import type { Layer } from '@core/model/layer';
import { useLayersFor } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import type { Selection } from '@state/attributes/bulkEdits';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { TextField } from '@ui/TextField';
import { useSubmit } from '@ui/useSubmit';

import type { Done } from './useUndoStack';

const NEW_LAYER = { id: '', name: 'A new layer' };

interface Props {
  layer: Layer;
  subject: string;
  selection: Selection;
  onDone: Done;
  onClose: () => void;
}

export function MoveSheet({
  layer: { id, geometryType },
  subject,
  selection,
  onDone,
  onClose,
}: Props) {
  const { layers, bulkEdits } = useApp();
  const all = useStore(layers, (state) => state.layers);
  const others = useLayersFor(geometryType).filter((each) => each.id !== id);
  const [toId, setToId] = useState((others[0] ?? NEW_LAYER).id);
  const [name, setName] = useState('');

  const { submit, busy, error } = useSubmit(async () => {
    const to = all[toId] ?? (await layers.create({ name, geometryType }));
    setToId(to.id);
    onDone(await bulkEdits.move(selection, to.id), `Moved ${subject} to ${to.name}.`);
    onClose();
  });

  return (
    <Sheet
      sticky
      title={`Move ${subject}`}
      onClose={onClose}
      footer={<Button large label="Move" busy={busy} onPress={submit} />}
    >
      <SelectField
        label="To layer"
        value={toId}
        options={[...others, NEW_LAYER].map((each) => ({ value: each.id, label: each.name }))}
        onChange={setToId}
      />
      {toId === NEW_LAYER.id && <TextField label="Name" value={name} onChangeText={setName} />}
      <Text kind="small" tone="muted">
        Every value moves too: the layer gains any field that it lacks.
      </Text>
      {error ? <Banner tone="danger" text={error} /> : null}
    </Sheet>
  );
}
