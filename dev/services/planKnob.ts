import type { StoreApi } from 'zustand/vanilla';

import type { Plan } from '@core/plans';
import type { Services } from '@platform/services';

/** A plan handed in with no server, or `account` for the signed-in account's own. */
export type PlanKnob = Plan | 'account';

export const planFromKnob =
  (knobs: Pick<StoreApi<{ plan: PlanKnob }>, 'getState' | 'subscribe'>): Services['planSource'] =>
  (watchAccountPlan) =>
  (listener) => {
    let accountPlan: Plan = 'free';
    function report() {
      const { plan } = knobs.getState();
      listener(plan === 'account' ? accountPlan : plan);
    }
    const stops = [
      knobs.subscribe(report),
      watchAccountPlan((plan) => {
        accountPlan = plan;
        report();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };
