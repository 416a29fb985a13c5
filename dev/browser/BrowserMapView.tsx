import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol, Map as GlMap, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LonLat } from '@core/geo/types';
import { MAX_ZOOM } from '@core/scene/camera';
import type { MapViewProps } from '@platform/mapView';

import { overlayDrawer } from './drawOverlays';

const LONG_PRESS_MS = 600;

/** Fetched at start-up, because a phone has its map library with the network off. */
export async function loadMapWorker(): Promise<void> {
  addProtocol('pmtiles', new Protocol().tile);
  setWorkerUrl(URL.createObjectURL(await (await fetch('/maplibre-gl-worker.mjs')).blob()));
}

export function BrowserMapView(props: MapViewProps) {
  const { overlays, move } = props;
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<{ map: GlMap; draw: ReturnType<typeof overlayDrawer> }>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { baseStyle, initialCamera } = latest();
    const map = new GlMap({
      container: container.current,
      style: baseStyle as never,
      center: initialCamera.centre,
      zoom: initialCamera.zoom,
      bearing: initialCamera.bearingDeg,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      attributionControl: false,
      // A fade would redraw the map for a third of a second at every fix.
      fadeDuration: 0,
    });
    for (const type of ['move', 'moveend'] as const) {
      map.on(type, ({ originalEvent }) => {
        const camera = {
          centre: map.getCenter().toArray(),
          zoom: map.getZoom(),
          bearingDeg: map.getBearing(),
        };
        latest().onCamera(camera, { byUser: Boolean(originalEvent), settled: type === 'moveend' });
      });
    }
    let pressedAt = 0;
    map.on('mousedown', ({ originalEvent }) => (pressedAt = originalEvent.timeStamp));
    map.on('click', ({ lngLat, originalEvent }) => {
      const at: LonLat = lngLat.toArray();
      if (originalEvent.timeStamp - pressedAt > LONG_PRESS_MS) latest().onLongPress(at);
      else latest().onPress(at);
    });
    map.on('contextmenu', ({ lngLat }) => latest().onLongPress(lngLat.toArray()));
    map.once('style.load', () => setLoaded({ map, draw: overlayDrawer(map) }));
    // Browser tests ask the map where things are drawn.
    Object.assign(globalThis, { glMap: map });
    return () => map.remove();
  }, []);

  useEffect(() => loaded?.draw(overlays), [loaded, overlays]);
  useEffect(() => {
    if (!loaded || !move) return;
    const { map } = loaded;
    const { centre, zoom = map.getZoom(), bearingDeg = map.getBearing(), durationMs } = move;
    map.easeTo({ center: centre, zoom, bearing: bearingDeg, duration: durationMs });
  }, [loaded, move]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
