import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { subscriptionOf } from '@core/account/products';
import type { Purchase, Receipt } from '@core/api/purchases';

import { hashOf } from '../hash';
import { untilWon, wonRace } from '../race';
import { hasLapsed, writeGrant } from '../users/grants';
import type { Grant } from '../users/users';

export interface PurchaseDocument extends Purchase {
  userId: string;
  store: Receipt['store'];
  providerRef: string;
  chargeId: string | null;
  /** Google may go on calling a purchase active after it was refunded or replaced. */
  refundedChargeId: string | null;
  replaced: boolean;
  /** When the store was last asked about it, and when to ask again. */
  askedAt: number;
  askAgainAt: number | null;
}

export const purchasesIn = (db: Firestore) =>
  db.collection('purchases') as CollectionReference<PurchaseDocument>;

/** The one document of a receipt that its store has vouched for. Whoever creates it has the item. */
export const claimOn = (db: Firestore, store: Receipt['store'], providerRef: string) =>
  purchasesIn(db).doc(hashOf(store, providerRef));

function grantFor({ status, replaced, itemId, expiresAt }: PurchaseDocument): Grant | null {
  const { plan = null, seats = 0 } = subscriptionOf(itemId) ?? {};
  const grant: Grant = { source: 'store', plan, seats, itemId, expiresAt };
  return status === 'paid' && !replaced && !hasLapsed(grant) ? grant : null;
}

/** Writes a purchase and its grant together. False if the document has changed since `read`. */
export function savePurchase(
  db: Firestore,
  read: DocumentSnapshot<PurchaseDocument>,
  purchase: PurchaseDocument,
): Promise<boolean> {
  const batch = db.batch();
  if (read.exists) batch.update(read.ref, { ...purchase }, { lastUpdateTime: read.updateTime });
  else batch.create(read.ref, purchase);
  writeGrant(db, batch, { userId: purchase.userId, key: read.id }, grantFor(purchase));
  return wonRace(batch.commit());
}

/** Changes the purchase of a receipt, if anyone has claimed it. */
export const amendPurchase = (
  db: Firestore,
  { store, providerRef }: Pick<PurchaseDocument, 'store' | 'providerRef'>,
  change: (purchase: PurchaseDocument) => Partial<PurchaseDocument> | null,
) =>
  untilWon(async () => {
    const read = await claimOn(db, store, providerRef).get();
    const purchase = read.data();
    const changed = purchase && change(purchase);
    return !changed || savePurchase(db, read, { ...purchase, ...changed });
  });
