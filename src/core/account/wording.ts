import dayjs from 'dayjs';

import type { Profile } from '@core/api/account';

import { OFFLINE_GRACE_MS } from './entitlement';

const SOURCES = { store: 'Paid', invoice: 'By invoice', organisation: 'From your organisation' };

export const formatDay = (time: number): string => dayjs(time).format('D MMMM YYYY');

/** Where a plan comes from and how long it lasts. */
export function describeTerm({ source, expiresAt }: Profile['terms'][number], now: number): string {
  if (expiresAt === null) return SOURCES[source];
  if (expiresAt > now) return `${SOURCES[source]}, until ${formatDay(expiresAt)}`;
  return `Go online by ${formatDay(expiresAt + OFFLINE_GRACE_MS)} to check its renewal`;
}
