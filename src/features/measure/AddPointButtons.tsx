import { useApp } from '@features/shell/appContext';
import type { Sketch } from '@state/navigation/sketch';
import { Button } from '@ui/Button';
import { IconButton } from '@ui/IconButton';

/** The two ways to add a vertex that are more exact than a fingertip. */
export function AddPointButtons({ sketch }: { sketch: Sketch }) {
  const { mapView, position, platform, notices } = useApp();

  function addCrosshair(): void {
    const { viewport } = mapView.getState();
    if (viewport) sketch.add(viewport.centre);
  }

  function addMyPosition(): void {
    sketch.add(position.requireFix().at);
    platform.device.buzz();
  }

  return (
    <>
      <IconButton
        large
        kind="outline"
        icon="plus"
        label="Add the crosshair’s position"
        onPress={addCrosshair}
      />
      <Button
        large
        grow
        kind="outline"
        label="Add my position"
        onPress={() => notices.attempt(addMyPosition)}
      />
    </>
  );
}
