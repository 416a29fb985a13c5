import type { Plan } from '@core/plans';

import type { Server } from '../server';
import { writeGrant } from './grants';
import { ensureUser, type Grant } from './users';

// What the back office gives to customers who pay by invoice.

type Customer = Parameters<typeof ensureUser>[1];

async function setInvoiced(
  { db }: Server,
  customer: Customer,
  name: string,
  grant: Omit<Grant, 'source'> | null,
): Promise<boolean> {
  const key = `invoice-${name}`;
  const { grants } = await ensureUser(db, customer);
  const batch = db.batch();
  writeGrant(db, batch, { userId: customer.id, key }, grant && { ...grant, source: 'invoice' });
  await batch.commit();
  return key in grants;
}

/** With no term, takes the plan back. True if the customer had it by invoice before. */
export const setInvoicedPlan = (
  server: Server,
  customer: Customer,
  plan: Plan,
  term: { expiresAt: number } | null,
) => setInvoiced(server, customer, plan, term && { ...term, plan, itemId: null });

/** True if the customer had the map by invoice before. */
export const setInvoicedMap = (server: Server, customer: Customer, itemId: string, held: boolean) =>
  setInvoiced(
    server,
    customer,
    `map-${itemId}`,
    held ? { plan: null, itemId, expiresAt: null } : null,
  );
