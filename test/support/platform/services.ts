import { createStore } from 'zustand/vanilla';

import type { Plan } from '@core/plans';
import type { BackEnd } from '@platform/services';

import { type PlanKnob, planFromKnob } from '../../../dev/services/planKnob';
import { fakeBilling } from '../../billing/fakeBilling';

export function testServices() {
  const knobs = createStore<{ plan: PlanKnob }>(() => ({ plan: 'account' }));
  return {
    backEnd: null as BackEnd | null,
    billing: fakeBilling({ store: 'google', shopper: 'nobody', decide: async () => null }),
    planSource: planFromKnob(knobs),
    restartApp: async () => {},
    setPlan: (plan: Plan) => knobs.setState({ plan }),
  };
}
