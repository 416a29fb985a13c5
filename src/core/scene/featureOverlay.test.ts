import { readFileSync } from 'node:fs';

import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { mapInk } from '@ui/tokens';

import { styleErrors } from '../../../test/support/style';
import { featureLayers, featureSource, labelZoom, selectionOverlay } from './featureOverlay';
import { labelText } from './labels';

const look = {
  geometryType: 'point',
  shape: 'star',
  color: '#B8430B',
  size: 18,
  labelsFromZoom: 0,
  pictureIds: ['sign'],
} as const;
const feature = (type, coordinates) =>
  ({ id: 'a', name: 'Gate', attributes: { Width: 3 }, geometry: { type, coordinates } }) as any;
const drawn = (source) => source.data.features[0];

test('every kind of layer, and the selection, make a valid style', () => {
  const [point, line] = [
    feature('Point', [7, 46]),
    feature('LineString', [
      [7, 46],
      [8, 46],
    ]),
  ];
  const overlays = (['point', 'line', 'polygon'] as const).map((geometryType, index) => ({
    id: geometryType,
    source: featureSource([point]),
    layers: featureLayers(geometryType, { ...look, geometryType }, index ? ['a'] : [], mapInk),
  }));
  expect(
    styleErrors(...overlays, selectionOverlay(point, mapInk), selectionOverlay(line, mapInk)),
  ).toEqual([]);
});

test('a point is drawn by exactly one mark, a circle if its symbol is gone, and none once outdated', () => {
  const layers = featureLayers('x', { ...look, labelsFromZoom: null }, ['old'], mapInk);
  const marks = (properties) =>
    layers
      .filter(({ filter }: any) =>
        featureFilter(filter, 'filter').filter({ zoom: 10 }, { type: 1, properties }),
      )
      .map(({ id }) => id);
  expect(
    [{}, { shape: 'circle' }, { shape: 'sign' }, { shape: 'deleted' }, { id: 'old' }].map((own) =>
      marks({ id: 'a', ...own }),
    ),
  ).toEqual([['x/shapes'], ['x/dots'], ['x/pictures'], ['x/dots'], []]);
});

test('a source carries the chosen label, and lines that cross the antimeridian unbroken', () => {
  const line = feature('LineString', [
    [179, 0],
    [-179, 0],
  ]);
  expect(drawn(featureSource([line], 'Width'))).toMatchObject({
    properties: { label: '3' },
    geometry: {
      coordinates: [
        [179, 0],
        [181, 0],
      ],
    },
  });
  expect(drawn(featureSource([line])).properties).toEqual({ id: 'a', label: 'Gate' });
});

test('whatever a name holds, its label asks only for glyph ranges that ship', () => {
  const ranges = unzipSync(readFileSync('assets/generated/glyphs.zip'));
  expect(ranges['1024-1279.pbf'].length).toBeGreaterThan(10_000);
  expect(labelText('Дуб 🌳\n北 1')).toBe('Дуб 北 1');
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100, size: 'max' }), (name) =>
      [...labelText(name)].every((character) => {
        const start = character.codePointAt(0)! & ~255;
        return ranges[`${start}-${start + 255}.pbf`].length > 0;
      }),
    ),
    { seed: 1 },
  );
});

test('a dense layer is labelled only from closer in', () => {
  const zooms = [500, 5000, 50_000].map((count) => labelZoom({ count, bbox: [7, 46, 7.1, 46.1] }));
  expect(zooms).toEqual([0, 13, 15]);
});
