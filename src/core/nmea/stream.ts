import { parseSentence, type Sentence } from './sentences';

/** The standard says 82, which precise receivers pass. */
const MOST_CHARACTERS = 200;
const [DOLLAR, STAR, SPACE, TILDE] = [0x24, 0x2a, 0x20, 0x7e];

/**
 * Returns a function that takes a receiver's bytes in pieces of any size, and gives the sentences
 * that each piece completes. A sentence ends at its checksum, so line ends do not matter; whatever
 * has no good checksum is dropped.
 */
export function createNmeaReader(): (bytes: Uint8Array) => Sentence[] {
  let body: string | null = null;
  let stated: string | null = null;
  let checksum = 0;

  return (bytes) => {
    const sentences: Sentence[] = [];
    for (const byte of bytes) {
      if (byte === DOLLAR) {
        [body, stated, checksum] = ['', null, 0];
      } else if (body === null || byte < SPACE || byte > TILDE || body.length > MOST_CHARACTERS) {
        body = null;
      } else if (stated !== null) {
        stated += String.fromCharCode(byte);
        if (stated.length < 2) continue;
        const intact = stated.toLowerCase() === checksum.toString(16).padStart(2, '0');
        const sentence = intact ? parseSentence(body) : null;
        if (sentence) sentences.push(sentence);
        body = null;
      } else if (byte === STAR) {
        stated = '';
      } else {
        body += String.fromCharCode(byte);
        checksum ^= byte;
      }
    }
    return sentences;
  };
}
