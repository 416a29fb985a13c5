import type { LonLat } from '@core/geo/types';
import { placeOf } from '@core/model/track';
import { createProfiler, type Profile } from '@core/tracks/profile';
import { simplified } from '@core/tracks/simplify';

import type { Tracks } from './tracks';

export interface TrackShape {
  /** One for each segment. */
  lines: LonLat[][];
  profile: Profile | null;
}

/** Wiggles this far within a point's accuracy are noise, and would only lengthen the line. */
const SHARE_OF_ACCURACY = 0.3;
const MOST_TOLERANCE_M = 2;

/** Returns a function that gives what is drawn of a track, reading its points only once. */
export function createTrackShapes(tracks: Tracks): (id: string) => Promise<TrackShape> {
  const made = new Map<string, { key: string | undefined; shape: Promise<TrackShape> }>();
  tracks.onChange((changes) => changes.forEach(({ id, removed }) => removed && made.delete(id)));

  async function make(id: string): Promise<TrackShape> {
    const profiler = createProfiler((await tracks.get(id)).pointCount);
    const lines: LonLat[][] = [];
    await tracks.read(id, (points, startsSegment) => {
      const toleranceM = Math.min(MOST_TOLERANCE_M, SHARE_OF_ACCURACY * (points[0]?.acc ?? 1));
      if (startsSegment) lines.push([]);
      lines.at(-1)?.push(...simplified(points.map(placeOf), toleranceM));
      profiler.add(points, startsSegment);
    });
    return { lines, profile: profiler.profile() };
  }

  return (id) => {
    const [held, key] = [made.get(id), tracks.pointsKey(id)];
    if (held && held.key === key) return held.shape;
    const shape = make(id);
    made.set(id, { key, shape });
    shape.catch(() => made.delete(id));
    return shape;
  };
}
