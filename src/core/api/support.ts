import { z } from 'zod';

import { idSchema } from '@core/model/stamps';

import { endpoint } from './endpoint';

const MAX_MESSAGE_CHARS = 10_000;

export const messageSchema = z
  .string()
  .trim()
  .min(1, 'Type a message.')
  .max(MAX_MESSAGE_CHARS, 'Keep the message within 10,000 characters.');

const ticketSchema = z.object({
  id: z.string(),
  message: z.string(),
  priority: z.boolean(),
  status: z.enum(['open', 'answered']),
  answer: z.string().nullable(),
  createdAt: z.number(),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** The same draft sent twice makes one ticket. The server sets its priority from the plan. */
export const sendTicket = endpoint({
  path: 'account/support/send',
  access: 'signedIn',
  perMinute: 10,
  request: z.object({ draftId: idSchema, message: messageSchema }),
  response: ticketSchema,
});

/** The caller's latest tickets, newest first. */
export const listTickets = endpoint({
  path: 'account/support/list',
  access: 'signedIn',
  perMinute: 60,
  request: z.object({}),
  response: z.array(ticketSchema),
});
