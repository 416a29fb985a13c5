import { memo, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { gapToOutlineM } from '@core/features/nearby';
import { boxesOverlap } from '@core/geo/bbox';
import { metresPerPoint, visibleBbox } from '@core/scene/camera';
import { type DrawnTrack, trackLayers, trackSource } from '@core/scene/trackOverlay';
import { MapOverlay, useMapTap } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

import { TrackMenu } from './TrackMenu';
import { colourOf, useTracks, useTrackShapes } from './useTracks';

/** Saved tracks share a few sources, so that a change to one redraws only its share. */
const SHARES = [0, 1, 2, 3, 4, 5, 6, 7];
const TAP_REACH_PT = 14;

const shareOf = (id: string) => id.charCodeAt(0) + id.charCodeAt(id.length >> 1);

interface LinesProps extends DrawnTrack {
  id: string;
}

/** A line that lies over the saved tracks. */
export const RaisedLines = memo(function RaisedLines({ id, lines, colour }: LinesProps) {
  const layers = useMemo(() => trackLayers(id, mapInk.halo, { raised: true }), [id]);
  const source = useMemo(() => trackSource([{ lines, colour }]), [lines, colour]);
  return <MapOverlay id={id} source={source} layers={layers} />;
});

function LiveTrail() {
  const { recorder, notices } = useApp();
  const trail = useStore(recorder, (state) => state.trail);
  useEffect(() => void notices.attempt(recorder.loadTrail), [recorder, notices]);
  if (!trail) return null;
  return [[trail.fresh], trail.recent, ...trail.settled].map((lines, part) => (
    <RaisedLines key={part} id={`trail-${part}`} lines={lines} colour={mapInk.accent} />
  ));
}

function SavedTracks({ share, onTap }: { share: number; onTap: (id: string) => void }) {
  const { mapView } = useApp();
  const { byId } = useTracks();
  const mine = useMemo(
    () =>
      Object.values(byId).filter(
        ({ id, visible }) => visible && shareOf(id) % SHARES.length === share,
      ),
    [byId, share],
  );
  const inView = useStore(
    mapView,
    useShallow(({ resting }) => {
      const view = resting && visibleBbox(resting);
      return mine.filter(({ bbox }) => view && bbox && boxesOverlap(view, bbox));
    }),
  );
  const shapes = useTrackShapes(inView);
  const id = `tracks-${share}`;
  const layers = useMemo(() => trackLayers(id, mapInk.halo), [id]);
  const source = useMemo(
    () => trackSource(shapes.map(({ lines, track }) => ({ lines, colour: colourOf(track) }))),
    [shapes],
  );

  useMapTap('lines', (at) => {
    const { viewport } = mapView.getState();
    const reachM = viewport ? TAP_REACH_PT * metresPerPoint(viewport) : 0;
    const hit = shapes.find(
      ({ lines }) => gapToOutlineM({ type: 'MultiLineString', coordinates: lines }, at) < reachM,
    );
    if (hit) onTap(hit.track.id);
    return hit !== undefined;
  });

  return shapes.length > 0 && <MapOverlay id={id} source={source} layers={layers} />;
}

export function TracksOnMap() {
  const [tappedId, setTappedId] = useState<string | null>(null);
  return (
    <>
      {SHARES.map((share) => (
        <SavedTracks key={share} share={share} onTap={setTappedId} />
      ))}
      <LiveTrail />
      {tappedId !== null && <TrackMenu id={tappedId} onClose={() => setTappedId(null)} />}
    </>
  );
}
