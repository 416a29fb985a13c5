import { syncProfile } from '@core/api/account';

import { route } from '../http/route';
import { recheckLapsed } from '../purchases/upkeep';
import { profileOf } from './grants';
import { ensureUser, usersIn } from './users';

export const userRoutes = [
  route(syncProfile, async ({ useType }, context) => {
    const { db, caller } = context;
    let user = await ensureUser(db, caller);
    if (await recheckLapsed(context, user)) user = await ensureUser(db, caller);
    if (useType) await usersIn(db).doc(caller.id).update({ useType });
    return profileOf(caller.id, { ...user, useType: useType ?? user.useType });
  }),
];
