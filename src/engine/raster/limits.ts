import { UserError } from '@core/errors';

const MAX_SIDE_PX = 100_000;
const MAX_MEGAPIXELS = 4_000;

const grouped = (count: number) => count.toLocaleString('en-GB');

export function checkSize({ widthPx, heightPx }: { widthPx: number; heightPx: number }): void {
  const longest = Math.max(widthPx, heightPx);
  if (longest <= MAX_SIDE_PX && widthPx * heightPx <= MAX_MEGAPIXELS * 1e6) return;
  throw new UserError(
    `This map is too large: ${grouped(widthPx)} × ${grouped(heightPx)} pixels. The limit is ` +
      `${grouped(MAX_SIDE_PX)} pixels a side and ${grouped(MAX_MEGAPIXELS)} megapixels. ` +
      'Export a smaller area or a lower resolution.',
  );
}
