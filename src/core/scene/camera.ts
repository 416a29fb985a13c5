import { nearestTurn, toDegrees, toRadians, wrap180 } from '@core/geo/angles';
import { unwrapBbox } from '@core/geo/bbox';
import type { Bbox, LonLat } from '@core/geo/types';

export interface Camera {
  centre: LonLat;
  /** MapLibre's zoom: the world is 512 points wide at 0. */
  zoom: number;
  bearingDeg: number;
}

/** What is left out stays as it is. */
export interface CameraMove extends Partial<Camera> {
  centre: LonLat;
  durationMs: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** Points from the map view's top left corner. */
export type ScreenPoint = [x: number, y: number];

export const MAX_ZOOM = 22;
const MAX_LATITUDE = 85.051129;
const EQUATOR_M = 40_075_016.686;

const worldSize = (zoom: number): number => 512 * 2 ** zoom;

function toWorld([lon, lat]: LonLat): [number, number] {
  const held = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return [lon / 360, -Math.asinh(Math.tan(toRadians(held))) / (2 * Math.PI)];
}

const fromWorld = (x: number, y: number): LonLat => [
  wrap180(x * 360),
  toDegrees(Math.atan(Math.sinh(-y * 2 * Math.PI))),
];

function turn(x: number, y: number, degrees: number): [number, number] {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [x * cos - y * sin, x * sin + y * cos];
}

export const metresPerPoint = ({ centre, zoom }: Pick<Camera, 'centre' | 'zoom'>): number =>
  (EQUATOR_M * Math.cos(toRadians(centre[1]))) / worldSize(zoom);

/** The zoom at which one point on screen is `metres` on the ground. */
export const zoomForScale = (centre: LonLat, metres: number): number =>
  Math.max(0, Math.min(MAX_ZOOM, Math.log2(metresPerPoint({ centre, zoom: 0 }) / metres)));

export function toScreen(view: Viewport, [lon, lat]: LonLat): ScreenPoint {
  const [centreX, centreY] = toWorld(view.centre);
  const [x, y] = toWorld([nearestTurn(lon, view.centre[0]), lat]);
  const size = worldSize(view.zoom);
  const [right, down] = turn((x - centreX) * size, (y - centreY) * size, -view.bearingDeg);
  return [view.width / 2 + right, view.height / 2 + down];
}

export function toGround(view: Viewport, [x, y]: ScreenPoint): LonLat {
  const [centreX, centreY] = toWorld(view.centre);
  const [east, south] = turn(x - view.width / 2, y - view.height / 2, view.bearingDeg);
  const size = worldSize(view.zoom);
  return fromWorld(centreX + east / size, centreY + south / size);
}

/** The box that holds everything on screen, however the map is turned. */
export function visibleBbox(view: Viewport): Bbox {
  const [x, y] = toWorld(view.centre);
  const reach = Math.hypot(view.width, view.height) / 2 / worldSize(view.zoom);
  const [west, south] = fromWorld(x - reach, y + reach);
  const [east, north] = fromWorld(x + reach, y - reach);
  return reach < 0.5 ? [west, south, east, north] : [-180, south, 180, north];
}

/** North up, with the whole box in view and a margin round it. */
export function fitCamera(bbox: Bbox, { width, height }: Size, closestZoom = MAX_ZOOM): Camera {
  const [west, south, east, north] = unwrapBbox(bbox);
  const [left, bottom] = toWorld([west, south]);
  const [right, top] = toWorld([east, north]);
  const size = Math.min((0.85 * width) / (right - left), (0.75 * height) / (bottom - top));
  return {
    centre: fromWorld((left + right) / 2, (top + bottom) / 2),
    zoom: Math.max(0, Math.min(closestZoom, Math.log2(size / worldSize(0)))),
    bearingDeg: 0,
  };
}
