import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { IconButton } from '@ui/IconButton';

const LOOKS = {
  off: { icon: 'crosshairs', label: 'Locate', tone: 'onControl' },
  position: { icon: 'crosshairs-gps', label: 'Locate: turn heading up', tone: 'onControlPosition' },
  heading: { icon: 'compass', label: 'Locate: turn north up', tone: 'onControlPosition' },
} as const;

export function LocateButton() {
  const { mapView, position, notices } = useApp();
  const follow = useStore(mapView, (state) => state.follow);

  async function locate() {
    if (position.getState().access !== 'granted') await position.requestAccess();
    if (position.getState().access === 'granted') mapView.locate();
  }

  return <IconButton kind="floating" {...LOOKS[follow]} onPress={() => notices.attempt(locate)} />;
}
