import { type Geofence, geofenceSchema } from '@core/model/geofence';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import type { ImportBatch } from '@state/fieldData/importData';

import type { Geofences } from './geofences';

const PREFIX = 'geofence-arriving/';
const RECEIPT = 'geofences';

/** An archive's geofences wait aside, and count only once its layers are committed. */
export function createFenceArrivals(
  { records, receipts, notices }: Base & FieldData,
  geofences: Geofences,
) {
  /** Takes in or discards those that wait, and gives how many came. */
  async function settle(): Promise<number> {
    const count = receipts.has(RECEIPT)
      ? await geofences.restore(await records.readAll(PREFIX, geofenceSchema))
      : 0;
    await records.remove(await records.keys(PREFIX));
    await receipts.drop(RECEIPT);
    return count;
  }

  if (receipts.has(RECEIPT)) void notices.attempt(settle);

  return {
    settle,
    async stage(fences: readonly Geofence[], batch: ImportBatch): Promise<void> {
      await settle();
      for (const fence of fences) await records.write(PREFIX + fence.id, fence);
      batch.addReceipt(RECEIPT);
    },
  };
}
