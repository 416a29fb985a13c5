import { runBackOffice } from '../../scripts/admin/program';
import { devServer } from './server';

// The back office, on the emulators that `npm run dev` has started.
void runBackOffice(devServer);
