import { useEffect, useMemo, useState } from 'react';

import { type Filter, filterRows, type Order, sortRows } from '@core/attributes/arrangeRows';
import type { Feature } from '@core/model/feature';
import { useApp } from '@features/shell/appContext';

type Rows = readonly Feature[];
type Step = (rows: Rows, signal: AbortSignal) => Promise<Rows>;

/** The rows after a step that takes time. Its last result stands until the next is ready. */
function useStep(rows: Rows | undefined, step: Step | null): Rows | undefined {
  const { notices } = useApp();
  const [result, setResult] = useState(rows);
  if (!step && result !== rows) setResult(rows);
  useEffect(() => {
    if (!rows || !step) return;
    const control = new AbortController();
    step(rows, control.signal).then(
      (next) => control.signal.aborted || setResult(next),
      (error) => control.signal.aborted || notices.fail(error),
    );
    return () => control.abort();
  }, [rows, step, notices]);
  return result;
}

/** Sorting comes first, so that each letter of a search does not repeat it. */
export function useRows(
  all: Rows | undefined,
  order: Order | null,
  query: string,
  filters: Filter[],
) {
  const sort = useMemo<Step | null>(
    () => order && ((rows, signal) => sortRows(rows, order, signal)),
    [order],
  );
  const filter = useMemo<Step | null>(
    () =>
      query || filters.length ? (rows, signal) => filterRows(rows, query, filters, signal) : null,
    [query, filters],
  );
  return useStep(useStep(all, sort), filter);
}
