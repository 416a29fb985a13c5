import type { Plan } from '@core/plans';

import type { AuthClient } from './auth';
import type { Billing } from './billing';
import type { Watch } from './device';

export interface BackEnd {
  auth: AuthClient;
  /** The address that the functions' names are added to. */
  functionsUrl: string;
}

export interface Services {
  /** Null in a build with no Firebase project. */
  backEnd: BackEnd | null;
  billing: Billing;
  /** Where the app takes the plan from, given the plan of the signed-in account. */
  planSource(accountPlan: Watch<Plan>): Watch<Plan>;
  /** Drops all that the app holds in memory, and launches it again. */
  restartApp(): Promise<void>;
}
