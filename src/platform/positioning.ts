import type { Fix } from '@core/position/fix';

import type { Watch } from './device';

export type LocationAccess = 'unasked' | 'denied' | 'granted';

export interface Location {
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  watchFixes: Watch<Fix>;
  /** Degrees from true north. */
  watchHeading: Watch<number>;
}

export interface Positioning {
  location: Location;
}
