import type { Map as GlMap } from 'maplibre-gl';

// What the dev entry leaves on `window` for the panel and for browser tests.
declare global {
  var glMap: GlMap;
  var knobs: Record<string, { setState(change: object): void }>;
}
