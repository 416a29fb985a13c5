import { AppStoreServerAPIClient, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, auth as googleAuth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';

import { firestorePhotos } from './backup/firestorePhotos';
import { smtpMail } from './mail';
import { createAppStore } from './purchases/appStore';
import { createPlayStore } from './purchases/playStore';
import { createServer, type Server } from './server';

const setting = (name: string, description: string) =>
  defineString(name, { description, default: '' });

const mailFrom = setting('MAIL_FROM', 'The sender of all mail');
const appId = setting('APP_ID', 'The bundle identifier and package name');
const appleId = setting('APP_STORE_APP_ID', 'The app’s numeric Apple ID');
const appleIssuer = setting('APP_STORE_ISSUER_ID', 'The issuer of the In-App Purchase key');
const appleKeyId = setting('APP_STORE_KEY_ID', 'The id of the In-App Purchase key');
const appleRoot = setting('APP_STORE_ROOT_CERTIFICATE', 'Apple Root CA - G3, in base64');
const testers = setting('SANDBOX_TESTERS', 'Addresses whose test purchases count');
const smtpUrl = defineSecret('SMTP_URL');
const appleKey = defineSecret('APP_STORE_KEY');

export const SECRETS = [smtpUrl, appleKey];

const appStore = () =>
  createAppStore(async (environment) => ({
    client: new AppStoreServerAPIClient(
      appleKey.value(),
      appleKeyId.value(),
      appleIssuer.value(),
      appId.value(),
      environment,
    ),
    verifier: new SignedDataVerifier(
      [Buffer.from(appleRoot.value(), 'base64')],
      true,
      environment,
      appId.value(),
      Number(appleId.value()),
    ),
  }));

function playStore() {
  const scopes = 'https://www.googleapis.com/auth/androidpublisher';
  const auth = new googleAuth.GoogleAuth({ scopes });
  return createPlayStore(androidpublisher({ version: 'v3', auth, timeout: 15_000 }), appId.value());
}

let server: Server | undefined;

/** The real services. A secret is read when it is used, because not every function holds it. */
export const productionServer = (): Server =>
  (server ??= createServer(initializeApp(), {
    mail: (message) => smtpMail(smtpUrl.value(), mailFrom.value())(message),
    photoStore: firestorePhotos(getFirestore()),
    stores: { apple: appStore(), google: playStore() },
    sandboxTesters:
      testers
        .value()
        .toLowerCase()
        .match(/[^\s,;]+/g) ?? [],
  }));
