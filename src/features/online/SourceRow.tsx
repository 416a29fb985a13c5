import { useStore } from 'zustand';

import { isGoogleSource, type OnlineSource } from '@core/model/onlineSource';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import { mapOfSource } from '@state/online/onlineSources';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';

const ICONS = {
  roadmap: 'road-variant',
  satellite: 'satellite-variant',
  terrain: 'terrain',
} as const;

export function SourceRow({ source }: { source: OnlineSource }) {
  const { library, onlineSources, notices } = useApp();
  const goToMap = useGoToMap();
  const mapId = useStore(library, ({ maps }) => mapOfSource(maps, source)?.id);
  const { name, attribution, minZoom, maxZoom } = source;
  const obstacle = onlineSources.obstacle(source, true);
  const note = obstacle ?? (mapId && 'In your library');
  const add = (
    <IconButton
      kind="outline"
      icon="plus"
      label={`Add ${name}`}
      onPress={() => notices.attempt(() => onlineSources.add(source))}
    />
  );
  return (
    <ListRow
      title={name}
      detail={`${attribution} · Zoom\u00a0${minZoom}–${maxZoom}`}
      leading={
        <Thumb>
          <Icon name={isGoogleSource(source) ? ICONS[source.googleMapType] : 'earth'} />
        </Thumb>
      }
      controls={mapId ? undefined : add}
      onPress={mapId ? () => goToMap({ mapId }) : undefined}
    >
      {note ? (
        <Text kind="smallStrong" tone={obstacle ? 'danger' : 'good'}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
