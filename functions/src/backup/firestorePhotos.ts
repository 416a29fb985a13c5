import type { Firestore } from 'firebase-admin/firestore';

import type { PhotoStore } from '@core/backup/photoStore';

/** Under Firestore's megabyte for a document. */
const PIECE_BYTES = 900_000;

/** Keeps photos in Firestore, in pieces, so that a deployment needs no other storage. */
export function firestorePhotos(db: Firestore): PhotoStore<Buffer> {
  const piecesOf = (id: string) => db.collection('photos').doc(id).collection('photoPieces');
  return {
    async put(id, bytes) {
      const count = Math.ceil(bytes.length / PIECE_BYTES);
      await Promise.all(
        Array.from({ length: count }, (_, index) =>
          piecesOf(id)
            .doc(String(index).padStart(3, '0'))
            .set({ count, bytes: bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES) }),
        ),
      );
    },
    async get(id) {
      const { docs } = await piecesOf(id).get();
      return docs.length === docs[0]?.get('count')
        ? Buffer.concat(docs.map((piece) => piece.get('bytes')))
        : null;
    },
    async remove(id) {
      await Promise.all((await piecesOf(id).listDocuments()).map((piece) => piece.delete()));
    },
  };
}
