import type { Ledger } from './ledger';

export const receiptDocument = (id: string): string => `receipt/${id}`;

/** An import commits a receipt with its layers, which after a kill says that the rest stands too. */
export const createReceipts = ({ vault, inTurn }: Ledger) => ({
  has: (id: string) => vault.names(receiptDocument(id)).includes(receiptDocument(id)),
  drop: (id: string) => inTurn(() => vault.drop(receiptDocument(id))),
});
