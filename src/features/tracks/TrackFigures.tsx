import { useEffect, useState } from 'react';

import type { Track } from '@core/model/track';
import { lengthParts } from '@core/units/distance';
import { formatClock } from '@core/units/duration';
import { formatNumber } from '@core/units/number';
import { UNKNOWN } from '@core/units/quantity';
import { useUnits } from '@features/settings/useUnits';
import { elapsedS } from '@state/tracking/recorder';
import { Figures } from '@ui/Figures';

/** A track's time, which ticks while it is being recorded. */
function useTrackClock(track: Track): string {
  const [now, setNow] = useState(Date.now);
  const running = track.state === 'recording';
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return formatClock(elapsedS(track, now));
}

export function TrackFigures({ track }: { track: Track }) {
  const clock = useTrackClock(track);
  const untimed = track.state === 'done' && track.startedAt === null;
  return (
    <Figures
      figures={[
        { label: 'Distance', ...lengthParts(track.distanceM, useUnits()) },
        { label: 'Time', value: untimed ? UNKNOWN.value : clock },
        { label: 'Points', value: formatNumber(track.pointCount) },
      ]}
    />
  );
}
