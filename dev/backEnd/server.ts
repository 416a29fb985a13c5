import { initializeApp } from 'firebase-admin/app';

import { smtpMail } from '../../functions/src/mail';
import { createServer, type Server } from '../../functions/src/server';
import { portOf } from '../ports';
import { EMULATOR_ENVIRONMENT } from './environment';
import { folderPhotos } from './folderPhotos';
import { SANDBOX_TESTER } from './logins';
import { PROJECT_ID } from './project';
import { loopbackStores } from './stores/connect';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

let server: Server | undefined;

/** The emulators and the stand-ins on loopback. */
export const devServer = (): Server =>
  (server ??= createServer(initializeApp({ projectId: PROJECT_ID }), {
    mail: smtpMail(`smtp://127.0.0.1:${portOf('smtp')}`, 'Backsight <hello@backsight.test>'),
    photoStore: folderPhotos,
    stores: loopbackStores(),
    sandboxTesters: [SANDBOX_TESTER],
  }));
