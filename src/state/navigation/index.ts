import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { Maps } from '@state/maps';
import type { Position } from '@state/position';

import { createCoordinates } from './coordinates';
import { openGoTo } from './goTo';
import { openMeasure } from './measure';
import { createReshape } from './reshape';
import { createStakeout } from './stakeout';

export type Navigation = Awaited<ReturnType<typeof openNavigation>>;

export async function openNavigation(stores: Base & Account & Position & Maps & FieldData) {
  const [goTo, measure] = await Promise.all([openGoTo(stores), openMeasure(stores)]);
  return {
    goTo,
    measure,
    coordinates: createCoordinates(stores),
    reshape: createReshape(stores),
    stakeout: createStakeout(stores, goTo),
  };
}
