import type { PhotoStore } from '@core/backup/photoStore';
import type { createDeletions } from '@data/backup/deletions';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { Tracking } from '@state/tracking';

import type { Standing } from './standings';

export type Stores = Base & Account & FieldData & Tracking;

/** Something that could not be sent, and is left alone for a while so that the rest can go. */
export interface Setback {
  name: string;
  message: string;
  tries: number;
  notBefore: number;
}

/** What one run of the backup works with: the stores, and one account's end of the server. */
export interface Link extends Stores {
  as: { userId: string; signal: AbortSignal };
  photoStore: PhotoStore<string>;
  deletions: ReturnType<typeof createDeletions>;
  standing: () => Standing;
  saveStanding: (change: Partial<Standing>) => Promise<void>;
  /** By the id of the file, or of the item where that is at fault. */
  setbacks: Map<string, Setback>;
  /** Whether another run waits behind this one, with newer work. */
  overtaken: () => boolean;
  /** Something has gone through. */
  progressed: (doing: 'restoring' | 'sending') => void;
}
