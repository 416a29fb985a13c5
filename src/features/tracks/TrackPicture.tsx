import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Bbox, LonLat } from '@core/geo/types';
import { fitCamera, metresPerPoint, toScreen } from '@core/scene/camera';
import { simplified } from '@core/tracks/simplify';
import { Card } from '@ui/Card';
import { useColours } from '@ui/theme';

import { Drawing, pathThrough } from './Drawing';

const HEIGHT = 170;

interface Props {
  bbox: Bbox;
  /** Undefined while they are being read. */
  lines: LonLat[][] | undefined;
}

/** The track's line, north up, from a hollow start to a solid end. */
export const TrackPicture = memo(function TrackPicture({ bbox, lines = [] }: Props) {
  const { accent, surface, ink } = useColours();

  function draw(width: number) {
    const size = { width, height: HEIGHT };
    const view = { ...fitCamera(bbox, size), ...size };
    const paths = lines.map((line) =>
      simplified(line, metresPerPoint(view) / 2).map((at) => toScreen(view, at)),
    );
    const [start, end] = [paths[0]?.[0], paths.at(-1)?.at(-1)];
    if (!start || !end) return null;
    return (
      <>
        <Path
          d={paths.map(pathThrough).join('')}
          fill="none"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={end[0]} cy={end[1]} r={7} fill={ink} stroke={surface} strokeWidth={2} />
        <Circle cx={start[0]} cy={start[1]} r={5} fill={surface} stroke={ink} strokeWidth={3} />
      </>
    );
  }

  return (
    <Card>
      <Drawing label="The line of the track" height={HEIGHT}>
        {draw}
      </Drawing>
    </Card>
  );
});
