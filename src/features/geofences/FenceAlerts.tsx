import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { formatClock } from '@core/text/dates';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

const MOST_SHOWN = 2;

/** On the map an alert stays until it is dismissed, as the phone may have been in a pocket. */
export function FenceBanners() {
  const { fenceAlerts } = useApp();
  return useStore(fenceAlerts)
    .unread.slice(-MOST_SHOWN)
    .map(({ fenceId, title, time }) => (
      <Banner
        key={fenceId}
        floating
        icon="bell-ring-outline"
        text={`${title} at ${formatClock(time)}`}
        action={{ label: 'Dismiss', onPress: () => fenceAlerts.dismiss(fenceId) }}
      />
    ));
}

/** On every other screen it is a toast. */
export function FenceToasts(): null {
  const { fenceAlerts, notices } = useApp();
  const onMap = usePathname() === '/map';
  useEffect(() => {
    if (onMap) return;
    return fenceAlerts.subscribe(({ unread }, before) => {
      const latest = unread.at(-1);
      if (!latest || before.unread.includes(latest)) return;
      notices.show(latest.title, {
        label: 'Dismiss',
        run: () => fenceAlerts.dismiss(latest.fenceId),
      });
    });
  }, [fenceAlerts, notices, onMap]);
  return null;
}
