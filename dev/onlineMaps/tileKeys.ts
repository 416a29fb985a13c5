/** The keys that the stand-in for Google's tiles knows. It refuses any other. */
export const TILE_KEYS = { working: 'practice-key', overQuota: 'spent-key' };
