import { createStore } from 'zustand/vanilla';

import { heldTerm, rankOf } from '@core/account/entitlement';
import { type Plan, PLANS, type ProTool, requireProTool } from '@core/plans';
import type { Watch } from '@platform/device';
import type { Base } from '@state/base';

import type { Session } from './session';

const RECHECK_MS = 3_600_000;

/** The signed-in account's plan, as the server's answers come in and as time passes. */
const accountPlan =
  ({ platform, notices }: Base, session: Session): Watch<Plan> =>
  (listener) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let last = session.getState().profile?.plan ?? 'free';

    function report() {
      const { profile } = session.getState();
      const { plan, expiresAt } = heldTerm(profile?.terms ?? [], Date.now());
      if (profile && rankOf(plan) < rankOf(last)) {
        const fate = plan === profile.plan ? 'has ended' : 'is paused until you go online';
        notices.show(`Your ${PLANS[last].name} plan ${fate}. All your maps and data are kept.`);
      }
      last = plan;
      listener(plan);
      clearTimeout(timer);
      if (expiresAt === null) return;
      // The app may stay open, or record in the background, right through an expiry.
      timer = setTimeout(async () => {
        if (Date.now() >= expiresAt) await session.refreshQuietly();
        report();
      }, RECHECK_MS);
    }

    report();
    const stops = [session.subscribe(report), platform.device.watchForeground(report)];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  };

export function createEntitlement(base: Base, session: Session) {
  const store = createStore<{ plan: Plan }>(() => ({ plan: 'free' }));
  const watchPlan = base.platform.planSource(accountPlan(base, session));
  watchPlan((plan) => plan !== store.getState().plan && store.setState({ plan }));
  return { ...store, require: (tool: ProTool) => requireProTool(store.getState().plan, tool) };
}
