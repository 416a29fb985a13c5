import type { LonLat } from '@core/geo/types';

export interface Fix {
  at: LonLat;
  accuracyM: number | null;
  /** Epoch milliseconds. */
  time: number;
}

export const STALE_AFTER_MS = 15_000;
