import type { Engine } from '@data/engine/client';
import type { FileStore } from '@platform/files';

/** What the command was asked, with absolute paths, and the means to answer. */
export interface Inspection {
  file: string;
  out: string;
  at?: string;
  crs?: string;
  password?: string;
  frame?: string;
  export?: string[];
  engine: Engine;
  /** Rooted at `out`; `file` is also a path in it. */
  files: FileStore;
}
