import type { ExpressionSpecification as Expression } from '@maplibre/maplibre-gl-style-spec';
import type { Position } from 'geojson';

import { attributeOf, attributeText } from '@core/features/attributes';
import { bboxOf, geometryTypeOf } from '@core/features/geometry';
import { SHAPES } from '@core/features/symbols';
import type { Tally } from '@core/features/tally';
import { nearestTurn } from '@core/geo/angles';
import { unwrapBbox } from '@core/geo/bbox';
import type { Feature, Geometry } from '@core/model/feature';
import type { Layer, LayerSymbol } from '@core/model/layer';
import { SYMBOL_PX } from '@core/model/symbolSet';

import { fitCamera } from './camera';
import { LABEL_FONTS, labelText } from './labels';
import type { Overlay, OverlayLayer } from './overlay';

/** A shape's box of 24 is this wide in its image. */
export const SHAPE_PX = 48;
/** A picture needs more room than a plain shape to be told apart. */
const PICTURE_SCALE = 1.7;

/** Coordinates are rounded at a source's last zoom: to 5 mm at this one. */
const SOURCE_ZOOM = 20;
const LABELS_LAID_OUT = 1000;

interface Ink {
  ink: string;
  halo: string;
}

/** A geometry that crosses the antimeridian, with longitudes that run on past it. */
function drawable(geometry: Geometry): Geometry {
  if (geometry.type === 'Point') return geometry;
  const [west, , east] = unwrapBbox(bboxOf(geometry));
  if (east <= 180) return geometry;
  const unbreak = (nested: unknown[]): unknown[] =>
    typeof nested[0] === 'number'
      ? [nearestTurn(nested[0], (west + east) / 2), nested[1]]
      : (nested as Position[]).map(unbreak);
  return { type: geometry.type, coordinates: unbreak(geometry.coordinates) } as Geometry;
}

/** Only what drawing needs. The layer's own look is in the style, so restyling sends no data. */
export function featureSource(features: readonly Feature[], labelKey?: string): Overlay['source'] {
  const drawn = features.map((feature) => ({
    type: 'Feature' as const,
    geometry: drawable(feature.geometry),
    properties: {
      id: feature.id,
      label: labelText(
        labelKey === undefined ? feature.name : attributeText(attributeOf(feature, labelKey)),
      ),
      ...feature.symbol,
    },
  }));
  return {
    type: 'geojson',
    maxzoom: SOURCE_ZOOM,
    data: { type: 'FeatureCollection', features: drawn },
  };
}

/** The zoom from which a layer is labelled: where a screenful is few enough to lay out quickly. */
export function labelZoom({ count, bbox }: Pick<Tally, 'count' | 'bbox'>): number {
  if (!bbox || count <= LABELS_LAID_OUT) return 0;
  const whole = fitCamera(bbox, { width: 1000, height: 1000 }).zoom;
  return Math.min(18, Math.ceil(whole + Math.log2(count / LABELS_LAID_OUT) / 2));
}

export interface LayerLook extends Pick<Layer, 'geometryType'>, LayerSymbol {
  /** Null for no labels. */
  labelsFromZoom: number | null;
  /** The custom symbols that exist. Any other unknown shape is drawn as a circle. */
  pictureIds: readonly string[];
}

