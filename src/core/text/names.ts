import { UserError } from '@core/errors';

export const MAX_NAME_LENGTH = 200;

/** A name as the user typed it, less the white space around it. */
export function requireName(typed: string): string {
  const name = typed.trim();
  if (!name) throw new UserError('Type a name.');
  if (name.length > MAX_NAME_LENGTH) {
    throw new UserError(`Keep the name within ${MAX_NAME_LENGTH} characters.`);
  }
  return name;
}

/** What a file is called once it is in the app. */
export const nameFromFile = (fileName: string): string =>
  fileName
    .replace(/\.[a-z][a-z\d]{1,6}$/i, '')
    .trim()
    .slice(0, MAX_NAME_LENGTH) || 'Untitled';
