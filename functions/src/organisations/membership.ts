import { randomUUID } from 'node:crypto';

import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';

import { ApiError } from '@core/api/errors';

import { deleteAll } from '../deleteAll';
import { untilWon, wonRace } from '../race';
import type { Server } from '../server';
import { ensureUser, type Person, usersIn } from '../users/users';
import {
  invitationsIn,
  invitationTo,
  isOpen,
  membersOf,
  organisationOf,
  organisationsIn,
  type ReadOrganisation,
} from './documents';
import { seatsOf } from './seats';

/** The writes that put a user in an organisation. They fail if the user has since joined another. */
async function entering(db: Firestore, person: Person, organisation: ReadOrganisation['ref']) {
  await ensureUser(db, person);
  const user = await usersIn(db).doc(person.id).get();
  if (await organisationOf(db, person.id, user.data())) {
    throw new ApiError('conflict', 'You are in an organisation already. Leave it first.');
  }
  return db
    .batch()
    .update(user.ref, { organisationId: organisation.id }, { lastUpdateTime: user.updateTime })
    .set(membersOf(organisation).doc(person.id), { email: person.email });
}

const committed = (batch: WriteBatch) => wonRace(batch.commit());

export const foundOrganisation = ({ db }: Server, admin: Person, name: string) =>
  untilWon(async () => {
    const organisation = organisationsIn(db).doc(randomUUID());
    const fields = { name, adminId: admin.id, memberIds: [admin.id], revision: 0 };
    return committed((await entering(db, admin, organisation)).create(organisation, fields));
  });

/**
 * Everyone joins the end of the list, and whoever lands beyond the last seat steps back out. Seats
 * go by place in the list, so none is ever given twice, and those who accept together never clash.
 */
export async function acceptInvitation(server: Server, person: Person, organisationId: string) {
  const { db } = server;
  const invitation = invitationTo(db, organisationId, person.email);
  const organisation = organisationsIn(db).doc(organisationId);
  const closed = new ApiError('notFound', 'This invitation is no longer open. Ask for a new one.');
  await untilWon(async () => {
    if (!isOpen((await invitation.get()).data()) || !(await organisation.get()).exists)
      throw closed;
    return committed(
      (await entering(db, person, organisation))
        .update(organisation, { memberIds: FieldValue.arrayUnion(person.id) })
        // This fails if the invitation has just been taken back.
        .update(invitation, { email: person.email }),
    );
  });

  const joined = await organisationOf(db, person.id);
  if (!joined) throw closed;
  if (joined.data().memberIds.indexOf(person.id) >= (await seatsOf(server, joined.data()))) {
    await dismiss(db, joined, person.id);
    throw new ApiError('conflict', 'Every seat is taken. Ask the admin for one, then try again.');
  }
  await invitation.delete();
}

export async function dismiss(db: Firestore, { ref }: ReadOrganisation, userId: string) {
  await db
    .batch()
    .update(ref, { memberIds: FieldValue.arrayRemove(userId) })
    .delete(membersOf(ref).doc(userId))
    .commit();
}

/** An admin's leaving closes the organisation. Its own document goes last, so a rerun finishes. */
export async function leave({ db }: Server, userId: string): Promise<void> {
  const organisation = await organisationOf(db, userId);
  if (!organisation) return;
  if (organisation.data().adminId !== userId) return dismiss(db, organisation, userId);
  await deleteAll(invitationsIn(db).where('organisationId', '==', organisation.id));
  await organisation.ref.update({ memberIds: [userId] });
  for (const inner of await organisation.ref.listCollections()) await db.recursiveDelete(inner);
  await organisation.ref.delete();
}
