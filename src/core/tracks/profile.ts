import { distanceM } from '@core/geo/sphere';
import { placeOf, type TrackPoint } from '@core/model/track';

export interface Profile {
  /** Heights at fractions of the way along, with a run for each segment. */
  runs: { along: number; heightM: number }[][];
  lowestM: number;
  highestM: number;
  climbM: number;
  descentM: number;
}

const SAMPLES = 300;
/** GPS heights wander, so they are smoothed over this distance, and a small rise is no climb. */
const SMOOTHING_M = 15;
const LEAST_HILL_M = 5;

function createClimbCounter() {
  const totals = { climbM: 0, descentM: 0 };
  let counted: number | undefined;
  let direction = 0;
  return {
    totals,
    restart: () => void ([counted, direction] = [undefined, 0]),
    add(heightM: number): void {
      const riseM = heightM - (counted ??= heightM);
      if (Math.sign(riseM) !== direction && Math.abs(riseM) < LEAST_HILL_M) return;
      totals[riseM > 0 ? 'climbM' : 'descentM'] += Math.abs(riseM);
      [counted, direction] = [heightM, Math.sign(riseM)];
    },
  };
}

/** Builds the elevation profile of a track of `pointCount` points as they go by. */
export function createProfiler(pointCount: number) {
  const every = Math.ceil(pointCount / SAMPLES);
  const climb = createClimbCounter();
  const runs: Profile['runs'] = [];
  let [alongM, seen, lowestM, highestM] = [0, 0, Infinity, -Infinity];
  let last: TrackPoint | undefined;
  let smooth: { heightM: number; alongM: number } | undefined;

  function add(point: TrackPoint): void {
    alongM += last ? distanceM(placeOf(last), placeOf(point)) : 0;
    last = point;
    const { ele } = point;
    if (ele === undefined) return;
    const weight = smooth ? Math.min(1, (alongM - smooth.alongM) / SMOOTHING_M) : 1;
    smooth = { heightM: weight * ele + (1 - weight) * (smooth?.heightM ?? 0), alongM };
    climb.add(smooth.heightM);
    lowestM = Math.min(lowestM, ele);
    highestM = Math.max(highestM, ele);
    if (seen++ % every === 0) runs.at(-1)?.push({ along: alongM, heightM: ele });
  }

  return {
    add(points: readonly TrackPoint[], startsSegment: boolean): void {
      if (startsSegment) {
        last = smooth = undefined;
        climb.restart();
        runs.push([]);
      }
      points.forEach(add);
    },

    /** Null for a track with no heights or no length. */
    profile(): Profile | null {
      if (seen < 2 || alongM === 0) return null;
      const scaled = runs
        .filter((run) => run.length > 0)
        .map((run) => run.map(({ along, heightM }) => ({ along: along / alongM, heightM })));
      return { runs: scaled, lowestM, highestM, ...climb.totals };
    },
  };
}
