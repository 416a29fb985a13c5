import { useState } from 'react';

import type { Field, Layer } from '@core/model/layer';
import { formatCount } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { type MenuItem, MenuSheet } from '@ui/MenuSheet';

import type { Done } from './useUndoStack';

interface Props {
  layer: Layer;
  field: Field;
  onDone: Done;
  onClose: () => void;
}

export function FieldMenu({ layer: { id, schema }, field: { key }, onDone, onClose }: Props) {
  const { schemas, notices } = useApp();
  /** How many features would lose a value, once the user has asked to delete the field. */
  const [held, setHeld] = useState<number | null>(null);

  async function countValues(): Promise<void> {
    const counts = await schemas.values(id, key);
    setHeld([...counts.values()].reduce((sum, count) => sum + count, 0));
  }

  const shift = (way: 'up' | 'down'): MenuItem => ({
    title: `Move ${way}`,
    icon: `arrow-${way}`,
    onPress: () =>
      notices.attempt(async () => onDone(await schemas.shift(id, key, way === 'up' ? -1 : 1))),
  });

  if (held !== null) {
    return (
      <ConfirmSheet
        danger
        title={`Delete “${key}”?`}
        message={
          held
            ? `Its values in ${formatCount(held, 'feature')} are deleted with it.`
            : 'No feature has a value in it.'
        }
        confirmLabel="Delete"
        onConfirm={async () => onDone(await schemas.remove(id, key))}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={key}
      onClose={onClose}
      items={[
        schema[0]?.key !== key && shift('up'),
        schema.at(-1)?.key !== key && shift('down'),
        {
          title: 'Delete',
          icon: 'trash-can-outline',
          tone: 'danger',
          stay: true,
          onPress: () => notices.attempt(countValues),
        },
      ]}
    />
  );
}
