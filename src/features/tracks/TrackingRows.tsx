import { router } from 'expo-router';
import { useStore } from 'zustand';

import { formatNumber } from '@core/units/number';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';

import { useTracks } from './useTracks';

const tally = (some: number, all: number, state: string) =>
  all ? `${formatNumber(some)} of ${formatNumber(all)} ${state}` : 'None yet';

/** Leads from the map's list of layers to the other things that are drawn on it. */
export function TrackingRows() {
  const tracks = Object.values(useTracks().byId);
  const { byId, watched } = useStore(useApp().geofences);
  return (
    <>
      <ListRow
        title="Tracks"
        detail={tally(tracks.filter(({ visible }) => visible).length, tracks.length, 'drawn')}
        leading={<Icon name="map-marker-path" />}
        onPress={() => router.push('/tracks')}
      />
      <ListRow
        title="Geofences"
        detail={tally(watched.length, Object.keys(byId).length, 'watched')}
        leading={<Icon name="map-marker-radius-outline" />}
        onPress={() => router.push('/geofences')}
      />
    </>
  );
}
