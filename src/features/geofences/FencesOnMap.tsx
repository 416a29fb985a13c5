import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { isWatched } from '@core/geofences/rules';
import { fenceLayers, fenceSource } from '@core/scene/fenceOverlay';
import { MapOverlay, useMapTap } from '@features/map/mapStage';
import { VertexEditor } from '@features/measure/VertexEditor';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

const SAVED_LAYERS = fenceLayers('fences', {
  on: mapInk.ink,
  off: mapInk.stale,
  halo: mapInk.halo,
});
const DRAFT_LAYERS = fenceLayers('fence-draft', {
  on: mapInk.accent,
  off: mapInk.stale,
  halo: mapInk.halo,
});

const centredOn = (coordinates: LonLat) => ({ geometry: { type: 'Point', coordinates } as const });

function SavedFences({ except }: { except: string | null }) {
  const { geofences, mapView } = useApp();
  const { byId, lastMapId } = useStore(geofences);
  const openId = useStore(mapView, ({ mapId }) => mapId);
  const source = useMemo(() => {
    const shown = Object.values(byId)
      .map((fence) => ({ ...fence, watched: isWatched(fence, lastMapId) }))
      .filter(
        ({ id, watched, mapId }) => id !== except && (watched || (mapId ?? openId) === openId),
      );
    return shown.length ? fenceSource(shown) : null;
  }, [byId, lastMapId, openId, except]);
  return source && <MapOverlay id="fences" source={source} layers={SAVED_LAYERS} />;
}

/** A circle starts under the crosshair, and a tap moves it. */
function DraftShape() {
  const { fenceDraft, mapView } = useApp();
  const { kind, geometry, radiusM } = useStore(fenceDraft);
  const start = useStore(mapView, ({ resting }) => (geometry ? undefined : resting?.centre));
  useEffect(() => {
    if (start) fenceDraft.setState(centredOn(start));
  }, [fenceDraft, start]);
  useMapTap('tool', (at) => {
    if (kind === 'circle') fenceDraft.setState(centredOn(at));
    return true;
  });
  const source = useMemo(
    () =>
      geometry && fenceSource([{ geometry, radiusM: radiusM > 0 ? radiusM : 0, watched: true }]),
    [geometry, radiusM],
  );
  return source && <MapOverlay id="fence-draft" source={source} layers={DRAFT_LAYERS} />;
}

export function FencesOnMap() {
  const { fenceDraft, mapView } = useApp();
  const drawing = useStore(mapView, ({ tool }) => tool === 'geofence');
  const { id, kind } = useStore(fenceDraft);
  return (
    <>
      <SavedFences except={drawing ? id : null} />
      {drawing &&
        (kind === 'polygon' ? <VertexEditor sketch={fenceDraft.sketch} /> : <DraftShape />)}
    </>
  );
}
