import { createStore } from 'zustand/vanilla';

import type { Plan } from '@core/plans';

import { watchKnob } from '../../../dev/browser/watchKnob';

export function testServices() {
  const account = createStore<{ plan: Plan }>(() => ({ plan: 'free' }));
  return {
    watchPlan: watchKnob(account, ({ plan }) => plan),
    setPlan: (plan: Plan) => account.setState({ plan }),
  };
}
