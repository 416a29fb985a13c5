import { readableName } from '@core/crs/names';

import type { PdfFrame } from './frames';

/** What map-making programs call a frame that nobody named; some put its projection there. */
const DEFAULT_NAME =
  /^((new|main|map|data|layers?|frame|viewport|untitled|inset) *)*$|\/.*(UTM|Mercator|Lambert|Polyconic)/i;
const MAX_NAME_LENGTH = 60;

/** A label for each frame that tells it from the others, such as "Page 2 · Inset: Town centre". */
export function labelFrames(frames: PdfFrame[]): string[] {
  const severalPages = frames.some(({ page }) => page !== frames[0]?.page);
  const seen = new Map<string, number>();
  return frames.map(({ name, page, isInset }) => {
    const readable = readableName(name).slice(0, MAX_NAME_LENGTH);
    const own = DEFAULT_NAME.test(readable.replace(/\d+/g, '')) ? '' : readable;
    const title = isInset ? `Inset${own && `: ${own}`}` : own;
    const label = [severalPages && `Page ${page.index + 1}`, title].filter(Boolean).join(' · ');
    const count = (seen.get(label) ?? 0) + 1;
    seen.set(label, count);
    return count > 1 ? `${label} (${count})` : label || 'Main map';
  });
}
