import type { Job, Refusal } from './job';

/** The size is the source's own; the JPEG that shows it may be smaller. */
export interface ShownPicture {
  widthPx: number;
  heightPx: number;
  pageCount: number;
}

export interface PictureJobs {
  /** Writes a file's picture, upright, as a JPEG on which the user can pick points. */
  showPicture: Job<
    'source' | 'picture',
    { password?: string; pageIndex: number },
    never,
    ({ outcome: 'picture' } & ShownPicture) | Refusal
  >;
}
