import type { Command } from 'commander';
import dayjs from 'dayjs';
import { z } from 'zod';

import { messageSchema } from '@core/api/support';

import type { Server } from '../../functions/src/server';
import { answerTicket, openTickets } from '../../functions/src/support/tickets';

/** With no control characters, so that what a user sent cannot steer the terminal. */
const printable = (text: string) => text.replace(/[^\P{Cc}\n\t]/gu, '');

/** Indented, so that a message cannot pose as a ticket. */
const quoted = (message: string) => printable(message).replace(/^/gm, '    ');

export function addSupportCommands(program: Command, connect: () => Server): void {
  program
    .command('tickets')
    .description('list open support tickets, priority first')
    .option('--most <count>', 'how many to list', '50')
    .action(async ({ most }: { most: string }) => {
      const tickets = await openTickets(connect(), z.coerce.number().int().positive().parse(most));
      if (!tickets.length) console.log('No ticket is open.');
      for (const { id, priority, email, emailVerified, createdAt, message } of tickets) {
        const sent = dayjs(createdAt).format('YYYY-MM-DD HH:mm');
        const sender = printable(email) + (emailVerified ? '' : ' (not confirmed)');
        console.log(`${id}  ${priority ? 'PRIORITY' : 'standard'}  ${sent}  ${sender}`);
        console.log(`${quoted(message)}\n`);
      }
    });

  program
    .command('answer')
    .description('answer a ticket, in the app and by mail')
    .argument('<ticket>')
    .argument('<text>')
    .action(async (id: string, text: string) => {
      const ticketId = z.hex('Give the ticket’s id as `tickets` lists it.').min(1).parse(id);
      console.log(
        `Mailed to ${await answerTicket(connect(), ticketId, messageSchema.parse(text))}.`,
      );
    });
}
