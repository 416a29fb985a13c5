import { sortBy } from '@core/sortBy';

import { withRenewals } from '../purchases/upkeep';
import type { Server } from '../server';
import { hasLapsed } from '../users/grants';
import { usersIn } from '../users/users';
import type { OrganisationDocument } from './documents';

/**
 * When each of an organisation's seats ends, the longest first. They are read from its admin's
 * grants each time, so a renewal or refund reaches every member with no further write.
 */
export async function seatExpiries(server: Server, { adminId }: OrganisationDocument) {
  const admin = (await usersIn(server.db).doc(adminId).get()).data();
  const grants = admin ? Object.values((await withRenewals(server, adminId, admin)).grants) : [];
  const running = grants.filter((grant) => !hasLapsed(grant));
  return sortBy(running, ({ expiresAt }) => -(expiresAt ?? Infinity)).flatMap(
    ({ seats = 0, expiresAt }) => Array.from({ length: seats }, () => expiresAt),
  );
}

export const seatsOf = async (server: Server, organisation: OrganisationDocument) =>
  (await seatExpiries(server, organisation)).length;
