import type { Plan } from '@core/plans';

import type { Server } from '../server';
import { writeGrant } from './grants';
import { ensureUser } from './users';

/** Gives a plan to a customer who pays by invoice, or with no term takes it back. */
export async function setInvoicedPlan(
  { db }: Server,
  user: { id: string; email: string },
  plan: Plan,
  term: { expiresAt: number } | null,
): Promise<void> {
  await ensureUser(db, user);
  const batch = db.batch();
  const grant = term && { source: 'invoice' as const, plan, itemId: null, ...term };
  writeGrant(db, batch, { userId: user.id, key: `invoice-${plan}` }, grant);
  await batch.commit();
}
