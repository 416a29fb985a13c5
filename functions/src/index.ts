import { createFunctions } from './functions';
import { productionServer, SECRETS } from './production';

export const { account, maps, backup, playNotifications, purchaseSweep, deletionSweep } =
  createFunctions(productionServer, SECRETS);
