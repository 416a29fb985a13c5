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

/** Fences are drawn in runs of this many, so that a change to one redraws only its run. */
const RUN = 100;
const SAVED_INK = { on: FENCE_COLOUR, off: mapInk.stale, halo: mapInk.halo };
const DRAFT_LAYERS = fenceLayers('fence-draft', { ...SAVED_INK, on: mapInk.accent });

const centredOn = (coordinates: LonLat) => ({ geometry: { type: 'Point', coordinates } as const });

type Drawn = Geofence & { watched: boolean };

const looksOf = (fences: Drawn[]) =>
  fences.map(({ id, updatedAt, watched }) => [id, updatedAt, watched]).join();

/** Crossing a fence changes its state and not its look, so it hands the map nothing. */
const Outlines = memo(
  function Outlines({ id, fences }: { id: string; fences: Drawn[] }) {
    const layers = useMemo(() => fenceLayers(id, SAVED_INK), [id]);
    return <MapOverlay id={id} source={fenceSource(fences)} layers={layers} />;
  },
  (before, now) => looksOf(before.fences) === looksOf(now.fences),
);

function SavedFences({ except }: { except: string | null }) {
  const { geofences, mapView } = useApp();
  const { byId, lastMapId } = useStore(geofences);
  const openId = useStore(mapView, ({ mapId }) => mapId);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const tapped = tappedId === null ? undefined : byId[tappedId];
  const all = Object.values(byId).map((fence) => ({
    ...fence,
    watched: isWatched(fence, lastMapId),
  }));
  // Split before filtering, so that hiding one fence leaves the other runs as they were.
  const runs = Array.from({ length: Math.ceil(all.length / RUN) }, (_, run) =>
    all
      .slice(run * RUN, (run + 1) * RUN)
      .filter(
        ({ id, watched, mapId }) => id !== except && (watched || (mapId ?? openId) === openId),
      ),
  );

  // Only its edge, since a fence may cover all the ground that the user works on.
  useMapTap('areas', (at) => {
    const { viewport } = mapView.getState();
    const reachM = viewport ? TAP_REACH_PT * metresPerPoint(viewport) : 0;
    const hit = runs.flat().find((fence) => Math.abs(depthM(fence, at, reachM)) < reachM);
    if (hit) setTappedId(hit.id);
    return hit !== undefined;
  });

  return (
    <>
      {runs.map(
        (fences, run) =>
          fences.length > 0 && <Outlines key={run} id={`fences-${run}`} fences={fences} />,
      )}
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
