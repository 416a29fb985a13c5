import type { FeatureCollection, MultiPolygon } from 'geojson';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as Label } from 'react-native-svg';

import world from '@assets/generated/world.json';
import type { Landing } from '@core/crs/landing';
import type { System } from '@core/crs/table';
import type { Size } from '@core/scene/camera';
import { landingSketch } from '@core/scene/landingSketch';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { Details } from '@ui/Details';
import { useColours, useScheme } from '@ui/theme';
import { font, radius, worldInk } from '@ui/tokens';

import type { KnownPlace } from './useKnownPlace';

interface Props {
  system: System;
  landing: Landing;
  known: KnownPlace | undefined;
}

/** Where the data would lie, among coasts and borders, with the system's area dashed. */
export function LandingPreview({ system, landing, known }: Props) {
  const { accent, position, outline, surface, ink } = useColours();
  const { sea, land, border } = worldInk[useScheme()];
  const format = useFormatCoordinate();
  const [size, setSize] = useState<Size | null>(null);
  const sketch =
    size &&
    landingSketch(world as FeatureCollection<MultiPolygon>, size, landing, system.area, known?.at);
  const lettering = {
    fontFamily: font.bold,
    fontSize: 14,
    fill: ink,
    textAnchor: 'middle',
  } as const;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label="Where the file would lie"
        style={[styles.frame, { backgroundColor: sea }]}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {sketch && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path d={sketch.land} fill={land} stroke={border} />
            <Path d={sketch.area} fill="none" stroke={outline} strokeDasharray="5 4" />
            <Path d={sketch.data} fill={accent} fillOpacity={0.3} stroke={accent} strokeWidth={2} />
            <Circle
              cx={sketch.centre[0]}
              cy={sketch.centre[1]}
              r={13}
              fill="none"
              stroke={accent}
              strokeWidth={3}
            />
            <Label {...lettering} x={sketch.centre[0]} y={sketch.centre[1] - 21}>
              This file
            </Label>
            {sketch.known && (
              <>
                <Circle
                  cx={sketch.known[0]}
                  cy={sketch.known[1]}
                  r={6}
                  fill={position}
                  stroke={surface}
                  strokeWidth={2}
                />
                <Label {...lettering} x={sketch.known[0]} y={sketch.known[1] + 30}>
                  {known?.mapName ? 'Your last map' : 'You'}
                </Label>
              </>
            )}
          </Svg>
        )}
      </View>
      <Details
        rows={[
          ['Its middle', format(landing.centre)],
          ['Meant for (dashed)', system.areaName],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 180, borderRadius: radius.card, overflow: 'hidden' },
});
