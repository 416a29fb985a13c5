import { syncProfile } from '@core/api/account';

import { route } from '../http/route';
import { profileOf } from './grants';
import { ensureUser, usersIn } from './users';

export const userRoutes = [
  route(syncProfile, async ({ useType }, { db, caller }) => {
    const user = await ensureUser(db, caller);
    if (useType) await usersIn(db).doc(caller.id).update({ useType });
    return profileOf(caller.id, { ...user, useType: useType ?? user.useType });
  }),
];
