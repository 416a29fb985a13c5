import { GeoJSONSource, Images, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';

import { type Overlay, slotCeiling } from '@core/scene/overlay';

export function NativeOverlay({ overlay: { id, source, layers, images } }: { overlay: Overlay }) {
  const children = useMemo(
    () =>
      layers.map(({ slot, ...layer }) => (
        <Layer key={layer.id} {...layer} beforeId={slotCeiling(slot)} />
      )),
    [layers],
  );
  return (
    <>
      {images && <Images images={images} />}
      {source.type === 'raster' ? (
        <RasterSource
          id={id}
          url={source.url}
          tiles={source.tiles}
          tileSize={source.tileSize}
          minzoom={source.minzoom}
          maxzoom={source.maxzoom}
        >
          {children}
        </RasterSource>
      ) : (
        <GeoJSONSource
          id={id}
          data={source.data}
          maxzoom={source.maxzoom}
          tolerance={source.tolerance}
          buffer={source.buffer}
        >
          {children}
        </GeoJSONSource>
      )}
    </>
  );
}
