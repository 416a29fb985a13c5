import { listTickets, sendTicket } from '@core/api/support';

import { readInbox } from '../../dev/backEnd/readInbox';
import { newUser } from './support';
import { admin } from './support/admin';
import { launchPhone, phoneOf } from './support/backupPhone';

test('a Pro ticket sorts first, and its answer is mailed and shown only to its sender', async () => {
  const [free, pro] = [await newUser(), await newUser({ plan: 'pro' })];
  const pushy = { draftId: 'a', message: 'First\u001b[2J come', priority: true, userId: pro.id };
  const early = await free.call(sendTicket, pushy);
  const late = await pro.call(sendTicket, { draftId: 'a', message: '<b>Datum</b> & “shift”?' });
  expect([early.priority, late.priority]).toEqual([false, true]);

  const queue = await admin('tickets');
  expect(queue).toMatch(new RegExp(`${late.id}  PRIORITY.*${early.id}  standard`, 's'));
  expect(queue).not.toContain('\u001b');

  await admin(`answer ${late.id}`, 'Pick NAD27.');
  expect((await readInbox(pro.email))[0].text).toMatch(
    /Pick NAD27\..*> <b>Datum<\/b> & “shift”\?/s,
  );
  expect(await pro.call(listTickets, {})).toEqual([
    { ...late, status: 'answered', answer: 'Pick NAD27.' },
  ]);
  expect(await free.call(listTickets, {})).toEqual([early]);
  expect(await admin('tickets')).not.toContain(late.id);
  await expect(admin(`answer ${late.id}`, 'Again')).rejects.toThrow(/answered already/);
});

test('the agent is told of an unproved address, and no address steers the terminal', async () => {
  const email = 'chief\u001bc@backsight.test';
  const [unproved, proved] = [await newUser({ email, emailVerified: false }), await newUser()];
  const ticket = { draftId: 'a', message: 'Delete my account' };
  const [one, other] = [
    await unproved.call(sendTicket, ticket),
    await proved.call(sendTicket, ticket),
  ];
  const lines = (await admin('tickets')).split('\n');
  const senderOf = ({ id }) => lines.find((line) => line.startsWith(id))!.split('  ')[3];
  expect([senderOf(one), senderOf(other)]).toEqual([
    'chiefc@backsight.test (not confirmed)',
    proved.email,
  ]);
});

test('an empty or endless message is refused, and one sent twice makes one ticket', async () => {
  const { call } = await newUser();
  const send = (message) => call(sendTicket, { draftId: 'a', message });
  await expect(send(' \n')).rejects.toThrow('Type a message.');
  await expect(send('a'.repeat(10_001))).rejects.toThrow(/10,000/);
  await Promise.all([send('Hello'), send('Hello')]);
  expect(await call(listTickets, {})).toHaveLength(1);
});

test('a message written offline outlasts a restart, and is cleared once it is sent', async () => {
  const user = await newUser();
  const before = await phoneOf(user, {});
  await before.support.keep('No signal here');
  await expect(before.support.send('No signal here')).rejects.toThrow('Needs a connection');

  const { support, connect } = await launchPhone(before);
  connect(true);
  await support.send(support.getState().message);
  expect(support.getState().message).toBe('');
  expect(await user.call(listTickets, {})).toMatchObject([{ message: 'No signal here' }]);
});
