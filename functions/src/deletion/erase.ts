import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { deleteBackups } from '../backup/erase';
import { deleteAll } from '../deleteAll';
import { invitationsIn } from '../organisations/documents';
import { leave } from '../organisations/membership';
import { purchasesIn } from '../purchases/records';
import type { Server } from '../server';
import { codeOf } from '../signIn/codes';
import { ticketsIn } from '../support/tickets';
import { unlessNoAccount, usersIn } from '../users/users';

const SWEEP_SIZE = 20;

/** Deletions that have begun. The address is there only if the account had proved it. */
const deletionsIn = (db: Firestore) =>
  db.collection('deletions') as CollectionReference<{ email: string | null }>;

async function eraseDocuments(server: Server, userId: string, email: string | null) {
  const { db } = server;
  await leave(server, userId);
  await deleteBackups(server, userId);
  await deleteAll(ticketsIn(db).where('userId', '==', userId));
  await deleteAll(purchasesIn(db).where('userId', '==', userId));
  if (email) {
    await deleteAll(invitationsIn(db).where('email', '==', email));
    await codeOf(db, email).delete();
  }
  await usersIn(db).doc(userId).delete();
}

/** Removes an account and all that the server holds of it. Every step can be run again. */
export async function eraseAccount(server: Server, userId: string, email: string | null) {
  const begun = deletionsIn(server.db).doc(userId);
  await begun.set({ email });
  await eraseDocuments(server, userId, email);
  await server.auth.deleteUser(userId).catch(unlessNoAccount);
  // Until now, the user's other phones could still write.
  await eraseDocuments(server, userId, email);
  await begun.delete();
}

/** Finishes deletions that were cut short and that nobody ran again. */
export async function sweepDeletions(server: Server): Promise<void> {
  for (const each of (await deletionsIn(server.db).limit(SWEEP_SIZE).get()).docs) {
    await eraseAccount(server, each.id, each.data().email).catch(logger.error);
  }
}
