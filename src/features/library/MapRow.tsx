import prettyBytes from 'pretty-bytes';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { MapDoc } from '@core/model/mapDoc';
import { useGoToMap } from '@features/map/useGoToMap';
import { useOpenPlacing } from '@features/placing/useOpenPlacing';
import { useApp } from '@features/shell/appContext';
import type { Progress } from '@state/maps/library';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { ProgressBar } from '@ui/ProgressBar';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';
import { space } from '@ui/tokens';

import { FILE_TYPE_NAMES, SOURCE_NAMES } from './labels';
import { Whereabouts } from './Whereabouts';

function describe(
  map: MapDoc,
  progress: Progress | undefined,
  obstacle: string | null,
): (string | null)[] {
  if (map.source === 'online') return [obstacle ?? 'Ready'];
  if (map.state === 'queued') return ['Waiting'];
  if (progress)
    return [
      `${map.state === 'downloading' ? 'Downloading' : 'Preparing'}, ${Math.round(progress.fraction * 100)}%`,
    ];
  return [
    FILE_TYPE_NAMES[map.fileType],
    prettyBytes(map.sizeBytes, { maximumFractionDigits: 1 }),
    map.state === 'ready' ? 'Ready' : null,
  ];
}

export function MapRow({ map, onMenu }: { map: MapDoc; onMenu: (id: string) => void }) {
  const { library, imports, downloads, onlineSources, connection, notices, platform } = useApp();
  const goToMap = useGoToMap();
  const openPlacing = useOpenPlacing();
  const progress = useStore(library, (state) => state.progress[map.id]);
  const online = useStore(connection, (state) => state.online);
  const { id, name, source, state } = map;
  const thumbnailPath = map.tiled[0]?.thumbnailPath;
  const failed = state === 'failed' && !progress;
  const { retry } = source === 'catalogue' ? downloads : imports;
  const unplaced = state === 'unplaced';
  const showable = state === 'ready' || progress?.preview;
  const open = showable ? () => goToMap({ mapId: id }) : undefined;
  // A first import or download has nothing to go back to.
  const cancel = state === 'ready' || unplaced ? library.stopWork : library.remove;

  const controls = progress ? (
    <IconButton
      icon="close"
      label={`Cancel ${name}`}
      onPress={() => notices.attempt(() => cancel(id))}
    />
  ) : (
    <>
      {failed && (
        <Button kind="outline" label="Retry" onPress={() => notices.attempt(() => retry(id))} />
      )}
      <IconButton icon="dots-vertical" label={`Options for ${name}`} onPress={() => onMenu(id)} />
    </>
  );

  return (
    <ListRow
      title={name}
      detail={[
        map.placement ? 'Placed by you' : SOURCE_NAMES[source],
        ...describe(map, progress, onlineSources.obstacle(map.onlineSource, online)),
      ]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <Thumb uri={thumbnailPath && platform.files.uri(thumbnailPath)}>
          <Icon name={source === 'online' ? 'earth' : 'map-outline'} />
        </Thumb>
      }
      controls={controls}
      onPress={unplaced ? () => openPlacing(id) : open}
    >
      {progress ? (
        <View style={{ paddingTop: space.xs }}>
          <ProgressBar label={name} fraction={progress.fraction} />
        </View>
      ) : failed ? (
        <Text kind="smallStrong" tone="danger">
          {source === 'catalogue' ? 'Download' : 'Import'} failed.{' '}
          <Text kind="small" tone="danger">
            {map.error}
          </Text>
        </Text>
      ) : unplaced ? (
        <Text kind="smallStrong" tone="accent">
          Not placed yet. Tap to go on.
        </Text>
      ) : (
        <Whereabouts map={map} />
      )}
    </ListRow>
  );
}
