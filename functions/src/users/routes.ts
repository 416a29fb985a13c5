import { syncProfile } from '@core/api/account';

import { route } from '../http/route';
import { loadProfile } from './profile';
import { usersIn } from './users';

export const userRoutes = [
  route(syncProfile, async ({ useType }, context) => {
    const profile = await loadProfile(context, context.caller);
    if (useType) await usersIn(context.db).doc(profile.id).update({ useType });
    return { ...profile, useType: useType ?? profile.useType };
  }),
];
