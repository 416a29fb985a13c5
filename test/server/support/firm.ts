import {
  answerInvitation,
  createOrganisation,
  getMembership,
  inviteStaff,
} from '@core/api/organisations';

import { newUser } from '.';
import { admin } from './admin';

/** An organisation, with seats by invoice. */
export async function newFirm(seats: number, name = 'North Survey') {
  const boss = await newUser();
  await boss.call(createOrganisation, { name });
  if (seats) await admin(`grant-seats ${boss.email} ${seats} --until 2099-01-01`);
  const organisationId = (await boss.call(getMembership, {})).organisation!.id;
  const invite = ({ email }) => boss.call(inviteStaff, { email });
  const accept = (user) => user.call(answerInvitation, { organisationId, accept: true });
  async function hire(options?) {
    const user = await newUser(options);
    await invite(user);
    await accept(user);
    return user;
  }
  return { boss, organisationId, invite, accept, hire };
}
