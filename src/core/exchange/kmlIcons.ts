import { isShape, type Shape } from '@core/features/symbols';

/** The icon of Google Earth's own set that is nearest to each shape. */
const ICONS: Record<Shape, string> = {
  circle: 'placemark_circle',
  square: 'placemark_square',
  triangle: 'triangle',
  diamond: 'open-diamond',
  hexagon: 'polygon',
  star: 'star',
  plus: 'cross-hairs',
  cross: 'forbidden',
};
const SHAPES_BY_ICON = new Map(Object.entries(ICONS).map(([shape, icon]) => [icon, shape]));

export const iconOfShape = (shape: string): string =>
  `https://maps.google.com/mapfiles/kml/shapes/${ICONS[isShape(shape) ? shape : 'circle']}.png`;

export function shapeOfIcon(href: string): string | undefined {
  const name = href.slice(href.lastIndexOf('/') + 1).replace('.png', '');
  return SHAPES_BY_ICON.get(name) ?? /square|diamond|triangle|star(?!t)/.exec(name)?.[0];
}
