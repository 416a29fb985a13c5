import { createFunctions } from '../../functions/src/functions';
import { devServer } from './server';

// The functions' dev entry, which the Functions emulator loads.
export const { account, maps, backup } = createFunctions(devServer);
