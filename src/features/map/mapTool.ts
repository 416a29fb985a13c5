import type { ComponentType } from 'react';

/** One of the map's tools. The map screen places these parts and knows nothing else of it. */
export interface MapTool {
  id: string;
  /**
   * Mounted for as long as the map is, in a box that covers the map view exactly. It draws with
   * `MapOverlay`, hears taps with `useMapTap`, and may lay views such as drag handles over the map.
   */
  OnMap?: ComponentType;
  /** Banners under the title; render nothing when there is nothing to say. */
  Banner?: ComponentType;
  /** Its `BarButton` in the toolbar. */
  Button?: ComponentType;
  /** Replaces the toolbar while `mapView`'s tool is this one. */
  Panel?: ComponentType;
}
