import { useStore } from 'zustand';

import type { Sketch } from '@state/navigation/sketch';
import { IconButton } from '@ui/IconButton';

/** For the header of a panel that draws: undo, and removing the vertex that was tapped. */
export function SketchButtons({ sketch }: { sketch: Sketch }) {
  const { selected, past } = useStore(sketch);
  return (
    <>
      {selected !== null && (
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label="Remove this point"
          onPress={() => sketch.remove(selected)}
        />
      )}
      <IconButton icon="undo" label="Undo" disabled={!past.length} onPress={sketch.undo} />
    </>
  );
}
