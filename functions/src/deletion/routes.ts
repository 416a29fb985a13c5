import { deleteAccount } from '@core/api/account';
import { ApiError } from '@core/api/errors';

import { route } from '../http/route';
import { eraseAccount } from './erase';

const RECENT_MS = 5 * 60_000;

export const deletionRoutes = [
  route(deleteAccount, async (_, context) => {
    const { id, email, emailVerified, signedInAt } = context.caller;
    if (Date.now() - signedInAt > RECENT_MS) {
      throw new ApiError('staleSignIn', 'To be sure that it is you, sign in again first.');
    }
    await eraseAccount(context, id, emailVerified ? email : null);
    return {};
  }),
];
