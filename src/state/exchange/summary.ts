import type { LeftOut } from '@core/engine/vectorJobs';
import type { Bbox } from '@core/geo/types';

/** What an import or a restore brought in, and what it did not. */
export interface ImportSummary {
  fileName: string;
  restored: boolean;
  layerIds: string[];
  trackIds: string[];
  counts: Partial<Record<'feature' | 'photo' | 'track' | 'geofence' | 'symbol set', number>>;
  /** Features and tracks of an archive that were on the phone already. */
  kept: number;
  leftOut: LeftOut[];
  /** Where to open the map, if anywhere. */
  bbox: Bbox | null;
}
