import type { Plan } from '@core/plans';

import type { Server } from '../server';
import { writeGrant } from './grants';
import { ensureUser, type Grant, type Person } from './users';

// What the back office gives to customers who pay by invoice.

async function setInvoiced(
  { db }: Server,
  customer: Person,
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
  customer: Person,
  plan: Plan,
  term: { expiresAt: number } | null,
) => setInvoiced(server, customer, plan, term && { ...term, plan, itemId: null });

/** True if the customer had the map by invoice before. */
export const setInvoicedMap = (server: Server, customer: Person, itemId: string, held: boolean) =>
  setInvoiced(
    server,
    customer,
    `map-${itemId}`,
    held ? { plan: null, itemId, expiresAt: null } : null,
  );

/** With no pack, takes the seats back. True if the customer had seats by invoice before. */
export const setInvoicedSeats = (
  server: Server,
  customer: Person,
  pack: { seats: number; expiresAt: number } | null,
) => setInvoiced(server, customer, 'seats', pack && { ...pack, plan: null, itemId: null });
