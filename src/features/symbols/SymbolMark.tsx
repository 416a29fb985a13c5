import { Image } from 'expo-image';
import { Polygon, Polyline, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import { isShape, SHAPES } from '@core/features/symbols';
import type { GeometryType, LayerSymbol } from '@core/model/layer';
import { symbolPath } from '@core/model/symbolSet';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

const PATHS = { line: '2,20 9,7 15,16 22,4', polygon: '3,6 17,2 22,16 7,22 3,6' };

interface Props {
  symbol: Pick<LayerSymbol, 'shape' | 'color'>;
  type?: GeometryType;
  size?: number;
}

export const useCustomSymbol = (shape: string) =>
  useStore(useApp().symbolSets, ({ sets }) =>
    isShape(shape) ? undefined : sets.flatMap((set) => set.symbols).find(({ id }) => id === shape),
  );

/** A symbol as the map draws it. */
export function SymbolMark({ symbol: { shape, color }, type = 'point', size = 26 }: Props) {
  const { files } = useApp().platform;
  const custom = useCustomSymbol(shape);
  if (custom && type === 'point') {
    const source = { uri: files.uri(symbolPath(custom.id)) };
    return (
      <Image
        aria-hidden
        alt=""
        source={source}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    );
  }
  const round = { strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-1 -1 26 26">
      {type === 'point' ? (
        <Polygon
          points={SHAPES[isShape(shape) ? shape : 'circle']}
          fill={color}
          stroke={mapInk.halo}
          strokeWidth={1.2}
          {...round}
        />
      ) : (
        <>
          <Polyline
            points={PATHS[type]}
            fill="none"
            stroke={mapInk.halo}
            strokeWidth={4.5}
            {...round}
          />
          <Polyline
            points={PATHS[type]}
            fill={color}
            fillOpacity={type === 'line' ? 0 : 0.3}
            stroke={color}
            strokeWidth={2.8}
            {...round}
          />
        </>
      )}
    </Svg>
  );
}
