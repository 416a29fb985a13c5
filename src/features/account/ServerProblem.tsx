import { useStore } from 'zustand';

import { NEEDS_CONNECTION } from '@core/api/errors';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

/** Above a button that calls the server: says that the phone is offline, or why the call failed. */
export function ServerProblem({ error }: { error?: string }) {
  const online = useStore(useApp().connection, (state) => state.online);
  if (!online) return <Banner icon="cloud-off-outline" text={NEEDS_CONNECTION} />;
  return error ? <Banner tone="danger" text={error} /> : null;
}
