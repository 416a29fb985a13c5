import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useOpenMap } from '@features/map/useOpenMap';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';

export function SpotPanel() {
  const { placing, mapView, notices } = useApp();
  const { map } = useOpenMap();
  const seeking = useStore(placing, (state) => state.seeking);

  function backToPicture() {
    mapView.setTool(null);
    router.dismissTo('/place');
  }

  async function take() {
    const at = mapView.getState().viewport?.centre;
    if (at && seeking)
      await placing.setPoint(seeking.index, {
        spot: seeking.spot,
        at,
        origin: `On ${map?.name ?? 'the map'}`,
      });
    backToPicture();
  }

  return (
    <>
      <SheetHeader title={`Where is point ${(seeking?.index ?? 0) + 1}?`} onClose={backToPicture} />
      <Text tone="muted">Bring the same spot under the crosshair.</Text>
      <Button large label="Use this spot" onPress={() => notices.attempt(take)} />
    </>
  );
}
