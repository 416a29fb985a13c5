import { FenceToasts } from '@features/geofences/FenceAlerts';
import { InterruptedSheet } from '@features/tracks/InterruptedSheet';

import { BackgroundWarning } from './BackgroundWarning';

/** What recording and geofences may have to say on any screen. */
export function PositionPrompts() {
  return (
    <>
      <InterruptedSheet />
      <BackgroundWarning />
      <FenceToasts />
    </>
  );
}
