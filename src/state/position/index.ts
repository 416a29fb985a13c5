import type { Account } from '@state/account';
import type { Base } from '@state/base';

import { createAveraging } from './averaging';
import { openGpsSettings } from './gpsSettings';
import { openLivePosition } from './livePosition';
import { createReceiver } from './receiver';

export type Position = Awaited<ReturnType<typeof openPosition>>;

export async function openPosition(stores: Base & Account) {
  const gpsSettings = await openGpsSettings(stores.records);
  const receiver = createReceiver(stores, gpsSettings);
  const position = await openLivePosition(stores, gpsSettings, receiver);
  return { gpsSettings, receiver, position, averaging: createAveraging(stores, position) };
}
