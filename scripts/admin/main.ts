import { productionServer } from '../../functions/src/production';
import { runBackOffice } from './program';

void runBackOffice(productionServer);
