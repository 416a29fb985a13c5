import type { LonLat } from '@core/geo/types';

/** One position from the phone or a receiver. What the source does not know is null. */
export interface Fix {
  at: LonLat;
  /** Epoch milliseconds. */
  time: number;
  accuracyM: number | null;
  /** The receiver stated no accuracy, so it was worked out from HDOP. */
  accuracyEstimated: boolean;
  /** Above mean sea level. The position store takes off the antenna's height. */
  heightM: number | null;
  speedMps: number | null;
  /** `INTERNAL_GPS` or the receiver's name. */
  source: string;
  /** A receiver's GGA fix quality, from 1 to 8. */
  quality: number | null;
}

export const INTERNAL_GPS = 'Internal GPS';

export const STALE_AFTER_MS = 15_000;

export const phoneFix = (known: Pick<Fix, 'at' | 'time'> & Partial<Fix>): Fix => ({
  accuracyM: null,
  accuracyEstimated: false,
  heightM: null,
  speedMps: null,
  source: INTERNAL_GPS,
  quality: null,
  ...known,
});

/** A position with how it was come by, as a feature keeps it. Only `at` is known of a map tap. */
export interface Reading {
  at: LonLat;
  heightM: number | null;
  accuracyM: number | null;
  source: string | null;
  fixQuality: number | null;
  averagedFixes: number | null;
}

export const readingOf = ({ at, heightM, accuracyM, source, quality }: Fix): Reading => ({
  at,
  heightM,
  accuracyM,
  source,
  fixQuality: quality,
  averagedFixes: null,
});

const QUALITY_NAMES = [
  'No fix',
  'Autonomous',
  'Differential',
  'PPS',
  'RTK fixed',
  'RTK float',
  'Estimated',
  'Manual',
  'Simulated',
  'SBAS',
];

export const qualityName = (quality: number): string => QUALITY_NAMES[quality] ?? 'Unknown';

/** False for a position that a receiver guessed, was told or made up. */
export const isMeasured = (quality: number | null): boolean =>
  quality === null || quality < 6 || quality > 8;
