import { memo, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { depthM } from '@core/geofences/crossing';
import { isWatched } from '@core/geofences/rules';
import type { Geofence } from '@core/model/geofence';
import { metresPerPoint } from '@core/scene/camera';
import { FENCE_COLOUR, fenceLayers, fenceSource } from '@core/scene/fenceOverlay';
import { MapOverlay, useMapTap } from '@features/map/mapStage';
import { VertexEditor } from '@features/measure/VertexEditor';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

import { FenceMenu } from './FenceMenu';

const TAP_REACH_PT = 14;

const SAVED_LAYERS = fenceLayers('fences', {
  on: FENCE_COLOUR,
  off: mapInk.stale,
  halo: mapInk.halo,
});
const DRAFT_LAYERS = fenceLayers('fence-draft', {
  on: mapInk.accent,
  off: mapInk.stale,
  halo: mapInk.halo,
});

const centredOn = (coordinates: LonLat) => ({ geometry: { type: 'Point', coordinates } as const });

type Drawn = Geofence & { watched: boolean };

const looksOf = (fences: Drawn[]) =>
  fences.map(({ id, updatedAt, watched }) => [id, updatedAt, watched]).join();

/** Crossing a fence changes its state and not its look, so it hands the map nothing. */
const Outlines = memo(
  function Outlines({ fences }: { fences: Drawn[] }) {
    return <MapOverlay id="fences" source={fenceSource(fences)} layers={SAVED_LAYERS} />;
  },
  (before, now) => looksOf(before.fences) === looksOf(now.fences),
);

function SavedFences({ except }: { except: string | null }) {
  const { geofences, mapView } = useApp();
  const { byId, lastMapId } = useStore(geofences);
  const openId = useStore(mapView, ({ mapId }) => mapId);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const tapped = tappedId === null ? undefined : byId[tappedId];
  const shown = Object.values(byId)
    .map((fence) => ({ ...fence, watched: isWatched(fence, lastMapId) }))
    .filter(({ id, watched, mapId }) => id !== except && (watched || (mapId ?? openId) === openId));

  // Only its edge, since a fence may cover all the ground that the user works on.
  useMapTap('areas', (at) => {
    const { viewport } = mapView.getState();
    const reachM = viewport ? TAP_REACH_PT * metresPerPoint(viewport) : 0;
    const hit = shown.find((fence) => Math.abs(depthM(fence, at, reachM)) < reachM);
    if (hit) setTappedId(hit.id);
    return hit !== undefined;
  });

  return (
    <>
      {shown.length > 0 && <Outlines fences={shown} />}
      {tapped && <FenceMenu fence={tapped} onClose={() => setTappedId(null)} />}
    </>
  );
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
