import { FlashList } from '@shopify/flash-list';
import { useStore } from 'zustand';

import { arrangeMaps } from '@core/library/arrange';
import { Whereabouts } from '@features/library/Whereabouts';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import type { Match } from '@state/maps/placing';
import { EmptyState } from '@ui/EmptyState';
import { ListRow } from '@ui/ListRow';
import { Sheet } from '@ui/Sheet';
import { Thumb } from '@ui/Thumb';

import { spotTool } from './spotTool';

interface Props {
  match: Match;
  onChosen: () => void;
  onClose: () => void;
}

/** Lists the sheets on this phone. Online maps are left out: Google's terms forbid tracing from them. */
export function OtherMapSheet({ match, onChosen, onClose }: Props) {
  const { library, placing, platform } = useApp();
  const goToMap = useGoToMap();
  const maps = useStore(library, (state) => state.maps);
  const ownId = useStore(placing, (state) => state.mapId);
  const others = Object.values(maps).filter(({ id, tiled }) => id !== ownId && tiled.length);

  function open(mapId: string) {
    onChosen();
    placing.seek(match);
    goToMap({ mapId, tool: spotTool.id });
  }

  return (
    <Sheet title="Choose a map" scroll={!others.length} onClose={onClose}>
      {others.length ? (
        <FlashList
          data={arrangeMaps(others, { query: '', source: 'all', order: 'recent', here: null })}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              leading={
                <Thumb uri={item.tiled[0] && platform.files.uri(item.tiled[0].thumbnailPath)} />
              }
              onPress={() => open(item.id)}
            >
              <Whereabouts map={item} />
            </ListRow>
          )}
        />
      ) : (
        <EmptyState
          icon="map-outline"
          text="No other map is on this phone."
          detail="Import or download one of the same area first. Your points are kept."
        />
      )}
    </Sheet>
  );
}
