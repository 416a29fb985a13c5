import type { Positioning } from '@platform/positioning';

import { nativeBluetooth } from './bluetooth';
import { nativeLocation } from './location';
import { nativeNotifier } from './notifier';

export const nativePositioning = (): Positioning => ({
  location: nativeLocation(),
  notifier: nativeNotifier(),
  bluetooth: nativeBluetooth(),
});
