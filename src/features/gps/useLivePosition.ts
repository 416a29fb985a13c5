import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@features/shell/appContext';

interface Needs {
  /** The first visit asks for permission. */
  ask?: boolean;
  /** Runs the compass too. */
  heading?: boolean;
}

/** Keeps fixes coming while the screen is in front. */
export function useLivePosition({ ask = true, heading = false }: Needs = {}): void {
  const { position, notices } = useApp();
  useFocusEffect(
    useCallback(() => {
      if (ask && position.getState().access === 'unasked')
        void notices.attempt(position.requestAccess);
      return position.hold({ heading });
    }, [position, notices, ask, heading]),
  );
}
