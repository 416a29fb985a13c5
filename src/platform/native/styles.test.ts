import { readFileSync } from 'node:fs';
import path from 'node:path';

import { isExpression } from '@maplibre/maplibre-gl-style-spec';

import { featureLayers, selectionOverlay } from '@core/scene/featureOverlay';
import { fenceLayers } from '@core/scene/fenceOverlay';
import { foundOverlay } from '@core/scene/foundOverlay';
import { goToLayers } from '@core/scene/goToOverlay';
import { positionLook } from '@core/scene/positionOverlay';
import { sheetOverlay } from '@core/scene/sheetOverlay';
import { handleLayers, sketchLayers } from '@core/scene/sketchOverlay';
import { guideLayers, trackLayers } from '@core/scene/trackOverlay';

const ink: any = new Proxy({}, { get: () => '#123456' });
const look = { shape: 'star', color: '#123456', size: 16, labelsFromZoom: 0, pictureIds: [] };

const settings = [
  ...['point', 'line', 'polygon'].flatMap((geometryType) =>
    featureLayers('a', { ...look, geometryType }, [], ink),
  ),
  ...[
    { type: 'Point', coordinates: [0, 0] },
    { type: 'LineString', coordinates: [[0, 0]] },
  ].flatMap((geometry) => selectionOverlay({ name: '', geometry }, ink).layers),
  ...fenceLayers('a', ink),
  ...trackLayers('a', ink.halo),
  ...[goToLayers, handleLayers, sketchLayers, guideLayers].flatMap((build) => build(ink)),
  ...foundOverlay([0, 0], ink).layers,
  ...positionLook(ink, { source: 1 }, true).layers,
  ...sheetOverlay({ pyramid: { tileSize: 512 } }, '').layers,
].flatMap(({ paint, layout }) => Object.entries({ ...paint, ...layout }));

test('every list that starts with text is an expression, since both phones read it as one', () => {
  const lists = settings.filter(
    ([, value]) => Array.isArray(value) && typeof value[0] === 'string',
  );
  expect(lists.map(([name]) => name)).toContain('text-font');
  expect(lists.filter(([, value]) => !isExpression(value))).toEqual([]);
});

test('no value holds a gap, on which the library throws', () => {
  const gaps = settings.filter(([, value]) => JSON.stringify([value]).includes('null'));
  expect(gaps).toEqual([]);
});

test.each([
  'android/src/main/java/org/maplibre/reactnative/components/layer/style/MLRNStyleFactory.kt',
  'ios/components/layer/style/MLRNStyle.m',
])('%s sets every property that the app uses', (file) => {
  const library = path.dirname(require.resolve('@maplibre/maplibre-react-native/package.json'));
  const source = readFileSync(path.join(library, file), 'utf8').toLowerCase();
  expect(settings.filter(([name]) => !source.includes(`"${name.replaceAll('-', '')}"`))).toEqual(
    [],
  );
});
