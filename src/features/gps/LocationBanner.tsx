import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

export function LocationBanner() {
  const { position, platform, notices } = useApp();
  if (!useStore(position, ({ access }) => access === 'denied')) return null;
  return (
    <Banner
      floating
      icon="crosshairs-off"
      text="Backsight may not use your location."
      action={{
        label: 'Open settings',
        onPress: () => notices.attempt(platform.device.openSystemSettings),
      }}
    />
  );
}
