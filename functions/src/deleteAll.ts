import type { Query } from 'firebase-admin/firestore';

const AT_ONCE = 200;

/** Deletes every document that a query finds. */
export async function deleteAll(query: Query): Promise<void> {
  const { docs } = await query.select().limit(AT_ONCE).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  if (docs.length === AT_ONCE) await deleteAll(query);
}
