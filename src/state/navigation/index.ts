import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

import { createCoordinates } from './coordinates';
import { openGoTo } from './goTo';

export type Navigation = Awaited<ReturnType<typeof openNavigation>>;

export async function openNavigation(stores: Base & Account & Position & Maps) {
  return { coordinates: createCoordinates(stores), goTo: await openGoTo(stores) };
}
