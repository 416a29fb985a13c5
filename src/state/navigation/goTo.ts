import { z } from 'zod';

import { type Target, targetAt, targetSchema } from '@core/model/target';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';
import { openSaved } from '@state/saved';

export type GoTo = Awaited<ReturnType<typeof openGoTo>>;

const stateSchema = z.object({ target: targetSchema.nullable() });

/** The go-to target. It outlasts a restart, and a saved point takes it along when it moves. */
export async function openGoTo({ records, notices, features, fieldSync }: Base & FieldData) {
  const { save, ...store } = await openSaved(records, 'goTo', stateSchema, { target: null });
  const stop = () => save({ target: null });
  const start = ({ at: [lon, lat], name, ...ids }: Target) =>
    save({ target: { ...ids, at: [lon, lat], name: name || 'Unnamed point' } });

  fieldSync.onChange((changes) => {
    const featureId = store.getState().target?.featureId;
    if (!featureId || !changes.some(({ id }) => id === featureId)) return;
    const feature = features.get(featureId);
    void notices.attempt(() => (feature ? start(targetAt(feature)) : stop()));
  });

  return { ...store, start, stop };
}