export function featureLayers(
  id: string,
  { geometryType, shape, color, size, labelsFromZoom, pictureIds }: LayerLook,
  hiddenIds: readonly string[],
  { ink, halo }: Ink,
): OverlayLayer[] {
  const among = (value: Expression, list: readonly string[]): Expression => [
    'in',
    value,
    ['literal', [...list]],
  ];
  const filter: Expression = ['!', among(['get', 'id'], hiddenIds)];
  const colour: Expression = ['to-color', ['coalesce', ['get', 'color'], color]];
  const image: Expression = ['to-string', ['coalesce', ['get', 'shape'], shape]];
  const cutShapes = Object.keys(SHAPES).filter((name) => name !== 'circle');
  const icons = (name: string, names: readonly string[], scale: number) => ({
    id: `${id}/${name}`,
    slot: 'points' as const,
    type: 'symbol' as const,
    filter: ['all', filter, among(image, names)] satisfies Expression,
    layout: {
      'icon-image': image,
      'icon-size': scale,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  });
  const stroke = (slot: 'lines' | 'areas', width: number) =>
    [halo, colour].map((paint, index): OverlayLayer => ({
      id: `${id}/${index ? 'line' : 'casing'}`,
      slot,
      type: 'line',
      filter,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': paint, 'line-width': index ? width : width + 2.5 },
    }));

  const marks: Record<Layer['geometryType'], OverlayLayer[]> = {
    point: [
      {
        id: `${id}/dots`,
        slot: 'points',
        type: 'circle',
        filter: ['all', filter, ['!', among(image, [...cutShapes, ...pictureIds])]],
        paint: {
          'circle-radius': size / 2.4,
          'circle-color': colour,
          'circle-stroke-width': size / 10,
          'circle-stroke-color': halo,
        },
      },
      {
        ...icons('shapes', cutShapes, size / SHAPE_PX),
        paint: { 'icon-color': colour, 'icon-halo-color': halo, 'icon-halo-width': size / 11 },
      },
      icons('pictures', pictureIds, (PICTURE_SCALE * size) / SYMBOL_PX),
    ],
    line: stroke('lines', size / 5),
    polygon: [
      {
        id: `${id}/fill`,
        slot: 'areas',
        type: 'fill',
        filter,
        paint: { 'fill-color': colour, 'fill-opacity': 0.2 },
      },
      ...stroke('areas', size / 7),
    ],
  };
  if (labelsFromZoom === null) return marks[geometryType];

  const labels: OverlayLayer = {
    id: `${id}/labels`,
    slot: 'points',
    type: 'symbol',
    filter,
    minzoom: labelsFromZoom,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONTS,
      'text-size': 14,
      ...(geometryType === 'line' && { 'symbol-placement': 'line', 'text-offset': [0, -1] }),
      ...(geometryType === 'point' && {
        'text-anchor': 'left',
        'text-justify': 'left',
        'text-offset': [(size + 20) / 28, 0],
      }),
    },
    paint: { 'text-color': ink, 'text-halo-color': halo, 'text-halo-width': 2 },
  };
  if (geometryType !== 'point') return [...marks[geometryType], labels];

  // Labels avoid only icons, so an unseen one keeps them off each neighbouring point.
  const clearings: OverlayLayer = {
    id: `${id}/clearings`,
    slot: 'points',
    type: 'symbol',
    filter,
    minzoom: labelsFromZoom,
    layout: {
      'icon-image': 'square',
      'icon-size': size / SHAPE_PX / 2,
      'icon-allow-overlap': true,
    },
    paint: { 'icon-opacity': 0 },
  };
  return [labels, ...marks.point, clearings];
}

/** A ring round a selected point, or a line along each side of a line or outline. */
export function selectionOverlay(feature: Feature, { ink, halo }: Ink): Overlay {
  const isPoint = geometryTypeOf(feature.geometry) === 'point';
  const id = isPoint ? 'selected-point' : 'selected-path';
  const layers = [halo, ink].map((colour, index): OverlayLayer => {
    const [width, gap] = index ? [2.5, 1.5] : [5.5, 0];
    const common = { id: `${id}/${index}`, slot: 'tools' } as const;
    return isPoint
      ? {
          ...common,
          type: 'circle',
          paint: {
            'circle-radius': 10 + gap,
            'circle-opacity': 0,
            'circle-stroke-width': width,
            'circle-stroke-color': colour,
          },
        }
      : {
          ...common,
          type: 'line',
          paint: { 'line-color': colour, 'line-width': width - 0.5, 'line-gap-width': 4 + 2 * gap },
        };
  });
  return { id, source: featureSource([feature]), layers };
}
