import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@features/shell/appContext';

/** Keeps fixes coming while the screen is in front. With `ask`, the first visit asks for permission. */
export function useLivePosition({ ask = true } = {}): void {
  const { position, notices } = useApp();
  useFocusEffect(
    useCallback(() => {
      if (ask && position.getState().access === 'unasked')
        void notices.attempt(position.requestAccess);
      return position.hold();
    }, [position, notices, ask]),
  );
}
