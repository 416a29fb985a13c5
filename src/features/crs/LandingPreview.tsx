import { useCallback } from 'react';
import { Circle, G, Path, Text } from 'react-native-svg';

import type { Landing } from '@core/crs/landing';
import type { System } from '@core/crs/table';
import { nearestTurn } from '@core/geo/angles';
import { distanceM } from '@core/geo/sphere';
import { toScreen, zoomForScale, type Size } from '@core/scene/camera';
import { bboxPath, ringPath } from '@core/scene/locator';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { Locator } from '@features/locator/Locator';
import { Details } from '@ui/Details';
import { useColours } from '@ui/theme';
import { font } from '@ui/tokens';

import type { KnownPlace } from './useKnownPlace';

interface Props {
  system: System;
  landing: Landing;
  known: KnownPlace | undefined;
}

/** Wide enough to take in a coast or a border that the user knows. */
const LEAST_REACH_M = 700_000;

/** Where the data would lie, among coasts and borders, with the system's area dashed. */
export function LandingPreview({ system, landing: { centre, corners }, known }: Props) {
  const { accent, position, outline, surface, ink } = useColours();
  const format = useFormatCoordinate();
  const reachM = Math.max(
    LEAST_REACH_M,
    ...[...corners, known?.at ?? centre].map((at) => 1.5 * distanceM(at, centre)),
  );
  const cameraFor = useCallback(
    ({ width, height }: Size) => ({
      centre,
      zoom: zoomForScale(centre, (2 * reachM) / Math.min(width, height)),
      bearingDeg: 0,
    }),
    [centre, reachM],
  );
  const ring = corners.map(([lon, lat]) => [nearestTurn(lon, centre[0]), lat]);
  const lettering = {
    fontFamily: font.bold,
    fontSize: 14,
    fill: ink,
    textAnchor: 'middle',
  } as const;

  return (
    <>
      <Locator
        label="Where the file would lie"
        cameraFor={cameraFor}
        style={{ flex: 1, minHeight: 180 }}
      >
        {(view) => (
          <>
            <Path
              d={bboxPath(view, system.area)}
              fill="none"
              stroke={outline}
              strokeDasharray="5 4"
            />
            <Path
              d={ringPath(view, ring)}
              fill={accent}
              fillOpacity={0.3}
              stroke={accent}
              strokeWidth={2}
            />
            <G transform={`translate(${toScreen(view, centre)})`}>
              <Circle r={13} fill="none" stroke={accent} strokeWidth={3} />
              <Text {...lettering} y={-21}>
                This file
              </Text>
            </G>
            {known && (
              <G transform={`translate(${toScreen(view, known.at)})`}>
                <Circle r={6} fill={position} stroke={surface} strokeWidth={2} />
                <Text {...lettering} y={30}>
                  {known.mapName ? 'Your last map' : 'You'}
                </Text>
              </G>
            )}
          </>
        )}
      </Locator>
      <Details
        rows={[
          ['Its middle', format(centre)],
          ['Meant for (dashed)', system.areaName],
        ]}
      />
    </>
  );
}
