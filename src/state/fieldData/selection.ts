import { createStore } from 'zustand/vanilla';

import { nearby } from '@core/features/nearby';
import type { LonLat } from '@core/geo/types';
import type { GeometryType } from '@core/model/layer';
import { metresPerPoint, toScreen } from '@core/scene/camera';
import { sortBy } from '@core/sortBy';
import type { Maps } from '@state/maps';

import type { Features } from './features';
import type { Layers } from './layers';

export const FEATURE_TOOL = 'feature';

/** How far from a feature a gloved finger may land. */
const REACH_PT = 24;
/** How much of the top of the map its title covers. */
const TITLE_PT = 100;

/** The feature whose card is open under the map. */
export function createSelection({ mapView }: Maps, layers: Layers, features: Features) {
  const store = createStore(() => ({ featureId: null as string | null, moving: false }));

  /** Where the selected feature was tapped, until its card has taken its room. */
  let tapped: LonLat | undefined;

  function select(featureId: string, at?: LonLat): void {
    tapped = at;
    store.setState({ featureId, moving: false });
    mapView.setTool(FEATURE_TOOL);
  }

  mapView.subscribe(({ tool, viewport }, before) => {
    if (tool !== FEATURE_TOOL) {
      if (tool !== before.tool) store.setState({ featureId: null, moving: false });
    } else if (tapped && viewport && viewport.height !== before.viewport?.height) {
      const at = tapped;
      const [, y] = toScreen(viewport, at);
      tapped = undefined;
      if (y < TITLE_PT || y > viewport.height - REACH_PT) mapView.show(at);
    }
  });
  features.subscribe(() => {
    const { featureId } = store.getState();
    if (featureId && !features.get(featureId)) mapView.setTool(null);
  });

  return {
    ...store,
    select,
    setMoving(moving: boolean): void {
      tapped = undefined;
      store.setState({ moving });
    },

    /** Selects the nearest shown feature of a type. Tapping it again steps through those beside it. */
    tap(at: LonLat, type: GeometryType): boolean {
      const { viewport } = mapView.getState();
      if (!viewport) return false;
      const reachM = REACH_PT * metresPerPoint(viewport);
      const within = Object.values(layers.getState().layers).flatMap(
        ({ id, visible, geometryType }) => {
          const contents = features.getState().contents[id];
          return contents && visible && geometryType === type ? nearby(contents, at, reachM) : [];
        },
      );
      // Of areas that hold the tap, the one with the nearest edge is the one nested deepest.
      const hits = sortBy(
        sortBy(within, ({ edgeM }) => edgeM),
        ({ distanceM }) => distanceM,
      );
      const stack = hits.filter(
        ({ distanceM }) => distanceM <= (hits[0]?.distanceM ?? 0) + reachM / 4,
      );
      const next = stack.findIndex(({ feature }) => feature.id === store.getState().featureId) + 1;
      const hit = stack[next % stack.length];
      if (hit) select(hit.feature.id, at);
      return hit !== undefined;
    },
  };
}
