import pLimit from 'p-limit';

import { NEEDS_CONNECTION } from '@core/api/errors';
import type { MapDoc } from '@core/model/mapDoc';
import { isGoogleSource, type OnlineSource, type XyzSource } from '@core/model/onlineSource';
import type { TileWindow } from '@core/scene/onlineOverlay';
import { createGoogleTiles, NOT_SET_UP } from '@data/online/googleTiles';
import type { Base } from '@state/base';
import type { Maps } from '@state/maps';

export const mapOfSource = (maps: Record<string, MapDoc>, { id }: OnlineSource) =>
  Object.values(maps).find(({ onlineSource }) => onlineSource?.id === id);

export function createOnlineSources({ platform, library }: Base & Maps) {
  const { googleTileAccess, prepareOnlineTiles, device } = platform;
  const googleTiles = createGoogleTiles(googleTileAccess, device.locale);
  const inTurn = pLimit(1);
  const heldAs = (source: OnlineSource) => mapOfSource(library.getState().maps, source);
  let prepared = false;

  return {
    add: (source: OnlineSource) =>
      inTurn(async () => {
        if (heldAs(source)) return;
        await library.add({
          id: device.newId(),
          source: 'online',
          onlineSource: source,
          name: source.name,
          fileType: 'tiles',
          state: 'ready',
        });
      }),

    /** Brings the library's entries up to date with the curated list. */
    async refresh(sources: readonly OnlineSource[]): Promise<void> {
      for (const onlineSource of sources) {
        const held = heldAs(onlineSource);
        if (held && JSON.stringify(held.onlineSource) !== JSON.stringify(onlineSource))
          await library.update(held.id, { onlineSource });
      }
    },

    /** Why a source cannot be shown now, if it cannot. */
    obstacle(source: OnlineSource | null, online: boolean): string | null {
      if (source && isGoogleSource(source) && !googleTileAccess()) return NOT_SET_UP;
      return online ? null : NEEDS_CONNECTION;
    },

    async tilesFor(source: OnlineSource, shown: TileWindow): Promise<XyzSource> {
      if (!prepared) await prepareOnlineTiles();
      prepared = true;
      return isGoogleSource(source) ? googleTiles(source, shown) : source;
    },
  };
}
