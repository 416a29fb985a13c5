import type { Feature } from '@core/model/feature';

/** One feature added, changed or removed. */
export interface Edit {
  before?: Feature;
  after?: Feature;
}

/**
 * A layer's features, split so that an edit replaces only a small array. The map's sources and the
 * spatial indexes are each made from one array, so neither is rebuilt for the whole layer.
 */
export interface Contents {
  settled: readonly Feature[];
  /** The ids in `settled` that were since changed or removed. */
  outdated: readonly string[];
  recent: readonly (readonly Feature[])[];
}

export const RUN_LENGTH = 100;

export const settle = (settled: readonly Feature[]): Contents => ({
  settled,
  outdated: [],
  recent: [],
});

export function withEdit(contents: Contents, { before, after }: Edit): Contents {
  const recent = [...contents.recent];
  let { outdated } = contents;
  let run = before ? recent.findIndex((each) => each.some(({ id }) => id === before.id)) : -1;
  if (run < 0) {
    if (before) outdated = [...outdated, before.id];
    if (!after) return { ...contents, outdated };
    run = recent.length - ((recent.at(-1)?.length ?? RUN_LENGTH) < RUN_LENGTH ? 1 : 0);
  }
  const others = (recent[run] ?? []).filter(({ id }) => id !== before?.id);
  recent[run] = after ? [...others, after] : others;
  return { ...contents, outdated, recent };
}
