import {
  Camera,
  type CameraRef,
  Map as MapLibreMap,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { MAX_ZOOM } from '@core/scene/camera';
import type { MapViewProps } from '@platform/mapView';

import { NativeOverlay } from './NativeOverlay';

const SteadyOverlay = memo(NativeOverlay);

export function NativeMapView({
  baseStyle,
  initialCamera,
  overlays,
  move,
  onCamera,
  onPress,
  onLongPress,
}: MapViewProps) {
  // Given an object, the library would serialise the whole style again at every render.
  const [style] = useState(() => JSON.stringify(baseStyle));
  const [initialViewState] = useState({
    center: initialCamera.centre,
    zoom: initialCamera.zoom,
    bearing: initialCamera.bearingDeg,
  });
  const camera = useRef<CameraRef>(null);
  // Until the style has loaded, camera calls crash and camera events describe the whole world.
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!loaded || !move) return;
    camera.current?.easeTo({
      center: move.centre,
      zoom: move.zoom,
      bearing: move.bearingDeg,
      duration: move.durationMs,
    });
  }, [loaded, move]);

  function report(
    { center, zoom, bearing, userInteraction, animated }: ViewStateChangeEvent,
    settled: boolean,
  ) {
    // Android counts some of the app's own animations as the user's.
    const byUser = userInteraction && !(Platform.OS === 'android' && animated);
    if (loaded) onCamera({ centre: center, zoom, bearingDeg: bearing }, { byUser, settled });
  }

  return (
    <MapLibreMap
      mapStyle={style}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onRegionIsChanging={(event) => report(event.nativeEvent, false)}
      onRegionDidChange={(event) => report(event.nativeEvent, true)}
      onPress={(event) => onPress(event.nativeEvent.lngLat)}
      onLongPress={(event) => onLongPress(event.nativeEvent.lngLat)}
    >
      <Camera ref={camera} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {overlays.map((overlay) => (
        <SteadyOverlay key={overlay.id} overlay={overlay} />
      ))}
    </MapLibreMap>
  );
}
