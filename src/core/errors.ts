/** A failure whose message is written for the user: what happened and what to do next. */
export class UserError extends Error {
  override name = 'UserError';
}

export const DISK_FULL = 'This phone’s storage is full. Free some space, then try again.';

// SQLite, POSIX, Cocoa and browsers each have their own words for it.
const DISK_FULL_WORDS =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i;

/** The sentence to show for anything thrown. */
export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (DISK_FULL_WORDS.test(String(error))) return DISK_FULL;
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}

export const cancelled = () => Object.assign(new Error('Cancelled'), { name: 'AbortError' });
