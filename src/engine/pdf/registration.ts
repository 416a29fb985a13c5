import type { Crs, XY } from '@core/crs/crs';
import type { Pair } from '@core/georef/fit';

/** One map frame as either encoding states it, in its page's own coordinates. */
export interface Registration {
  name: string;
  neatline: XY[];
  /** Null where the file's system is missing or unknown. */
  crs: Crs | null;
  /** From the page to the ground. */
  pairs: Pair[];
  /** The ground is given in degrees on the system's datum, not in its own coordinates. */
  inDegrees: boolean;
  /** Where the file spells those out: they may be grads, or count from Paris. */
  angles?: Crs | null;
}
