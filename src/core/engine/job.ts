/** One kind of work that the engine does. Inputs, events and results travel as JSON. */
export interface Job<File extends string, Input, Event, Result> {
  /**
   * The engine knows files only by these names; the host maps each to a path. A name may stand
   * for a folder, whose files are numbered: `photos/7`.
   */
  file: File;
  input: Input;
  event: Event;
  result: Result;
}

export const NO_LOCATION = 'This file has no location data';

/** Why a file gave nothing. The message is shown to the user as it is. */
export type Refusal =
  | { outcome: 'no-location' | 'password' | 'refused'; message: string }
  | {
      outcome: 'needs-crs';
      message: string;
      /** Least x, least y, greatest x and greatest y in the file's own units, for the preview. */
      extent: [number, number, number, number];
    };
