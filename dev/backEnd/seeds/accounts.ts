import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { type Plan, planSchema } from '@core/plans';

import type { Server } from '../../../functions/src/server';
import { setInvoicedPlan } from '../../../functions/src/users/invoices';
import { TEST_PASSWORD, testEmail } from '../logins';

export interface TestAccountOptions {
  plan?: Plan;
  email?: string;
  emailVerified?: boolean;
}

export async function createTestAccount(
  server: Server,
  {
    plan = 'free',
    email = `${randomUUID().slice(0, 8)}@backsight.test`,
    emailVerified = true,
  }: TestAccountOptions = {},
) {
  // The emulators forget their users at each start; the same id keeps a browser's data its owner's.
  const id = email.replace(/\W/g, '-');
  await server.auth.createUser({ uid: id, email, emailVerified, password: TEST_PASSWORD });
  if (plan !== 'free') {
    const expiresAt = dayjs().add(1, 'year').valueOf();
    await setInvoicedPlan(server, { id, email }, plan, { expiresAt });
  }
  return { id, email, password: TEST_PASSWORD };
}

export async function seedAccounts(server: Server): Promise<void> {
  for (const plan of planSchema.options) {
    await createTestAccount(server, { plan, email: testEmail(plan) });
  }
}
