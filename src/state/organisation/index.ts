import pLimit from 'p-limit';
import { z } from 'zod';

import { readAddresses } from '@core/account/addresses';
import type { Endpoint, InputOf } from '@core/api/endpoint';
import * as calls from '@core/api/organisations';
import type { Layer } from '@core/model/layer';
import type { SymbolSet } from '@core/model/symbolSet';
import { whenInReach } from '@state/account/whenInReach';
import { openSaved } from '@state/saved';

import { sendSymbolSet, type Stores, takeSymbolSets } from './sharedSymbols';

const savedSchema = calls.membershipSchema.extend({
  userId: z.string().nullable(),
  shared: z.array(calls.sharedSchema),
  /** The organisation's revision that `shared` and the copies of its symbol sets are of. */
  takenRevision: z.number().nullable(),
});
const NOTHING_SHARED = { shared: [], takenRevision: null };
const NONE = { userId: null, organisation: null, invitations: [], ...NOTHING_SHARED };

/** The user's organisation and what it shares, as last heard from the server and kept for offline. */
export async function openOrganisation(stores: Stores) {
  const { api, session, ownerId, symbolSets, notices } = stores;
  const { save, ...store } = await openSaved(stores.records, 'organisation', savedSchema, NONE);
  const inTurn = pLimit(1);

  const sync = () =>
    inTurn(async () => {
      const userId = ownerId();
      if (store.getState().userId !== userId) await save({ ...NONE, userId });
      if (userId === null) return;
      const { organisation, invitations } = await api.call(calls.getMembership, {}, { userId });
      const moved = organisation?.id !== store.getState().organisation?.id;
      await save({ organisation, invitations, ...(moved && NOTHING_SHARED) });
      if (!organisation || organisation.revision === store.getState().takenRevision) return;

      const entries = await api.call(calls.listShared, {}, { userId });
      await save({ shared: entries.map(({ item }) => item) });
      const sets = entries.flatMap(({ item, ready }) =>
        item.kind === 'symbolSet' ? { set: item, ready } : [],
      );
      await takeSymbolSets(stores, organisation.id, sets);
      await save({ takenRevision: organisation.revision });
    });

  // What fails here is tried again the next time that the app is in reach of the server.
  const syncQuietly = () => sync().catch(() => {});

  /** Runs a change on the server, then takes in what it did to the organisation and the plan. */
  const changing = async (work: Promise<unknown>) =>
    void (await work.finally(() => Promise.all([syncQuietly(), session.refreshQuietly()])));
  const change =
    <Called extends Endpoint>(endpoint: Called) =>
    (input: InputOf<Called>) =>
      changing(api.call(endpoint, input));

  async function sendTemplate(layer: Layer): Promise<void> {
    const { id, name, geometryType, symbol, schema, labelled, labelKey } = layer;
    const itsSet = symbolSets
      .getState()
      .sets.find(
        (set) => set.ownerId === ownerId() && set.symbols.some((each) => each.id === symbol.shape),
      );
    if (itsSet) await sendSymbolSet(stores, itsSet);
    const template = { id, name, geometryType, symbol, schema, labelled, labelKey };
    await api.call(calls.publishShared, { kind: 'template', ...template });
  }

  whenInReach(stores, () => void syncQuietly());
  session.subscribe((now, before) => now.user?.id !== before.user?.id && void syncQuietly());
  store.subscribe(({ invitations }, before) => {
    const known = before.invitations.map(({ organisationId }) => organisationId);
    const fresh = invitations.find(({ organisationId }) => !known.includes(organisationId));
    if (fresh) notices.show(`${fresh.name} has invited you. Answer in Settings.`);
  });

  const membership = {
    ...store,
    refresh: async () => void (await Promise.all([sync(), session.refresh()])),
    create: change(calls.createOrganisation),
    answer: change(calls.answerInvitation),
    leave: () => change(calls.leaveOrganisation)({}),
    remove: change(calls.removeStaff),
    withdraw: change(calls.withdrawShared),
    publishTemplate: (layer: Layer) => changing(sendTemplate(layer)),
    publishSymbolSet: (set: SymbolSet) => changing(sendSymbolSet(stores, set)),
    /** Invites every address in a typed or pasted list. */
    async invite(typed: string): Promise<void> {
      for (const email of readAddresses(typed)) await api.call(calls.inviteStaff, { email });
    },
  };
  return { membership };
}
