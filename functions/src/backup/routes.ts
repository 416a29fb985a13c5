import { downloadPhoto, pullBackup, pushBackup, removePhoto, uploadPhoto } from '@core/api/backup';

import { route } from '../http/route';
import { filesOfUser } from './files';
import { pull, push } from './items';

export const backupRoutes = [
  route(pullBackup, (input, { db, caller }) => pull(db, caller.id, input)),
  route(pushBackup, (input, { db, caller }) => push(db, caller.id, input)),
  route(downloadPhoto, ({ id }, context) => filesOfUser(context, context.caller.id).get(id)),
  route(uploadPhoto, async ({ id }, context) => {
    await filesOfUser(context, context.caller.id).put(id, context.bytes);
    return {};
  }),
  route(removePhoto, async ({ id }, context) => {
    await filesOfUser(context, context.caller.id).remove(id);
    return {};
  }),
];
