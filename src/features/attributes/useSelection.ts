import { useCallback, useState } from 'react';

import type { Feature } from '@core/model/feature';

/** The ticked rows. One that a filter hides is unticked, so that nothing unseen is changed. */
export function useSelection(rows: readonly Feature[] | undefined) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [among, setAmong] = useState(rows);
  const allIds = () => rows?.map(({ id }) => id) ?? [];
  if (among !== rows) {
    setAmong(rows);
    if (ids.size) setIds(new Set(allIds().filter((id) => ids.has(id))));
  }
  return {
    ids,
    toggleAll: () => setIds(new Set(ids.size ? [] : allIds())),
    toggle: useCallback(
      (id: string) =>
        setIds((before) => {
          const next = new Set(before);
          return next.delete(id) ? next : next.add(id);
        }),
      [],
    ),
  };
}
