import { UserError } from '@core/errors';
import { formatNumber } from '@core/units/number';

/** The most that one imported file may hold, and what each limit counts. */
const LIMITS = {
  dataMb: [200, 'MB of features'],
  unpackedMb: [50_000, 'MB once unpacked'],
  entries: [100_000, 'files'],
  features: [500_000, 'features'],
  vertices: [5_000_000, 'vertices'],
  fields: [1000, 'attributes in one layer'],
  layers: [300, 'layers'],
  tracks: [5000, 'tracks'],
  photos: [20_000, 'photos'],
  nesting: [100, 'levels of nesting'],
} as const;

export type Limit = keyof typeof LIMITS;

export const mostOf = (limit: Limit): number => LIMITS[limit][0];

export function requireWithin(limit: Limit, amount: number): void {
  const [most, things] = LIMITS[limit];
  if (amount <= most) return;
  throw new UserError(
    `This file holds more than ${formatNumber(most)} ${things}, which is the most that ` +
      'Backsight reads. Split it, then import the parts.',
  );
}

export const damaged = (what: string, detail?: string): UserError =>
  new UserError(
    `${what} is cut off or damaged${detail ? ` (${detail})` : ''}. Export or copy it again.`,
  );
