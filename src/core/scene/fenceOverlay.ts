import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, Geometry } from 'geojson';

import { anchorOf, geometryTypeOf, lonLatOf, pathsOf } from '@core/features/geometry';
import { ringAround } from '@core/geo/circle';
import { unbrokenPath } from '@core/geo/path';
import { travel } from '@core/geo/sphere';
import type { FenceShape } from '@core/model/geofence';

import { MAX_ZOOM, metresPerPoint } from './camera';
import { LABEL_FONTS, labelText } from './labels';
import type { Overlay, OverlayLayer } from './overlay';

/** Magenta, as charts mark restricted areas. It shows on paper and on the dark world outline. */
export const FENCE_COLOUR = '#C2187A';

/** A watched fence is tinted, with a bold edge; any other is only a thin grey outline. */
export function fenceLayers(
  id: string,
  ink: { on: string; off: string; halo: string },
): OverlayLayer[] {
  const ifWatched = (on: string | number, off: string | number): ExpressionSpecification => [
    'case',
    ['get', 'watched'],
    on,
    off,
  ];
  const colour = ifWatched(ink.on, ink.off);
  const area: ExpressionSpecification = ['!', ['any', ['has', 'widthPt'], ['has', 'label']]];
  const slot = 'areas';
  return [
    {
      id: `${id}-fill`,
      slot,
      type: 'fill',
      filter: area,
      paint: { 'fill-color': colour, 'fill-opacity': ifWatched(0.16, 0) },
    },
    {
      id: `${id}-corridor`,
      slot,
      type: 'line',
      filter: ['has', 'widthPt'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colour,
        'line-opacity': 0.22,
        'line-width': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          ['get', 'widthPt'],
          MAX_ZOOM,
          ['*', ['get', 'widthPt'], 2 ** MAX_ZOOM],
        ],
      },
    },
    {
      id: `${id}-halo`,
      slot,
      type: 'line',
      filter: area,
      paint: { 'line-color': ink.halo, 'line-width': ifWatched(5, 3) },
    },
    {
      id: `${id}-edge`,
      slot,
      type: 'line',
      filter: area,
      paint: { 'line-color': colour, 'line-width': ifWatched(3, 1.5), 'line-dasharray': [3, 1.5] },
    },
    {
      id: `${id}-name`,
      slot,
      type: 'symbol',
      filter: ['has', 'label'],
      minzoom: 13,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': LABEL_FONTS,
        'text-size': 13,
        'text-anchor': 'top',
        'text-offset': [0, 0.4],
      },
      paint: { 'text-color': ink.on, 'text-halo-color': ink.halo, 'text-halo-width': 2 },
    },
  ];
}

type DrawnFence = FenceShape & { watched: boolean; name?: string };

function featuresOf({ geometry, radiusM, watched }: DrawnFence): Feature[] {
  const feature = (drawn: Geometry, more = {}): Feature => ({
    type: 'Feature',
    properties: { watched, ...more },
    geometry: drawn,
  });
  const unbroken = (paths: number[][][]) => paths.map((path) => unbrokenPath(path.map(lonLatOf)));
  const paths = unbroken(pathsOf(geometry));
  if (geometryTypeOf(geometry) === 'point') {
    const coordinates = paths.flat().map((centre) => [ringAround(centre, radiusM)]);
    return [feature({ type: 'MultiPolygon', coordinates })];
  }
  const features: Feature[] = [];
  if (geometry.type === 'Polygon') features.push(feature({ ...geometry, coordinates: paths }));
  if (geometry.type === 'MultiPolygon')
    features.push(feature({ ...geometry, coordinates: geometry.coordinates.map(unbroken) }));
  if (radiusM > 0) {
    const widthPt = (2 * radiusM) / metresPerPoint({ centre: anchorOf(geometry), zoom: 0 });
    features.push(feature({ type: 'MultiLineString', coordinates: paths }, { widthPt }));
  }
  return features;
}

/** A circle's name hangs below it, clear of the placemark that is often at its centre. */
function nameOf({ name, geometry, radiusM }: DrawnFence): Feature[] {
  if (!name) return [];
  const coordinates = travel(anchorOf(geometry), 180, radiusM);
  return [
    {
      type: 'Feature',
      properties: { label: labelText(name) },
      geometry: { type: 'Point', coordinates },
    },
  ];
}

export const fenceSource = (fences: DrawnFence[]): Overlay['source'] => ({
  type: 'geojson',
  data: {
    type: 'FeatureCollection',
    features: [...fences.flatMap(featuresOf), ...fences.flatMap(nameOf)],
  },
});
