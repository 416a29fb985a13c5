import { router } from 'expo-router';
import { useStore } from 'zustand';

import { hasProTools, type ProTool } from '@core/plans';
import { useApp } from '@features/shell/appContext';

/** A locked tool stays visible with a ProBadge, and `guard` turns its tap into a visit to Plans. */
export function useProTool(tool: ProTool) {
  const locked = useStore(useApp().entitlement, ({ plan }) => !hasProTools(plan));
  const showPlans = () => router.push({ pathname: '/plans', params: { tool } });
  return { locked, guard: (action: () => void) => (locked ? showPlans : action) };
}
