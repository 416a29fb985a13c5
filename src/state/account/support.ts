import { z } from 'zod';

import { sendTicket } from '@core/api/support';
import type { Api } from '@data/api/client';
import type { Base } from '@state/base';
import { openSaved } from '@state/saved';

const draftSchema = z.object({
  draftId: z.string(),
  message: z.string(),
  writerId: z.string().nullable(),
});

/** The message to support that is being written. It stays until the server has taken it. */
export async function openSupport(
  { records, platform }: Base,
  api: Api,
  userId: () => string | null,
) {
  const blank = () => ({ draftId: platform.device.newId(), message: '', writerId: null });
  const { save, ...store } = await openSaved(records, 'supportDraft', draftSchema, blank());
  return {
    ...store,
    /** What one account wrote is not shown to the phone's next user. */
    draft(): string {
      const { message, writerId } = store.getState();
      return writerId === null || writerId === userId() ? message : '';
    },
    keep: (message: string) => save({ message, writerId: userId() }),
    async send(message: string) {
      await api.call(sendTicket, { draftId: store.getState().draftId, message });
      await save(blank());
    },
  };
}
