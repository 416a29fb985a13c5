import { ringAround } from '@core/geo/circle';
import { mapInk } from '@ui/tokens';

import { styleErrors } from '../../../test/support/style';
import { toGround } from './camera';
import { goToLayers, goToSource } from './goToOverlay';
import { handlesOf } from './handles';
import { handleLayers, handleSource, sketchLayers, sketchSource } from './sketchOverlay';

const view = { centre: [180, -17], zoom: 15, bearingDeg: 40, width: 400, height: 600 };
const onScreen = (x, y) => toGround(view, [x, y]);
const vertices = [onScreen(100, 100), onScreen(300, 100), onScreen(300, 150), onScreen(100, 900)];

test('vertices on screen have handles, and so do the middles of sides with room for one', () => {
  const listed = (closed) =>
    handlesOf({ vertices, closed }, view).map(
      ({ kind, index, point }) => `${kind} ${index} at ${point.map(Math.round)}`,
    );
  expect(listed(false)).toEqual([
    'gap 1 at 200,100',
    'gap 3 at 200,525',
    'vertex 0 at 100,100',
    'vertex 1 at 300,100',
    'vertex 2 at 300,150',
  ]);
  expect(listed(true)).toEqual(['gap 4 at 100,500', ...listed(false)]);
});

test('a crowd of vertices has no handles until the map is zoomed in', () => {
  const crowd = { vertices: [100, 110].flatMap((m) => ringAround(view.centre, m)), closed: false };
  expect(handlesOf(crowd, view)).toBeNull();
  expect(handlesOf(crowd, { ...view, zoom: 19, centre: crowd.vertices[0] })).not.toBeNull();
});

test('the sketch and the go-to line make a valid style', () => {
  const shape = { vertices, closed: true };
  const handles = handlesOf(shape, view);
  expect(
    styleErrors(
      { id: 'sketch', source: sketchSource(shape), layers: sketchLayers(mapInk) },
      { id: 'handles', source: handleSource(handles, 1, handles[0]), layers: handleLayers(mapInk) },
      { id: 'go-to', source: goToSource([10, 50], view.centre), layers: goToLayers(mapInk) },
    ),
  ).toEqual([]);
});
