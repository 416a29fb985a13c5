import type { Services } from '@platform/services';

export const nativeServices = (): Services => ({
  watchPlan(listener) {
    listener('free');
    return () => {};
  },
});
