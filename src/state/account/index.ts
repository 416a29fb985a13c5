import { createStore } from 'zustand/vanilla';

import { type Plan, type ProTool, requireProTool } from '@core/plans';
import type { Base } from '@state/base';

export type Account = Awaited<ReturnType<typeof openAccount>>;

export async function openAccount({ platform }: Base) {
  const store = createStore<{ plan: Plan }>(() => ({ plan: 'free' }));
  platform.watchPlan((plan) => store.setState({ plan }));
  return {
    entitlement: {
      ...store,
      require: (tool: ProTool) => requireProTool(store.getState().plan, tool),
    },
    /** Whose new records are: null while signed out. */
    ownerId: (): string | null => null,
  };
}
