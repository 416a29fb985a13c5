import { useStore } from 'zustand';

import { ConnectionError } from '@core/api/errors';
import { messageOf } from '@core/errors';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
  offlineText: string;
}

/** Stands in for what the server has not given: it is on its way, out of reach or refused. */
export function Unanswered({ query: { error, isFetching, refetch }, offlineText }: Props) {
  const online = useStore(useApp().connection, (state) => state.online);
  if (online && !error) return <EmptyState icon="busy" text="Loading…" />;
  const cutOff = !online || error instanceof ConnectionError;
  return (
    <EmptyState
      icon={cutOff ? 'cloud-off-outline' : 'alert-circle-outline'}
      text={cutOff ? offlineText : messageOf(error)}
      detail={cutOff ? 'Maps that you have imported or downloaded work without one.' : undefined}
    >
      {online && <Button kind="outline" label="Try again" busy={isFetching} onPress={refetch} />}
    </EmptyState>
  );
}
