import type { Plan } from './plan';

/** Enough that messages cost little, and few enough that workers finish together. */
const BATCH_TILES = 10;

/**
 * Deals the tiles out in stripes, one for each reader, so that each reads its own rows once and
 * downwards. A reader that has finished takes over half of the longest stripe that is left.
 */
export function dealStripes({ tiles, spanRows }: Plan, readers: number) {
  const edge = (index: number) => Math.round((index * tiles.length) / readers);
  const stripes = Array.from({ length: readers }, (_, at) => ({
    next: edge(at),
    end: edge(at + 1),
  }));

  function takeOver(idle: (typeof stripes)[number]): void {
    const longest = stripes.reduce((a, b) => (b.end - b.next > a.end - a.next ? b : a));
    const middle = Math.ceil((longest.next + longest.end) / 2);
    if (middle >= longest.end) return;
    // It has to read a tile's rows before it can draw, which a short stretch does not repay.
    if (tiles[longest.end - 1]!.mesh.top - tiles[longest.next]!.mesh.top < spanRows) return;
    [idle.next, idle.end, longest.end] = [middle, longest.end, middle];
  }

  return (reader: number): { batch: Plan['tiles']; until: number } | null => {
    const stripe = stripes[reader];
    if (!stripe) return null;
    if (stripe.next === stripe.end) takeOver(stripe);
    const batch = tiles.slice(stripe.next, Math.min(stripe.end, stripe.next + BATCH_TILES));
    stripe.next += batch.length;
    return batch.length ? { batch, until: tiles[stripe.end - 1]!.mesh.bottom } : null;
  };
}
