import { z } from 'zod';

import { sendTicket } from '@core/api/support';
import type { Api } from '@data/api/client';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

const draftSchema = z.object({ draftId: z.string(), message: z.string() });

/** The message to support that is being written. It stays until the server has taken it. */
export async function openSupport({ records, platform }: Base, api: Api) {
  const blank = () => ({ draftId: platform.device.newId(), message: '' });
  const { save, ...store } = await openSaved(records, 'supportDraft', draftSchema, blank());
  return {
    ...store,
    keep: (message: string) => save({ message }),
    async send(message: string) {
      await api.call(sendTicket, { draftId: store.getState().draftId, message });
      await save(blank());
    },
  };
}
