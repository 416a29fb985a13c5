import type { Profile } from '@core/api/account';

import { organisationOf } from '../organisations/documents';
import { seatExpiries } from '../organisations/seats';
import { withRenewals } from '../purchases/upkeep';
import type { Server } from '../server';
import { profileOf } from './grants';
import { ensureUser, type Grant, type Person } from './users';

/** A user's profile as it stands now, from their own grants and their organisation's seat. */
export async function loadProfile(server: Server, person: Person): Promise<Profile> {
  const user = await withRenewals(server, person.id, await ensureUser(server.db, person));
  const organisation = (await organisationOf(server.db, person.id, user))?.data();
  const expiresAt =
    organisation &&
    (await seatExpiries(server, organisation))[organisation.memberIds.indexOf(person.id)];
  if (expiresAt === undefined) return profileOf(person.id, user);
  const seat: Grant = { source: 'organisation', plan: 'pro', itemId: null, expiresAt };
  return profileOf(person.id, { ...user, grants: { ...user.grants, seat } });
}
