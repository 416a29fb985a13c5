import type { FeatureCollection, MultiPolygon } from 'geojson';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import world from '@assets/generated/world.json';
import type { Camera, Size, Viewport } from '@core/scene/camera';
import { ringPath } from '@core/scene/locator';
import { useScheme } from '@ui/theme';
import { radius, worldInk } from '@ui/tokens';

interface Props {
  label: string;
  /** Memoise it: each new one draws the world again. */
  cameraFor: (size: Size) => Camera;
  style: StyleProp<ViewStyle>;
  /** SVG to draw on top. */
  children: (view: Viewport) => ReactNode;
}

const landPath = (view: Viewport) =>
  (world as FeatureCollection<MultiPolygon>).features
    .flatMap(({ geometry }) => geometry.coordinates.flat().map((ring) => ringPath(view, ring)))
    .join('');

/** A small, still map of coasts and borders that shows where something lies. */
export function Locator({ label, cameraFor, style, children }: Props) {
  const { sea, land, border } = worldInk[useScheme()];
  const [size, setSize] = useState<Size | null>(null);
  const drawn = useMemo(() => {
    const view = size && { ...size, ...cameraFor(size) };
    return view && { view, outline: landPath(view) };
  }, [size, cameraFor]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: sea }, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {drawn && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path d={drawn.outline} fill={land} stroke={border} />
          {children(drawn.view)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
