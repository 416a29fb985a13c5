import { InvalidArgumentError } from 'commander';

import { wordsOf } from '../../../functions/src/maps/textWords';

export const idFromName = (name: string) => wordsOf(name).join('_').slice(0, 100);

/** Plain HTTP is only for a server on this computer. */
export function secureAddress(typed: string): string {
  if (/^(https:\/\/[^\s/]+|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?)\//.test(typed)) return typed;
  throw new InvalidArgumentError('It must start with https://.');
}
