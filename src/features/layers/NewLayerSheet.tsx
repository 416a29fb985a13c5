import { useState } from 'react';

import { TYPE_NOUNS } from '@core/features/geometry';
import { type GeometryType, type Layer, layerSchema } from '@core/model/layer';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Segmented } from '@ui/Segmented';
import { Sheet } from '@ui/Sheet';
import { TextField } from '@ui/TextField';
import { useSubmit } from '@ui/useSubmit';

import { capitalised } from './labels';

const TYPE_OPTIONS = layerSchema.shape.geometryType.options.map((value) => ({
  value,
  label: `${capitalised(TYPE_NOUNS[value])}s`,
}));

interface Props {
  /** Left out, the user chooses. */
  type?: GeometryType;
  onCreated?: (layer: Layer) => void;
  onClose: () => void;
}

export function NewLayerSheet({ type, onCreated, onClose }: Props) {
  const { layers } = useApp();
  const [name, setName] = useState('');
  const [geometryType, setGeometryType] = useState(type ?? 'point');
  const { submit, busy, error } = useSubmit(async () => {
    const layer = await layers.create({ name, geometryType });
    onClose();
    onCreated?.(layer);
  });
  return (
    <Sheet
      sticky
      title="New layer"
      onClose={onClose}
      footer={<Button large label="Create" busy={busy} onPress={submit} />}
    >
      <TextField autoFocus label="Layer name" value={name} error={error} onChangeText={setName} />
      {!type && (
        <Segmented
          label="What it holds"
          options={TYPE_OPTIONS}
          value={geometryType}
          onChange={setGeometryType}
        />
      )}
    </Sheet>
  );
}
