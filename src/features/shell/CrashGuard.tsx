import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { messageOf } from '@core/errors';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';

import { useApp } from './appContext';

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="This screen stopped">
      <EmptyState
        icon="alert-outline"
        text="Everything that you saved is safe."
        detail={messageOf(error)}
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps a crash inside its own screen, so that navigation and recording go on. */
export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);

/** A part that crashes says so and is left out until the next screen. The rest goes on working. */
export function GuardedPart({ children }: { children: ReactNode }) {
  const { notices } = useApp();
  return (
    <ErrorBoundary fallback={null} resetKeys={[usePathname()]} onError={notices.fail}>
      {children}
    </ErrorBoundary>
  );
}
