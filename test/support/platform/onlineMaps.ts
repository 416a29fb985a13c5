import { webcrypto } from 'node:crypto';

import type { OnlineMaps } from '@platform/onlineMaps';

export const testOnlineMaps = (): OnlineMaps => ({
  googleTileAccess: () => null,
  prepareOnlineTiles: async () => {},
  sha256: (bytes) => webcrypto.subtle.digest('SHA-256', bytes),
});
