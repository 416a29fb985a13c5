import { z } from 'zod';

import { UserError } from '@core/errors';
import { AVERAGE_OF, requireFixCount } from '@core/position/average';
import type { Records } from '@data/storage/records';
import { openSaved } from '@state/saved';

const MOST_ANTENNA_HEIGHT_M = 30;

const schema = z.object({
  antennaHeightM: z.number(),
  averageOf: z.number(),
  receiver: z
    .object({
      id: z.string(),
      name: z.string(),
      transport: z.literal('bluetooth'),
      lastFixQuality: z.number(),
      lastHdop: z.number().nullable(),
    })
    .nullable(),
  /** False while the receiver is remembered but disconnected. */
  useReceiver: z.boolean(),
});

export type GpsSettings = Awaited<ReturnType<typeof openGpsSettings>>;

export async function openGpsSettings(records: Records) {
  const saved = await openSaved(records, 'gps', schema, {
    antennaHeightM: 0,
    averageOf: AVERAGE_OF.usual,
    receiver: null,
    useReceiver: false,
  });
  return {
    ...saved,
    setAverageOf: async (count: number) => saved.save({ averageOf: requireFixCount(count) }),
    async setAntennaHeight(antennaHeightM: number): Promise<void> {
      if (!(antennaHeightM >= 0 && antennaHeightM <= MOST_ANTENNA_HEIGHT_M))
        throw new UserError(`Give a height from 0 to ${MOST_ANTENNA_HEIGHT_M} m.`);
      await saved.save({ antennaHeightM });
    },
  };
}
