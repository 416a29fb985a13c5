import type { OnlineMaps } from '@platform/onlineMaps';

import { createKnobs } from '../browser/knobs';
import { originOf } from '../ports';
import { TILE_KEYS } from './tileKeys';

const tiles = createKnobs('tiles', { key: TILE_KEYS.working });

export const browserOnlineMaps = (): OnlineMaps => ({
  googleTileAccess() {
    const { key } = tiles.getState();
    return key ? { origin: originOf('tiles'), key, headers: {} } : null;
  },
  prepareOnlineTiles: async () => {},
  sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
});
