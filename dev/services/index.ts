import { browserLocalPersistence } from 'firebase/auth';

import type { Services } from '@platform/services';

import { fakeBilling } from '../../test/billing/fakeBilling';
import { createKnobs } from '../browser/knobs';
import { emulatedBackEnd } from './emulatedBackEnd';
import { type PlanKnob, planFromKnob } from './planKnob';
import { showStoreSheet } from './storeSheet';

export const account = createKnobs('account', { plan: 'account' as PlanKnob });

export function browserServices(): Services {
  const backEnd = emulatedBackEnd('browser', browserLocalPersistence);
  // The dev panel and browser tests sign in through this.
  Object.assign(globalThis, { signIn: backEnd.auth.signInWithPassword });
  const shopper: string = (localStorage.shopper ??= crypto.randomUUID());
  return {
    backEnd,
    billing: fakeBilling({ store: 'google', shopper, decide: showStoreSheet }),
    planSource: planFromKnob(account),
    restartApp: () => new Promise(() => location.replace('/')),
  };
}
