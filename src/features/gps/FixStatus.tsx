import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Text } from '@ui/Text';

import { fixStatus } from './labels';

export function FixStatus() {
  const { position } = useApp();
  const status = useStore(position, fixStatus);
  const live = useStore(position, ({ fix, stale }) => fix !== null && !stale);
  return (
    <Text kind={live ? 'small' : 'smallStrong'} tone={live ? 'onControlMuted' : 'onControlAccent'}>
      {status}
    </Text>
  );
}
