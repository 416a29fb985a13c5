import type { Services } from '@platform/services';

import { connectFirebase } from './firebase';

export const nativeServices = (): Services => ({
  backEnd: connectFirebase(),
  planSource: (accountPlan) => accountPlan,
});
