import { useMemo } from 'react';

import type { Reading } from '@core/coordinates/read';
import { UserError } from '@core/errors';
import { useApp } from '@features/shell/appContext';

export interface Outcome {
  readings: Reading[];
  problem?: UserError;
}

export function tryReading(read: (text: string) => Reading[], text: string): Outcome {
  try {
    return { readings: read(text) };
  } catch (problem) {
    if (problem instanceof UserError) return { readings: [], problem };
    throw problem;
  }
}

/** The places that a text can mean. With no reading and no problem, it is not a coordinate. */
export function useReadCoordinate(text: string): Outcome {
  const { read } = useApp().coordinates;
  return useMemo(() => tryReading(read, text), [read, text]);
}
