import { z } from 'zod';

import { UserError } from './errors';

export const planSchema = z.enum(['free', 'plus', 'pro']);
export type Plan = z.infer<typeof planSchema>;

/** The tools that only Pro has, by the names that users see. */
export const PRO_TOOLS = {
  averaging: 'Position averaging',
  externalReceiver: 'External GPS receivers',
  proCoordinates: 'MGRS and map grid coordinates',
  stakeout: 'Stakeout',
  shapefile: 'Shapefile import and export',
  geoPackage: 'GeoPackage import and export',
  schemaEditing: 'Attribute schemas',
  bulkEditing: 'Bulk editing',
  customSymbols: 'Custom symbols',
  globalGeofences: 'Global geofences',
  prioritySupport: 'Priority support',
} as const;
export type ProTool = keyof typeof PRO_TOOLS;

interface PlanTerms {
  name: string;
  mapImports: number;
  geofencesPerMap: number;
  proTools: boolean;
}

export const PLANS: Record<Plan, PlanTerms> = {
  free: { name: 'Free', mapImports: 3, geofencesPerMap: 0, proTools: false },
  plus: { name: 'Plus', mapImports: 20, geofencesPerMap: 5, proTools: false },
  pro: { name: 'Pro', mapImports: Infinity, geofencesPerMap: Infinity, proTools: true },
};

/** A refusal that a higher plan would lift. Screens show it with a link to Plans. */
export class PlanError extends UserError {
  override name = 'PlanError';
}

export const hasProTools = (plan: Plan): boolean => PLANS[plan].proTools;

export function requireProTool(plan: Plan, tool: ProTool): void {
  if (!hasProTools(plan)) throw new PlanError(`${PRO_TOOLS[tool]}: only on the Pro plan.`);
}

export function requireImportSlot(plan: Plan, held: number): void {
  const { name, mapImports } = PLANS[plan];
  if (held < mapImports) return;
  throw new PlanError(
    `The ${name} plan holds ${mapImports} imported maps and you have ${held}. ` +
      'Delete one or change your plan.',
  );
}
