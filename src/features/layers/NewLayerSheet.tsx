import { useState } from 'react';
import { useStore } from 'zustand';

import type { Template } from '@core/api/organisations';
import { TYPE_NOUNS } from '@core/features/geometry';
import { type GeometryType, type Layer, layerSchema } from '@core/model/layer';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Segmented } from '@ui/Segmented';
import { SelectField } from '@ui/SelectField';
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
  const { layers, membership } = useApp();
  const templates = useStore(membership, (state) => state.shared)
    .filter((item) => item.kind === 'template')
    .filter((item) => item.geometryType === (type ?? item.geometryType));
  const [template, setTemplate] = useState<Template>();
  const [name, setName] = useState('');
  const [geometryType, setGeometryType] = useState(type ?? 'point');
  const { submit, busy, error } = useSubmit(async () => {
    const layer = await layers.create({ geometryType, ...template, id: undefined, name });
    onClose();
    onCreated?.(layer);
  });

  function startFrom(id?: string) {
    const chosen = templates.find((each) => each.id === id);
    if (!name || name === template?.name) setName(chosen?.name ?? '');
    setTemplate(chosen);
  }

  return (
    <Sheet
      sticky
      title="New layer"
      onClose={onClose}
      footer={<Button large label="Create" busy={busy} onPress={submit} />}
    >
      <TextField autoFocus label="Layer name" value={name} error={error} onChangeText={setName} />
      {templates.length > 0 && (
        <SelectField
          label="Template"
          options={[
            { value: undefined, label: 'None' },
            ...templates.map((each) => ({ value: each.id, label: each.name })),
          ]}
          value={template?.id}
          onChange={startFrom}
        />
      )}
      {!type && !template && (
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
