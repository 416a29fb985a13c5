import { createKnobs } from './knobs';

export const phone = createKnobs('phone', {
  network: 'wifi' as 'wifi' | 'mobile' | 'off',
  storage: 'roomy' as 'roomy' | 'full',
});

/** Carries a `File` from the panel to the app, as another app's "Open with" would. */
export const OPEN_WITH_CHANNEL = 'open-with';

export function requireSpace(): void {
  if (phone.getState().storage === 'full') throw new Error('ENOSPC: no space left on device');
}
