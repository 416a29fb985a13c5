import type {
  CollectionReference,
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';

import { ApiError } from '@core/api/errors';

import { hashOf } from '../hash';
import { type UserDocument, usersIn } from '../users/users';

export interface OrganisationDocument {
  name: string;
  adminId: string;
  /** In the order that they joined, which is the order that seats go in. The admin is first. */
  memberIds: string[];
  revision: number;
}
export type ReadOrganisation = QueryDocumentSnapshot<OrganisationDocument>;

interface InvitationDocument {
  organisationId: string;
  name: string;
  invitedBy: string;
  email: string;
  deleteAt: Timestamp;
}

export const organisationsIn = (db: Firestore) =>
  db.collection('organisations') as CollectionReference<OrganisationDocument>;

export const membersOf = (organisation: ReadOrganisation['ref']) =>
  organisation.collection('members') as CollectionReference<{ email: string }>;

export const invitationsIn = (db: Firestore) =>
  db.collection('invitations') as CollectionReference<InvitationDocument>;

export const invitationTo = (db: Firestore, organisationId: string, email: string) =>
  invitationsIn(db).doc(hashOf(organisationId, email));

export const isOpen = (invitation?: InvitationDocument): boolean =>
  (invitation?.deleteAt.toMillis() ?? 0) > Date.now();

/** A user's document only points the way: the organisation's own list says who is in it. */
export async function organisationOf(db: Firestore, userId: string, user?: UserDocument) {
  const { organisationId } = user ?? (await usersIn(db).doc(userId).get()).data() ?? {};
  if (!organisationId) return undefined;
  const read = await organisationsIn(db).doc(organisationId).get();
  return read.data()?.memberIds.includes(userId) ? (read as ReadOrganisation) : undefined;
}

type Asking = { db: Firestore; caller: { id: string } };

export async function requireMember({ db, caller }: Asking): Promise<ReadOrganisation> {
  const organisation = await organisationOf(db, caller.id);
  if (!organisation) throw new ApiError('forbidden', 'You are not in an organisation.');
  return organisation;
}

export async function requireAdmin(asking: Asking): Promise<ReadOrganisation> {
  const organisation = await requireMember(asking);
  if (organisation.data().adminId === asking.caller.id) return organisation;
  throw new ApiError('forbidden', 'Only your organisation’s admin can do this.');
}
