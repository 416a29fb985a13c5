import { createStore } from 'zustand/vanilla';

import { wrap180 } from '@core/geo/angles';
import type { Bbox, LonLat } from '@core/geo/types';
import { type Camera, type CameraMove, type Size, type Viewport } from '@core/scene/camera';
import { cameraOn, openingCamera } from '@core/scene/framing';
import type { Base } from '@state/base';
import type { Position } from '@state/position';

import { type Library, shownFrame } from './library';

export type Follow = 'off' | 'position' | 'heading';

interface State {
  /** Null shows the world outline alone. */
  mapId: string | null;
  /** The tool whose panel is open in place of the toolbar. */
  tool: string | null;
  follow: Follow;
  /** Changes at every frame of a gesture. Null while no map is on screen. */
  viewport: Viewport | null;
  /** The viewport when the map last came to rest. */
  resting: Viewport | null;
  move: CameraMove | null;
}

const EASE_MS = 400;

/** Which map is open, where its camera is, and whether that follows the user. */
export function createMapView({ position, notices }: Base & Position, library: Library) {
  const store = createStore<State>(() => ({
    mapId: null,
    tool: null,
    follow: 'off',
    viewport: null,
    resting: null,
    move: null,
  }));
  /** What to show first, asked for before the map was on screen. */
  let wanted: LonLat | Bbox | null = null;
  /** The zoom that the last move is heading for, so that a fix on the way does not cut it short. */
  let aimedZoom: number | undefined;

  const sheet = () => shownFrame(library.getState(), store.getState().mapId)?.sheet;

  function moveTo(
    move: Omit<CameraMove, 'durationMs'>,
    follow: Follow,
    durationMs = EASE_MS,
  ): void {
    aimedZoom = move.zoom ?? aimedZoom;
    store.setState({ follow, move: { ...move, zoom: aimedZoom, durationMs } });
  }

  function opening(size: Size): { camera: Camera; follow: Follow } {
    const { camera, onUser } = openingCamera(sheet(), position.getState().fix?.at, size);
    return { camera, follow: onUser ? 'position' : 'off' };
  }

  function reframe(): void {
    const { viewport } = store.getState();
    if (!viewport) return;
    const { camera, follow } = opening(viewport);
    moveTo(camera, follow, 0);
  }

  function keepUp(follow: Follow, closeIn: boolean): void {
    const { fix, headingDeg } = position.getState();
    const { viewport } = store.getState();
    if (!fix || !viewport) return store.setState({ follow });
    const zoom = closeIn ? cameraOn(fix.at, viewport, sheet(), viewport.zoom).zoom : undefined;
    moveTo(
      { centre: fix.at, zoom, bearingDeg: follow === 'heading' ? (headingDeg ?? undefined) : 0 },
      follow,
    );
  }

  position.subscribe(({ fix, headingDeg }, before) => {
    const { follow, viewport } = store.getState();
    const turned = follow === 'heading' && headingDeg !== before.headingDeg;
    const moved = fix?.at[0] !== before.fix?.at[0] || fix?.at[1] !== before.fix?.at[1];
    if (viewport && follow !== 'off' && (moved || turned)) keepUp(follow, !before.fix);
  });

  library.subscribe((now, before) => {
    const { mapId } = store.getState();
    if (mapId !== null && !now.maps[mapId]) return store.setState({ mapId: null });
    if (sheet()?.frameKey !== shownFrame(before, mapId)?.sheet.frameKey) reframe();
  });

  return {
    ...store,

    open(mapId: string | null): void {
      const changed = mapId !== store.getState().mapId;
      store.setState({ mapId });
      if (changed) reframe();
      if (mapId !== null)
        void notices.attempt(() => library.update(mapId, { openedAt: Date.now() }));
    },

    /** The map view has room on screen. The first call settles where it opens. */
    resize(size: Size): void {
      const { viewport: before, follow: following } = store.getState();
      const { camera, follow } = before
        ? { camera: before, follow: following }
        : wanted
          ? { camera: cameraOn(wanted, size, sheet()), follow: 'off' as const }
          : opening(size);
      wanted = null;
      const viewport = { ...camera, ...size };
      store.setState({ viewport, resting: viewport, follow });
    },

    close(): void {
      aimedZoom = undefined;
      store.setState({ viewport: null, resting: null, move: null, tool: null, follow: 'off' });
    },

    cameraMoved(
      { centre, ...camera }: Camera,
      { byUser, settled }: { byUser: boolean; settled: boolean },
    ): void {
      const { viewport: before } = store.getState();
      if (!before) return;
      if (byUser) aimedZoom = undefined;
      const viewport: Viewport = { ...before, ...camera, centre: [wrap180(centre[0]), centre[1]] };
      store.setState({
        viewport,
        ...(settled && { resting: viewport }),
        ...(byUser && { follow: 'off', move: null }),
      });
    },

    /** Brings a point or a box into view, now or when the map next comes on screen. */
    show(target: LonLat | Bbox): void {
      const { viewport } = store.getState();
      if (viewport) moveTo(cameraOn(target, viewport, sheet(), aimedZoom ?? viewport.zoom), 'off');
      else wanted = target;
    },

    /** Follows the user, and from then on turns between north up and heading up. */
    locate: () => keepUp(store.getState().follow === 'position' ? 'heading' : 'position', true),

    faceNorth(): void {
      const { viewport, follow } = store.getState();
      if (follow !== 'off') keepUp('position', false);
      else if (viewport) moveTo({ centre: viewport.centre, bearingDeg: 0 }, 'off');
    },

    setTool: (tool: string | null) => store.setState({ tool }),
  };
}
