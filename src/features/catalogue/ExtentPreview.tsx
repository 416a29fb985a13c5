import { useCallback } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { bboxCentre, joinBoxes } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import { fitCamera, type Size, toScreen, type Viewport } from '@core/scene/camera';
import { bboxPath } from '@core/scene/locator';
import { Locator } from '@features/locator/Locator';
import { useApp } from '@features/shell/appContext';
import { useColours } from '@ui/theme';

/** Any closer, and there would often be no coast or border in view to go by. */
const CLOSEST_ZOOM = 3;
const LEAST_SIDE_PT = 16;

function Extent({ view, bbox }: { view: Viewport; bbox: Bbox }) {
  const { accent } = useColours();
  const paint = { fill: accent, fillOpacity: 0.25, stroke: accent, strokeWidth: 2 };
  const [x, y] = toScreen(view, bboxCentre(bbox));
  const [left, top] = toScreen(view, [bbox[0], bbox[3]]);
  const half = LEAST_SIDE_PT / 2;
  return Math.max(x - left, y - top) > half ? (
    <Path d={bboxPath(view, bbox)} {...paint} />
  ) : (
    <Rect x={x - half} y={y - half} width={2 * half} height={2 * half} {...paint} />
  );
}

function Me({ view }: { view: Viewport }) {
  const { position, surface } = useColours();
  const here = useStore(useApp().position, ({ fix }) => fix?.at);
  if (!here) return null;
  const [x, y] = toScreen(view, here);
  return <Circle cx={x} cy={y} r={4.5} fill={position} stroke={surface} strokeWidth={1.5} />;
}

/** Where in the world some maps lie, and where the user is. */
export function ExtentPreview({ maps }: { maps: readonly { bbox: Bbox }[] }) {
  const cameraFor = useCallback(
    (size: Size) => fitCamera(maps.map(({ bbox }) => bbox).reduce(joinBoxes), size, CLOSEST_ZOOM),
    [maps],
  );
  return (
    <Locator label="Map extent preview" cameraFor={cameraFor} style={{ height: 160 }}>
      {(view) => (
        <>
          {maps.map(({ bbox }, index) => (
            <Extent key={index} view={view} bbox={bbox} />
          ))}
          <Me view={view} />
        </>
      )}
    </Locator>
  );
}
