import { AppStoreServerAPIClient, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher } from '@googleapis/androidpublisher';

import { createAppStore } from '../../../functions/src/purchases/appStore';
import { createPlayStore } from '../../../functions/src/purchases/playStore';
import { originOf } from '../../ports';
import { APP_ID } from './till';

export const PLAY_ACCESS_TOKEN = 'stand-in';

const APPLE = `${originOf('stores')}/apple`;

type Fetch = AppStoreServerAPIClient['makeFetchRequest'];

const appStore = () =>
  createAppStore(async (environment) => {
    class LoopbackClient extends AppStoreServerAPIClient {
      protected override makeFetchRequest(...[path, query, method, , headers]: Parameters<Fetch>) {
        const reply = fetch(`${APPLE}/${environment}${path}?${query}`, { method, headers });
        return reply as unknown as ReturnType<Fetch>;
      }
    }
    const { key, rootCertificate, appleId } = await (await fetch(`${APPLE}/settings`)).json();
    const roots = [Buffer.from(rootCertificate, 'base64')];
    return {
      client: new LoopbackClient(key, 'key', 'issuer', APP_ID, environment),
      verifier: new SignedDataVerifier(roots, false, environment, APP_ID, appleId),
    };
  });

const playStore = () =>
  createPlayStore(
    androidpublisher({
      version: 'v3',
      rootUrl: originOf('stores'),
      headers: { Authorization: `Bearer ${PLAY_ACCESS_TOKEN}` },
      retry: false,
      fetchImplementation: fetch,
    }),
    APP_ID,
  );

/** The real store clients, pointed at the stand-ins. */
export const loopbackStores = () => ({ apple: appStore(), google: playStore() });
