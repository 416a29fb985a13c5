import type { Plan } from '@core/plans';

export const TEST_PASSWORD = 'practice-only';

/** The seeded account on a plan. */
export const testEmail = (plan: Plan): string => `${plan}@backsight.test`;
