import { ApiError } from '@core/api/errors';
import { listTickets, sendTicket } from '@core/api/support';
import { hasProTools } from '@core/plans';

import { hashOf } from '../hash';
import { DAY_MS, withinRate } from '../http/rateLimit';
import { route } from '../http/route';
import { wonRace } from '../race';
import { loadProfile } from '../users/profile';
import { type TicketDocument, ticketsIn } from './tickets';

const MOST_LISTED = 100;
const SEND_RATE = { most: 20, windowMs: DAY_MS };

export const supportRoutes = [
  route(sendTicket, async ({ draftId, message }, context) => {
    const { db, caller } = context;
    if (!(await withinRate(db, ['tickets', caller.id], SEND_RATE))) {
      throw new ApiError('tooMany', 'You have sent many messages today. Try again tomorrow.');
    }
    const ticket: TicketDocument = {
      id: hashOf(caller.id, draftId, message).slice(0, 16),
      userId: caller.id,
      email: caller.email,
      emailVerified: caller.emailVerified,
      message,
      priority: hasProTools((await loadProfile(context, caller)).plan),
      status: 'open',
      answer: null,
      createdAt: Date.now(),
    };
    await wonRace(ticketsIn(db).doc(ticket.id).create(ticket));
    return ticket;
  }),

  route(listTickets, async (_, { db, caller }) => {
    const own = ticketsIn(db).where('userId', '==', caller.id);
    const { docs } = await own.orderBy('createdAt', 'desc').limit(MOST_LISTED).get();
    return docs.map((each) => each.data());
  }),
];
