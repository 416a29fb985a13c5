import type { Feature } from '@core/model/feature';
import type { Layer, LayerSymbol } from '@core/model/layer';

/** Each is one closed outline in a box of 24, as SVG points. The map's icons are made from them. */
export const SHAPES = {
  circle: Array.from({ length: 48 }, (_, step) => {
    const angle = (step * Math.PI) / 24;
    return `${(12 + 10 * Math.cos(angle)).toFixed(2)},${(12 + 10 * Math.sin(angle)).toFixed(2)}`;
  }).join(' '),
  square: '3,3 21,3 21,21 3,21',
  triangle: '12,0 23,19.5 1,19.5',
  diamond: '12,0 23,12 12,24 1,12',
  hexagon: '12,1 21.5,6.5 21.5,17.5 12,23 2.5,17.5 2.5,6.5',
  star: '12,0 15.4,7.5 23.6,8.4 17.5,14 19.2,22 12,18 4.8,22 6.5,14 0.4,8.4 8.6,7.5',
  plus: '8.5,1 15.5,1 15.5,8.5 23,8.5 23,15.5 15.5,15.5 15.5,23 8.5,23 8.5,15.5 1,15.5 1,8.5 8.5,8.5',
  cross: '6,1.5 12,7.5 18,1.5 22.5,6 16.5,12 22.5,18 18,22.5 12,16.5 6,22.5 1.5,18 7.5,12 1.5,6',
};
export type Shape = keyof typeof SHAPES;

export const isShape = (name: string): name is Shape => Object.hasOwn(SHAPES, name);

/** Dark enough to stand out on a paper sheet, inside the white rim that every symbol has. */
export const SYMBOL_COLOURS = [
  { label: 'Orange', value: '#B8430B' },
  { label: 'Purple', value: '#7B3FB5' },
  { label: 'Green', value: '#1F6B45' },
  { label: 'Magenta', value: '#C2187A' },
  { label: 'Brown', value: '#7A5A12' },
  { label: 'Teal', value: '#00838F' },
  { label: 'Red', value: '#D11A2A' },
  { label: 'Yellow', value: '#E0A800' },
  { label: 'Navy', value: '#1B3F94' },
  { label: 'Black', value: '#16242A' },
] as const;

export const SYMBOL_SIZES = [
  { label: 'Small', value: 12 },
  { label: 'Medium', value: 18 },
  { label: 'Large', value: 26 },
] as const;

/** Each new layer takes the next colour. */
export const symbolForLayer = (layersBefore: number): LayerSymbol => ({
  shape: 'circle',
  color: (SYMBOL_COLOURS[layersBefore % SYMBOL_COLOURS.length] ?? SYMBOL_COLOURS[0]).value,
  size: SYMBOL_SIZES[1].value,
});

export const symbolOf = (
  { symbol }: Pick<Feature, 'symbol'>,
  { symbol: usual }: Pick<Layer, 'symbol'>,
): LayerSymbol => ({
  shape: symbol?.shape ?? usual.shape,
  color: symbol?.color ?? usual.color,
  size: usual.size,
});
