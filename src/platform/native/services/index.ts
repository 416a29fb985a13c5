import { reloadAppAsync } from 'expo';

import type { Services } from '@platform/services';

import { unavailableBilling } from './billing';
import { connectFirebase } from './firebase';

export const nativeServices = (): Services => ({
  backEnd: connectFirebase(),
  billing: unavailableBilling,
  planSource: (accountPlan) => accountPlan,
  restartApp: () => reloadAppAsync(),
});
