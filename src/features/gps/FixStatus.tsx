import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Text } from '@ui/Text';

export function FixStatus() {
  const status = useStore(useApp().position, ({ access, fix, stale }) => {
    if (access !== 'granted') return 'Location is off';
    if (!fix) return 'Looking for GPS…';
    return stale ? 'No GPS signal' : `±${Math.round(fix.accuracyM ?? 0)} m · Internal GPS`;
  });
  return (
    <Text kind="small" tone="onControlMuted">
      {status}
    </Text>
  );
}
