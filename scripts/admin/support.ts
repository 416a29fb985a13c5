import type { Command } from 'commander';
import dayjs from 'dayjs';
import { z } from 'zod';

import { messageSchema } from '@core/api/support';

import type { Server } from '../../functions/src/server';
import { answerTicket, openTickets } from '../../functions/src/support/tickets';

/** Indented and with no control characters, so a message cannot steer the terminal or pose as a ticket. */
const quoted = (message: string) => message.replace(/[^\P{Cc}\n\t]/gu, '').replace(/^/gm, '    ');

export function addSupportCommands(program: Command, connect: () => Server): void {
  program
    .command('tickets')
    .description('list open support tickets, priority first')
    .option('--most <count>', 'how many to list', '50')
    .action(async ({ most }: { most: string }) => {
      const tickets = await openTickets(connect(), z.coerce.number().int().positive().parse(most));
      if (!tickets.length) console.log('No ticket is open.');
      for (const { id, priority, email, createdAt, message } of tickets) {
        const sent = dayjs(createdAt).format('YYYY-MM-DD HH:mm');
        console.log(`${id}  ${priority ? 'PRIORITY' : 'standard'}  ${sent}  ${email}`);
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
