import { useState } from 'react';
import { useStore } from 'zustand';

import { TYPE_NOUNS } from '@core/features/geometry';
import { FIRST_LAYER_NAMES } from '@core/features/naming';
import { requireName } from '@core/text/names';
import { useLayersFor } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';
import { TextField } from '@ui/TextField';
import { useSubmit } from '@ui/useSubmit';

export function SaveShapeSheet({ closed, onClose }: { closed: boolean; onClose: () => void }) {
  const { measure, layers, mapView, notices } = useApp();
  const type = closed ? 'polygon' : 'line';
  const all = useStore(layers, (state) => state.layers);
  const usual = layers.fitting(type) ?? { id: '', name: FIRST_LAYER_NAMES[type] };
  const others = useLayersFor(type).filter((each) => each !== usual);
  const [layerId, setLayerId] = useState(usual.id);
  const [typed, setTyped] = useState<string>();
  const name = typed ?? layers.nextName(all[layerId] ?? usual);

  const { submit, busy, error } = useSubmit(async () => {
    const saved = await measure.save(requireName(name), layerId);
    mapView.setTool(null);
    notices.show(`Saved “${saved.name}” in ${layers.get(saved.layerId).name}.`);
  });

  return (
    <Sheet
      sticky
      title={`Save this ${TYPE_NOUNS[type]}`}
      onClose={onClose}
      footer={<Button large label="Save" busy={busy} onPress={submit} />}
    >
      <TextField
        selectTextOnFocus
        label="Name"
        value={name}
        error={error}
        onChangeText={setTyped}
      />
      <SelectField
        label="Layer"
        value={layerId}
        options={[usual, ...others].map((each) => ({ value: each.id, label: each.name }))}
        onChange={setLayerId}
      />
    </Sheet>
  );
}
