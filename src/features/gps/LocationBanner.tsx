import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import type { LocationPermit } from '@platform/positioning';
import { Banner } from '@ui/Banner';

function problemWith({ access, switchedOn, approximate }: LocationPermit): string | null {
  if (!switchedOn) return 'Location is switched off on this phone.';
  if (access === 'denied') return 'Backsight may not use your location.';
  return approximate ? 'Your position is only approximate. Allow precise location.' : null;
}

/** Says what in the phone's settings keeps the app from a true position. */
export function LocationBanner({ floating = true }) {
  const { position, receiver, platform, notices } = useApp();
  const problem = useStore(position, problemWith);
  const onReceiver = useStore(receiver, ({ live }) => live);
  if (!problem || onReceiver) return null;
  return (
    <Banner
      floating={floating}
      icon="crosshairs-off"
      text={problem}
      action={{
        label: 'Open settings',
        onPress: () => notices.attempt(platform.device.openSystemSettings),
      }}
    />
  );
}
