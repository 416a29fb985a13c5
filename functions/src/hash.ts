import { createHash } from 'node:crypto';

/** A document id for values that are private, too long or hold a slash. */
export const hashOf = (...parts: (string | number)[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex');
