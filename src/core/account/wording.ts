import type { Profile } from '@core/api/account';
import { formatDay } from '@core/text/dates';

import { OFFLINE_GRACE_MS } from './entitlement';

const SOURCES = { store: 'Paid', invoice: 'By invoice', organisation: 'From your organisation' };

/** Where a plan comes from and how long it lasts. */
export function describeTerm({ source, expiresAt }: Profile['terms'][number], now: number): string {
  if (expiresAt === null) return SOURCES[source];
  if (expiresAt > now) return `${SOURCES[source]}, until ${formatDay(expiresAt)}`;
  return `Go online by ${formatDay(expiresAt + OFFLINE_GRACE_MS)} to check its renewal`;
}
