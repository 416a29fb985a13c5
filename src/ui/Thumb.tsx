import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from './theme';
import { radius } from './tokens';

export const THUMB_PT = 56;

interface Props {
  uri?: string | null;
  size?: number;
  /** An icon or symbol, shown for as long as there is no picture. */
  children?: ReactNode;
}

/** The rounded square at the start of a row. */
export function Thumb({ uri, size = THUMB_PT, children }: Props) {
  const { surface, hairline } = useColours();
  const [loaded, setLoaded] = useState<string>();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: surface, borderColor: hairline },
      ]}
    >
      {uri && uri === loaded ? null : children}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          onLoad={() => setLoaded(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
