import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { Ticket } from '@core/api/support';
import { UserError } from '@core/errors';

import type { Server } from '../server';

export interface TicketDocument extends Ticket {
  userId: string;
  email: string;
  emailVerified: boolean;
}

export const ticketsIn = (db: Firestore) =>
  db.collection('tickets') as CollectionReference<TicketDocument>;

/** Priority tickets first, and within each kind the longest waiting. */
export async function openTickets({ db }: Server, most: number): Promise<TicketDocument[]> {
  const open = ticketsIn(db).where('status', '==', 'open');
  const { docs } = await open.orderBy('priority', 'desc').orderBy('createdAt').limit(most).get();
  return docs.map((each) => each.data());
}

/** Mails the answer first, so a ticket whose mail fails stays open. Gives the address mailed. */
export async function answerTicket({ db, mail }: Server, id: string, answer: string) {
  const document = ticketsIn(db).doc(id);
  const ticket = (await document.get()).data();
  if (!ticket) throw new UserError(`There is no ticket ${id}.`);
  if (ticket.status === 'answered') throw new UserError(`Ticket ${id} has been answered already.`);
  await mail({
    to: ticket.email,
    subject: 'An answer from Backsight support',
    text: `${answer}\n\nYou wrote:\n\n${ticket.message.replace(/^/gm, '> ')}\n`,
  });
  await document.update({ status: 'answered', answer });
  return ticket.email;
}
