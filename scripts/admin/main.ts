import { UserError } from '@core/errors';

import { productionServer } from '../../functions/src/production';
import { runBackOffice } from './program';

void runBackOffice(() => {
  // The credentials' own default project may be any of the operator's.
  if (process.env.GOOGLE_CLOUD_PROJECT) return productionServer();
  throw new UserError('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project to work on.');
});
