import type { Plan } from '@core/plans';
import type { Services } from '@platform/services';

import { createKnobs } from '../browser/knobs';
import { watchKnob } from '../browser/watchKnob';

export const account = createKnobs('account', { plan: 'free' as Plan });

export const browserServices = (): Services => ({
  watchPlan: watchKnob(account, ({ plan }) => plan),
});
