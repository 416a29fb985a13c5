import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Units } from '@core/model/settings';
import type { Track } from '@core/model/track';
import { sortBy } from '@core/sortBy';
import { formatDistance } from '@core/units/distance';
import { formatDuration } from '@core/units/duration';
import { useGoToMap } from '@features/map/useGoToMap';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { ActionRow } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Thumb } from '@ui/Thumb';

import { TrackMenu } from './TrackMenu';
import { useTracks } from './useTracks';

const summaryOf = ({ distanceM, durationS, startedAt, visible }: Track, units: Units) =>
  [
    formatDistance(distanceM, units),
    durationS > 0 && formatDuration(durationS),
    startedAt !== null && dayjs(startedAt).format('D MMM YYYY'),
    !visible && 'Hidden',
  ]
    .filter(Boolean)
    .join(' · ');

export const useTrackCount = (): number => Object.keys(useTracks().byId).length;

export function TrackList() {
  const { recorder } = useApp();
  const { loaded, byId } = useTracks();
  const recording = useStore(recorder, ({ track }) => track !== null);
  const units = useUnits();
  const goToMap = useGoToMap();
  const [menuId, setMenuId] = useState<string | null>(null);
  const newestFirst = useMemo(
    () => sortBy(Object.values(byId), ({ createdAt }) => -createdAt),
    [byId],
  );
  const record = () => goToMap({ tool: 'record' });

  if (!loaded) return <EmptyState icon="busy" text="Reading your tracks…" />;
  if (!newestFirst.length && !recording) {
    return (
      <EmptyState
        icon="map-marker-path"
        text="No tracks yet."
        detail="Record where you go, or import a GPX file."
      >
        <Button label="Record a track" onPress={record} />
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ActionRow
            icon="record-circle-outline"
            title={recording ? 'Back to the recording' : 'Record a track'}
            onPress={record}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={summaryOf(item, units)}
            leading={
              <Thumb>
                <Icon name={item.visible ? 'map-marker-path' : 'eye-off-outline'} />
              </Thumb>
            }
            controls={
              <IconButton
                icon="dots-vertical"
                label={`Options for ${item.name}`}
                onPress={() => setMenuId(item.id)}
              />
            }
            onPress={() => router.push(`/track/${item.id}`)}
          />
        )}
      />
      {menuId !== null && <TrackMenu id={menuId} onClose={() => setMenuId(null)} />}
    </>
  );
}

export function TracksScreen() {
  return (
    <Screen title="Tracks" scroll={false}>
      <TrackList />
    </Screen>
  );
}
