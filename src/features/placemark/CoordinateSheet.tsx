import { useState } from 'react';

import type { LonLat } from '@core/geo/types';
import { CoordinateField } from '@features/coordinates/CoordinateField';
import { Button } from '@ui/Button';
import { Sheet } from '@ui/Sheet';

export function CoordinateSheet({
  onPlace,
  onClose,
}: {
  onPlace: (at: LonLat) => void;
  onClose: () => void;
}) {
  const [at, setAt] = useState<LonLat | null>(null);

  function place(): void {
    if (!at) return;
    onClose();
    onPlace(at);
  }

  return (
    <Sheet
      sticky
      title="Type a coordinate"
      onClose={onClose}
      footer={<Button large label="Place it there" disabled={!at} onPress={place} />}
    >
      <CoordinateField autoFocus label="Coordinate" onChange={setAt} onSubmit={place} />
    </Sheet>
  );
}
