import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LonLat } from '@core/geo/types';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';
import { Touch } from '@ui/Touch';

import { FormatSheet } from './FormatSheet';
import { useCopyCoordinate } from './useCopyCoordinate';
import { useFormatCoordinate } from './useFormatCoordinate';

/** A position in the map's status bar. A tap shows it in every format, to choose one or copy it. */
export function CoordinateReadout({ at }: { at: LonLat }) {
  const format = useFormatCoordinate();
  const copy = useCopyCoordinate();
  const [shown, setShown] = useState<LonLat | null>(null);
  return (
    <>
      <Touch
        accessibilityHint="Shows the other formats"
        hitSlop={{ top: 20, bottom: 6 }}
        onPress={() => setShown(at)}
        onLongPress={() => copy(at)}
        style={styles.readout}
      >
        <Text
          kind="strong"
          tone="onControl"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {format(at)}
        </Text>
        <Icon name="menu-down" size={20} tone="onControlMuted" />
      </Touch>
      {shown && (
        <FormatSheet
          at={shown}
          actions={
            <IconButton icon="content-copy" label="Copy coordinates" onPress={() => copy(shown)} />
          }
          onClose={() => setShown(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
  },
  text: { flexShrink: 1 },
});
