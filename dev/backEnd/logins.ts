import type { Plan } from '@core/plans';

export const TEST_PASSWORD = 'practice-only';
export const SANDBOX_TESTER = 'tester@backsight.test';

/** The seeded account on a plan. */
export const testEmail = (plan: Plan): string => `${plan}@backsight.test`;
