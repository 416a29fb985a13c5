import { messageOf } from '@core/errors';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';

interface Props {
  loading: string;
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a list from the server while it loads, or when it could not be had. */
export function QueryState({ loading, error, onRetry }: Props) {
  if (!error) return <EmptyState icon="busy" text={loading} />;
  return (
    <EmptyState icon="cloud-off-outline" text={messageOf(error)}>
      <Button kind="outline" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
