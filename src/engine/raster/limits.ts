import { UserError } from '@core/errors';
import { formatNumber } from '@core/units/number';

const MAX_SIDE_PX = 100_000;
const MAX_MEGAPIXELS = 4_000;

export function checkSize({ widthPx, heightPx }: { widthPx: number; heightPx: number }): void {
  const longest = Math.max(widthPx, heightPx);
  if (longest <= MAX_SIDE_PX && widthPx * heightPx <= MAX_MEGAPIXELS * 1e6) return;
  throw new UserError(
    `This map is too large: ${formatNumber(widthPx)} × ${formatNumber(heightPx)} pixels. The limit is ` +
      `${formatNumber(MAX_SIDE_PX)} pixels a side and ${formatNumber(MAX_MEGAPIXELS)} megapixels. ` +
      'Export a smaller area or a lower resolution.',
  );
}
