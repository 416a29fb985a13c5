import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '@core/api/errors';
import {
  answerInvitation,
  createOrganisation,
  getMembership,
  inviteStaff,
  leaveOrganisation,
  listStaff,
  type Organisation,
  removeStaff,
} from '@core/api/organisations';

import type { Caller } from '../http/caller';
import { DAY_MS, withinRate } from '../http/rateLimit';
import { route } from '../http/route';
import type { Server } from '../server';
import {
  invitationsIn,
  invitationTo,
  isOpen,
  membersOf,
  organisationOf,
  type ReadOrganisation,
  requireAdmin,
} from './documents';
import { acceptInvitation, dismiss, foundOrganisation, leave } from './membership';
import { seatsOf } from './seats';

const INVITATION_DAYS = 30;
const INVITE_RATE = { most: 500, windowMs: DAY_MS };
const MOST_LISTED = 1000;

async function openInvitations(db: Firestore, by: 'email' | 'organisationId', value: string) {
  const { docs } = await invitationsIn(db).where(by, '==', value).limit(MOST_LISTED).get();
  return docs.map((each) => each.data()).filter(isOpen);
}

const memberAt = async ({ ref }: ReadOrganisation, email: string) =>
  (await membersOf(ref).where('email', '==', email).limit(1).get()).docs[0];

async function describe(server: Server, read: ReadOrganisation, to: string): Promise<Organisation> {
  const { name, adminId, memberIds, revision } = read.data();
  const role = adminId === to ? 'admin' : 'member';
  const seats = await seatsOf(server, read.data());
  return { id: read.id, name, role, seats, members: memberIds.length, revision };
}

/** Anyone could have registered an address that has not been proved. */
function requireProved({ emailVerified }: Caller): void {
  if (emailVerified) return;
  throw new ApiError('forbidden', 'Confirm your address first: sign in with a one-time code.');
}

const done = () => ({});

export const staffRoutes = [
  route(getMembership, async (_, context) => {
    const { db, caller } = context;
    const read = await organisationOf(db, caller.id);
    return {
      organisation: read ? await describe(context, read, caller.id) : null,
      invitations: caller.emailVerified ? await openInvitations(db, 'email', caller.email) : [],
    };
  }),

  route(createOrganisation, ({ name }, context) => {
    requireProved(context.caller);
    return foundOrganisation(context, context.caller, name).then(done);
  }),

  route(leaveOrganisation, (_, context) => leave(context, context.caller.id).then(done)),

  route(answerInvitation, async ({ organisationId, accept }, context) => {
    const { db, caller } = context;
    requireProved(caller);
    if (accept) await acceptInvitation(context, caller, organisationId);
    else await invitationTo(db, organisationId, caller.email).delete();
    return {};
  }),

  route(listStaff, async (_, context) => {
    const read = await requireAdmin(context);
    const { memberIds } = read.data();
    const seats = await seatsOf(context, read.data());
    const { docs } = await membersOf(read.ref).get();
    const emails = new Map(docs.map((each) => [each.id, each.data().email]));
    const stateAt = (place: number) => (!place ? 'admin' : place < seats ? 'seated' : 'unseated');
    const invited = await openInvitations(context.db, 'organisationId', read.id);
    return [
      ...memberIds.map(
        (id, place) => ({ email: emails.get(id) ?? '', state: stateAt(place) }) as const,
      ),
      ...invited.map(({ email }) => ({ email, state: 'invited' }) as const),
    ];
  }),

  route(inviteStaff, async ({ email }, context) => {
    const { db, mail, caller } = context;
    const read = await requireAdmin(context);
    const { name, memberIds } = read.data();
    if (await memberAt(read, email)) return {};
    if (memberIds.length >= (await seatsOf(context, read.data()))) {
      throw new ApiError('conflict', 'No seat is free. Add seats, or remove a member.');
    }
    if (!(await withinRate(db, ['invitations', caller.id], INVITE_RATE))) {
      throw new ApiError('tooMany', 'You have sent many invitations today. Try again tomorrow.');
    }
    const deleteAt = Timestamp.fromMillis(Date.now() + INVITATION_DAYS * DAY_MS);
    const invitation = { organisationId: read.id, name, invitedBy: caller.email, email, deleteAt };
    await invitationTo(db, read.id, email).set(invitation);
    await mail({
      to: email,
      subject: `Join ${name} on Backsight`,
      text:
        `${caller.email} offers you a Backsight Pro seat in “${name}”.\n\n` +
        `Open Backsight, sign in as ${email}, and accept under Settings, Organisation. ` +
        `The invitation is open for ${INVITATION_DAYS} days.\n\n` +
        'The organisation sees your address, and none of your maps or data.\n',
    });
    return {};
  }),

  route(removeStaff, async ({ email }, context) => {
    const { db, caller } = context;
    const read = await requireAdmin(context);
    await invitationTo(db, read.id, email).delete();
    const member = await memberAt(read, email);
    if (member?.id === caller.id) throw new ApiError('conflict', 'The admin cannot be removed.');
    if (member) await dismiss(db, read, member.id);
    return {};
  }),
];
