import { createStore } from 'zustand/vanilla';

import { UserError } from '@core/errors';
import { geometryTypeOf, lonLatOf } from '@core/features/geometry';
import { crossesItself } from '@core/geo/crossing';
import type { LonLat } from '@core/geo/types';
import { requireFenceShape } from '@core/geofences/rules';
import { isArea, outlineOf } from '@core/measure/shape';
import type { Feature, Geometry } from '@core/model/feature';
import type { FenceShape, FenceTerms, Geofence } from '@core/model/geofence';
import { hasProTools } from '@core/plans';
import type { Account } from '@state/account';
import type { Maps } from '@state/maps';
import { createSketch } from '@state/navigation/sketch';

import type { Geofences } from './geofences';

interface State {
  /** The fence that is being reshaped, if it is not a new one. */
  id: string | null;
  /** `given` is a feature's own shape, which only its margin can change. */
  kind: 'circle' | 'polygon' | 'given';
  /** A circle's centre or the given shape. A polygon is in the sketch. */
  geometry: Geometry | null;
  /** NaN while what is typed is no number. */
  radiusM: number;
  terms: FenceTerms;
}

const USUAL_RADIUS_M = { point: 50, line: 20, polygon: 0 };

/** The geofence that is being drawn on the map. */
export function createFenceDraft({ entitlement, mapView }: Account & Maps, geofences: Geofences) {
  const sketch = createSketch();

  function blank(): State {
    const { byId, lastMapId } = geofences.getState();
    const { mapId, viewport } = mapView.getState();
    const mapless = viewport ? mapId === null : lastMapId === null;
    const scope = mapless && hasProTools(entitlement.getState().plan) ? 'global' : 'map';
    const name = `Geofence ${Object.keys(byId).length + 1}`;
    const terms = { name, scope, trigger: 'both' } as const;
    return { id: null, kind: 'circle', geometry: null, radiusM: USUAL_RADIUS_M.point, terms };
  }

  const store = createStore(blank);

  function reset(change: Partial<State> = {}, corners: LonLat[] = []): void {
    store.setState({ ...blank(), ...change });
    sketch.reset(corners, true);
  }

  function shape(): FenceShape {
    const { kind, geometry, radiusM } = store.getState();
    if (kind !== 'polygon') {
      if (!geometry) throw new UserError('Tap the map to place the centre.');
      requireFenceShape({ geometry, radiusM });
      return { geometry, radiusM };
    }
    const drawn = sketch.getState();
    if (!isArea(drawn)) throw new UserError('Tap at least three corners on the map.');
    if (crossesItself(drawn.vertices))
      throw new UserError('Two sides cross. Move a corner to untangle them.');
    return { geometry: { type: 'Polygon', coordinates: [outlineOf(drawn)] }, radiusM: 0 };
  }

  return {
    ...store,
    sketch,
    shape,
    discard: () => reset(),

    /** Begins a new fence, round a feature if one is given. An unfinished polygon is taken up again. */
    begin(feature?: Pick<Feature, 'name' | 'geometry'>): void {
      const { terms } = blank();
      geofences.requireSlot(terms.scope);
      if (!feature) {
        if (store.getState().id !== null || !sketch.getState().vertices.length) reset();
        return;
      }
      const { name, geometry } = feature;
      reset({
        geometry,
        kind: geometry.type === 'Point' ? 'circle' : 'given',
        radiusM: USUAL_RADIUS_M[geometryTypeOf(geometry)],
        terms: { ...terms, name: name || terms.name },
      });
    },

    reshape({ id, geometry, radiusM }: Geofence): void {
      const [ring, hole] = geometry.type === 'Polygon' && !radiusM ? geometry.coordinates : [];
      if (ring && !hole) reset({ id, kind: 'polygon' }, ring.slice(0, -1).map(lonLatOf));
      else reset({ id, geometry, radiusM, kind: geometry.type === 'Point' ? 'circle' : 'given' });
    },
  };
}
