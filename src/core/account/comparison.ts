import { hasProTools, type Plan, PLANS, PRO_TOOLS } from '@core/plans';

export interface ComparisonRow {
  label: string;
  /** A count, or whether the plan has it. */
  on(plan: Plan): number | boolean;
}

const everyPlan = (label: string) => ({ label, on: () => true });
const proOnly = (label: string) => ({ label, on: hasProTools });

/** What the plans allow, side by side: where they differ comes first. */
export const COMPARISON: ComparisonRow[] = [
  { label: 'Imported maps', on: (plan) => PLANS[plan].mapImports },
  { label: 'Geofences on each map', on: (plan) => PLANS[plan].geofencesPerMap },
  proOnly('Professional use'),
  ...Object.values(PRO_TOOLS).map(proOnly),
  everyPlan('Your position, offline'),
  everyPlan('Catalogue and online maps'),
  everyPlan('Placemarks, photos and tracks'),
  everyPlan('Measuring and compass'),
  everyPlan('KML, GPX and CSV'),
];
