import type { Firestore } from 'firebase-admin/firestore';

import { type Product, subscriptionOf } from '@core/account/products';

/** A subscription or a catalogue map. A withdrawn map counts: its buyer has paid all the same. */
export async function findProduct(db: Firestore, id: string): Promise<Product | undefined> {
  const subscription = subscriptionOf(id);
  if (subscription) return subscription;
  const map = (await db.collection('catalogue').doc(id).get()).data();
  return map && { id, title: map.title, priceCents: map.priceCents, currency: map.currency };
}
