import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { PhotoStore } from '@core/backup/photoStore';

import type { SendMail } from './mail';
import type { AppStore } from './purchases/appStore';
import type { PlayStore } from './purchases/playStore';

/** The services beyond Firebase. An entry point hands them in. */
export interface Outside {
  mail: SendMail;
  photoStore: PhotoStore<Buffer>;
  stores: { apple: AppStore; google: PlayStore };
  /** The addresses of the accounts whose test purchases count. */
  sandboxTesters: string[];
}

/** What every handler, back-office command and seed works with. */
export interface Server extends Outside {
  db: Firestore;
  auth: Auth;
}

export const createServer = (app: App, outside: Outside): Server => ({
  db: getFirestore(app),
  auth: getAuth(app),
  ...outside,
});
