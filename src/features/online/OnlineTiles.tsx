import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isGoogleSource, type XyzSource } from '@core/model/onlineSource';
import { onlineOverlay } from '@core/scene/onlineOverlay';
import { MapOverlay } from '@features/map/mapStage';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { radius, space } from '@ui/tokens';

import { useOnlineTiles } from './useOnlineTiles';

function CreditedTiles({ tiles }: { tiles: XyzSource }) {
  const { tileUrlTemplate, minZoom, maxZoom, attribution } = tiles;
  const { surface } = useColours();
  const overlay = useMemo(
    () => onlineOverlay({ tileUrlTemplate, minZoom, maxZoom }),
    [tileUrlTemplate, minZoom, maxZoom],
  );
  return (
    <View style={[styles.credit, { backgroundColor: surface }]}>
      <MapOverlay {...overlay} />
      {isGoogleSource(tiles) && <Text kind="body">Google Maps</Text>}
      <Text kind="caption" tone="muted" style={styles.text}>
        {attribution}
      </Text>
    </View>
  );
}

/** An online map's tiles, which are never drawn without their credit. */
export function OnlineTiles() {
  const { tiles } = useOnlineTiles();
  return tiles ? <CreditedTiles tiles={tiles} /> : null;
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: space.md,
    bottom: radius.card + space.md,
    maxWidth: '52%',
    alignItems: 'flex-end',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: space.xs,
    pointerEvents: 'none',
  },
  text: { textAlign: 'right' },
});
