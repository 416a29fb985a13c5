import { z } from 'zod';

import { type Target, targetSchema } from '@core/model/target';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

export type GoTo = Awaited<ReturnType<typeof openGoTo>>;

const stateSchema = z.object({ target: targetSchema.nullable() });

/** The go-to target, which outlasts a restart on a long walk. */
export async function openGoTo({ records }: Base) {
  const { save, ...store } = await openSaved(records, 'goTo', stateSchema, { target: null });
  return {
    ...store,
    start: ({ at: [lon, lat], name, ...ids }: Target) =>
      save({ target: { ...ids, at: [lon, lat], name: name || 'Unnamed point' } }),
    stop: () => save({ target: null }),
  };
}
