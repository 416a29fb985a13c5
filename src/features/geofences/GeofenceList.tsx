import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { PLANS } from '@core/plans';
import { sortBy } from '@core/sortBy';
import { LocationBanner } from '@features/gps/LocationBanner';
import { useApp } from '@features/shell/appContext';
import { ActionRow } from '@ui/ActionRow';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';

import { FenceMenu } from './FenceMenu';
import { FenceRow } from './FenceRow';
import { useFenceAround } from './useFenceAround';

export const useGeofenceCount = (): number =>
  useStore(useApp().geofences, ({ byId }) => Object.keys(byId).length);

function NotificationsOff() {
  const { platform, notices } = useApp();
  const [allowed, setAllowed] = useState(true);
  useEffect(
    () => platform.device.watchForeground(() => void platform.notifier.allowed().then(setAllowed)),
    [platform],
  );
  if (allowed) return null;
  return (
    <Banner
      icon="bell-off-outline"
      text="Notifications are off, so alerts show only inside the app."
      action={{
        label: 'Open settings',
        onPress: () => notices.attempt(platform.device.openSystemSettings),
      }}
    />
  );
}

export function GeofenceList() {
  const { geofences, entitlement } = useApp();
  const { byId, watched } = useStore(geofences);
  const locked = useStore(entitlement, ({ plan }) => PLANS[plan].geofencesPerMap === 0);
  const draw = useFenceAround();
  const [menuId, setMenuId] = useState<string | null>(null);
  const newestFirst = useMemo(
    () => sortBy(Object.values(byId), ({ createdAt }) => -createdAt),
    [byId],
  );
  const menuFence = menuId === null ? undefined : byId[menuId];

  const add = locked
    ? ({
        icon: 'lock-outline',
        title: 'Needs Plus or Pro',
        onPress: () => router.push('/plans'),
      } as const)
    : ({ icon: 'plus', title: 'New geofence', onPress: draw } as const);
  if (!newestFirst.length) {
    return (
      <EmptyState
        icon="map-marker-radius-outline"
        text="No geofences yet."
        detail="Draw one round a hazard or a boundary, and Backsight alerts you when you cross it, even with the screen off."
      >
        <Button icon={add.icon} label={add.title} onPress={add.onPress} />
      </EmptyState>
    );
  }
  return (
    <>
      {watched.length > 0 && <LocationBanner floating={false} />}
      {watched.length > 0 && <NotificationsOff />}
      <FlashList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ActionRow {...add} />}
        renderItem={({ item }) => <FenceRow fence={item} onMenu={setMenuId} />}
      />
      {menuFence && <FenceMenu fence={menuFence} onClose={() => setMenuId(null)} />}
    </>
  );
}

export function GeofencesScreen() {
  return (
    <Screen title="Geofences" scroll={false}>
      <GeofenceList />
    </Screen>
  );
}
