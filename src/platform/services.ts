import type { Plan } from '@core/plans';

import type { Watch } from './device';

export interface Services {
  watchPlan: Watch<Plan>;
}
