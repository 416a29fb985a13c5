import type { Bytes } from './job';

export function joinBytes(parts: ArrayLike<number>[]): Bytes {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

let nowhere: MessagePort | undefined;

/** Frees a buffer now, and not at some later collection, by handing it to a closed port. */
export function release({ buffer }: Bytes): void {
  if (!nowhere) (nowhere = new MessageChannel().port1).close();
  nowhere.postMessage(null, [buffer]);
}
