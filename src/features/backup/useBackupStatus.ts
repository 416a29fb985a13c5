import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { NEEDS_CONNECTION } from '@core/api/errors';
import { formatCount } from '@core/units/number';
import { useApp } from '@features/shell/appContext';

/** Such as "2 features, 5 photos"; empty when nothing waits, and null until it is counted. */
function useWaiting(userId: string): string | null {
  const { backup, layers, tracks, symbolSets, notices } = useApp();
  const [layerState, trackState, setState] = [
    useStore(layers),
    useStore(tracks),
    useStore(symbolSets),
  ];
  const focused = useIsFocused();
  const [waiting, setWaiting] = useState<string | null>(null);
  useEffect(() => {
    if (!focused) return;
    let current = true;
    void notices.attempt(async () => {
      const counts = Object.entries(await backup.countWaiting(userId)).filter(([, count]) => count);
      if (current) setWaiting(counts.map(([noun, count]) => formatCount(count, noun)).join(', '));
    });
    return () => void (current = false);
  }, [backup, notices, userId, focused, layerState, trackState, setState]);
  return waiting;
}

export function useBackupStatus(userId: string, wifiOnly: boolean) {
  const { backup, connection } = useApp();
  const { doing, failure } = useStore(backup);
  const { online, wifi } = useStore(connection);
  const waiting = useWaiting(userId);
  const obstacle = !online ? NEEDS_CONNECTION : wifiOnly && !wifi ? 'Waiting for Wi-Fi' : null;

  function title(): string {
    if (doing === 'restoring') return 'Restoring your work…';
    if (waiting === null) return 'Checking…';
    if (failure && !doing) return 'The last try did not finish';
    if (!waiting) return 'Everything is backed up';
    return obstacle ?? (doing ? 'Backing up…' : 'Not backed up yet');
  }

  return {
    title: title(),
    detail: waiting ? `Waiting: ${waiting}` : undefined,
    failure: doing ? null : failure,
    canRun: !obstacle,
    busy: doing !== null,
  };
}
