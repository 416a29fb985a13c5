export type MapFormat = 'tiff' | 'pdf' | 'jpeg' | 'png';

/** A PDF's header may stand anywhere in its first kilobyte. */
export const SNIFF_BYTES = 1024;

const SIGNATURES: [MapFormat | null, RegExp][] = [
  ['tiff', /^(II[*+]\0|MM\0[*+])/],
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  [null, /^PK\x03\x04/], // a zip may hold a PDF uncompressed
  ['pdf', /%PDF-\d/],
];

/** Tells a map from other files by content, because shared files often arrive with no name. */
export function sniffMapFormat(head: Uint8Array): MapFormat | null {
  const text = String.fromCharCode(...head.subarray(0, SNIFF_BYTES));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0] ?? null;
}
