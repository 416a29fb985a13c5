import { bboxOf } from '@core/features/geometry';
import { joinBoxes } from '@core/geo/bbox';
import { pathLengthM } from '@core/geo/measure';
import { placeOf, type Track, type TrackPoint } from '@core/model/track';

type Extent = Pick<Track, 'pointCount' | 'bbox'>;
type Figures = Extent & Pick<Track, 'distanceM' | 'durationS' | 'startedAt'>;

export function extendedBy({ pointCount, bbox }: Extent, points: readonly TrackPoint[]): Extent {
  if (!points.length) return { pointCount, bbox };
  return {
    pointCount: pointCount + points.length,
    bbox: joinBoxes(bbox, bboxOf({ type: 'MultiPoint', coordinates: points.map(placeOf) })),
  };
}

/** Works out the figures of a track that was not recorded here, as its points go by. */
export function createTrackTally() {
  const figures: Figures = {
    pointCount: 0,
    bbox: null,
    distanceM: 0,
    durationS: 0,
    startedAt: null,
  };
  let last: TrackPoint | undefined;
  let lastTime: number | undefined;
  return {
    figures: (): Figures => ({ ...figures, durationS: Math.round(figures.durationS) }),
    add(points: readonly TrackPoint[], startsSegment: boolean): void {
      if (startsSegment) last = lastTime = undefined;
      Object.assign(figures, extendedBy(figures, points));
      figures.distanceM += pathLengthM((last ? [last, ...points] : points).map(placeOf));
      last = points.at(-1) ?? last;
      for (const { t } of points) {
        if (t === undefined || t < (lastTime ?? t)) continue;
        figures.startedAt ??= t;
        figures.durationS += (t - (lastTime ?? t)) / 1000;
        lastTime = t;
      }
    },
  };
}
