import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';

/**
 * Shows its children over the whole screen. Paper's portal mounts them outside their owner's error
 * boundary, so a crash in them is carried back to it.
 */
export function OverScreen({ children }: { children: ReactNode }) {
  const [crash, setCrash] = useState<{ error: unknown }>();
  if (crash) throw crash.error;
  return (
    <Portal>
      <ErrorBoundary fallback={null} onError={(error) => setCrash({ error })}>
        {children}
      </ErrorBoundary>
    </Portal>
  );
}
