import { useStore } from 'zustand';

import { formatCount } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';

import { useBackupStatus } from './useBackupStatus';

const MOST_SETBACKS_SHOWN = 3;

export function BackupStatus({ userId, wifiOnly }: { userId: string; wifiOnly: boolean }) {
  const { backup, layers } = useApp();
  const { title, detail, failure, canRun, busy } = useBackupStatus(userId, wifiOnly);
  const setbacks = useStore(backup, (state) => state.setbacks);
  const othersLayers = useStore(
    layers,
    (state) =>
      Object.values(state.layers).filter(({ ownerId }) => (ownerId ?? userId) !== userId).length,
  );
  const faults = failure
    ? [failure]
    : [...new Set(setbacks.map(({ name, message }) => `${name}: ${message}`))];
  return (
    <ListRow
      title={title}
      detail={detail}
      controls={
        canRun && <Button kind="outline" label="Sync now" busy={busy} onPress={backup.runNow} />
      }
    >
      {faults.slice(0, MOST_SETBACKS_SHOWN).map((fault) => (
        <Text key={fault} kind="small" tone="danger">
          {fault}
        </Text>
      ))}
      {othersLayers > 0 && (
        <Text kind="small" tone="muted">
          Left out: {formatCount(othersLayers, 'layer')} of another account.
        </Text>
      )}
    </ListRow>
  );
}
