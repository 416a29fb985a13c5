import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { createEngine } from '@data/engine/client';
import { createRecords } from '@data/storage/records';
import type { Connection } from '@platform/device';
import { SCRATCH } from '@platform/files';
import type { Platform } from '@platform/platform';

import { createNotices } from './notices';
import { openSettings } from './settings';

export type Base = Awaited<ReturnType<typeof openBase>>;

/** What every other store is built on. */
export async function openBase(platform: Platform) {
  const { device, files, keyValue, engineHost } = platform;
  const notices = createNotices();
  const records = createRecords(keyValue, () =>
    notices.fail(
      new UserError('Some saved data could not be read. It was set aside, not deleted.'),
    ),
  );
  const connection = createStore<Connection>(() => ({ online: true, wifi: false }));
  device.watchConnection(connection.setState);
  await files.remove(SCRATCH);
  return {
    platform,
    notices,
    records,
    connection,
    settings: await openSettings(records, device.locale()),
    engine: createEngine({ host: engineHost, files, device }),
  };
}
