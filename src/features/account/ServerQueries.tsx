import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { ApiError } from '@core/api/errors';
import { useApp } from '@features/shell/appContext';

const isRefusal = (error: Error) => error instanceof ApiError && error.status < 500;

// Offline, a call fails at once with "Needs a connection" rather than waiting unseen.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && onlineManager.isOnline() && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

export function ServerQueries({ children }: { children: ReactNode }) {
  const { connection, platform, session } = useApp();
  const [client] = useState(createClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(connection.getState().online);
      return connection.subscribe(({ online }) => setOnline(online));
    });
    focusManager.setEventListener(platform.device.watchForeground);
    // What one account fetched is never shown to the next.
    return session.subscribe(
      (now, before) => now.user?.id !== before.user?.id && void client.resetQueries(),
    );
  }, [client, connection, platform, session]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
