import { type CollectionReference, FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '@core/api/errors';
import {
  downloadSymbol,
  listShared,
  publishShared,
  type Shared,
  uploadSymbol,
  withdrawShared,
} from '@core/api/organisations';

import { route } from '../http/route';
import { type ReadOrganisation, requireAdmin, requireMember } from './documents';
import { seatsOf } from './seats';

const MOST_ITEMS = 100;
/** A phone keeps them all in one record. */
const MOST_CHARS = 500_000;

/** `awaited` names the symbols whose pictures have yet to come. */
const sharedBy = ({ ref }: ReadOrganisation) =>
  ref.collection('shared') as CollectionReference<{ item: Shared; awaited: string[] }>;

const entryOf = (organisation: ReadOrganisation, { kind, id }: Pick<Shared, 'kind' | 'id'>) =>
  sharedBy(organisation).doc(`${kind}.${id}`);

const pictureIn = (entry: ReturnType<typeof entryOf>, symbolId: string) =>
  entry.collection('symbolPictures').doc(`symbol.${symbolId}`);

const symbolIdsOf = (item?: Shared) =>
  item?.kind === 'symbolSet' ? item.symbols.map(({ id }) => id) : [];

/** A batch that also tells members that there is something new. */
const revising = ({ ref }: ReadOrganisation) =>
  ref.firestore.batch().update(ref, { revision: FieldValue.increment(1) });

export const sharedRoutes = [
  route(listShared, async (_, context) => {
    const { docs } = await sharedBy(await requireMember(context)).get();
    return docs.map((each) => ({ item: each.data().item, ready: !each.data().awaited.length }));
  }),

  route(publishShared, async (item, context) => {
    const organisation = await requireAdmin(context);
    if (!(await seatsOf(context, organisation.data()))) {
      throw new ApiError('forbidden', 'Add seats before you publish.');
    }
    const entry = entryOf(organisation, item);
    const { docs } = await sharedBy(organisation).get();
    const all = [item, ...docs.filter(({ id }) => id !== entry.id).map((each) => each.data().item)];
    if (all.length > MOST_ITEMS || JSON.stringify(all).length > MOST_CHARS) {
      throw new ApiError('tooLarge', 'There is no room to publish this. Withdraw something first.');
    }

    const before = docs.find(({ id }) => id === entry.id)?.data();
    const held = symbolIdsOf(before?.item).filter((id) => !before?.awaited.includes(id));
    const wanted = symbolIdsOf(item);
    const awaited = wanted.filter((id) => !held.includes(id));
    const batch = revising(organisation).set(entry, { item, awaited });
    for (const id of held) if (!wanted.includes(id)) batch.delete(pictureIn(entry, id));
    await batch.commit();
    return { awaited };
  }),

  route(withdrawShared, async (name, context) => {
    const organisation = await requireAdmin(context);
    await context.db.recursiveDelete(entryOf(organisation, name));
    await revising(organisation).commit();
    return {};
  }),

  route(uploadSymbol, async ({ setId, symbolId }, context) => {
    const organisation = await requireAdmin(context);
    const entry = entryOf(organisation, { kind: 'symbolSet', id: setId });
    if (!symbolIdsOf((await entry.get()).data()?.item).includes(symbolId)) {
      throw new ApiError('notFound', 'This symbol is in no published set.');
    }
    await revising(organisation)
      .set(pictureIn(entry, symbolId), { png: context.bytes })
      .update(entry, { awaited: FieldValue.arrayRemove(symbolId) })
      .commit();
    return {};
  }),

  route(downloadSymbol, async ({ setId, symbolId }, context) => {
    const entry = entryOf(await requireMember(context), { kind: 'symbolSet', id: setId });
    const png: Buffer | undefined = (await pictureIn(entry, symbolId).get()).get('png');
    if (!png) throw new ApiError('notFound', 'This symbol has been withdrawn.');
    return png;
  }),
];
