import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import type { SendMail } from './mail';

/** The services beyond Firebase. An entry point hands them in. */
export interface Outside {
  mail: SendMail;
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
