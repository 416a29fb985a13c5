import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Track } from '@core/model/track';
import { TRACK_COLOUR } from '@core/scene/trackOverlay';
import { useApp } from '@features/shell/appContext';
import type { TrackShape } from '@state/tracking/trackShapes';

export const colourOf = (track: Track): string => track.colour ?? TRACK_COLOUR;

/** The finished tracks, which are read when a screen first asks for them. */
export function useTracks() {
  const { tracks, notices } = useApp();
  useEffect(() => void notices.attempt(tracks.list), [tracks, notices]);
  return useStore(tracks);
}

/** These tracks with their shapes, once those have been read. Memoise the list. */
export function useTrackShapes(wanted: readonly Track[]): (TrackShape & { track: Track })[] {
  const { shapeOfTrack, notices } = useApp();
  const [shapes, setShapes] = useState<(TrackShape & { track: Track })[]>([]);
  useEffect(() => {
    let current = true;
    Promise.all(wanted.map(async (track) => ({ ...(await shapeOfTrack(track.id)), track }))).then(
      (read) => current && setShapes(read),
      (error: unknown) => current && notices.fail(error),
    );
    return () => void (current = false);
  }, [wanted, shapeOfTrack, notices]);
  return shapes;
}
