import { bboxContains } from '@core/geo/bbox';
import { mapInk } from '@ui/tokens';

import { styleErrors } from '../../../test/support/style';
import { toGround } from './camera';
import { foundOverlay } from './foundOverlay';
import { onlineOverlay, tileWindow } from './onlineOverlay';

const view = { centre: [-121.75, 44.35], zoom: 14, bearingDeg: 30, width: 390, height: 700 };

test('online tiles and a search result make a valid style', () => {
  const source = { tileUrlTemplate: 'https://tiles.test/{z}/{x}/{y}', minZoom: 2, maxZoom: 17 };
  expect(styleErrors(onlineOverlay(source), foundOverlay([1, 2], mapInk))).toEqual([]);
});

test.each([view.centre, [179.999, -16]])('the window at %d, %d holds the screen', (...centre) => {
  const here = { ...view, centre };
  for (const x of [0, 390])
    for (const y of [0, 700])
      expect(bboxContains(tileWindow(here).bbox, toGround(here, [x, y]))).toBe(true);
  expect(bboxContains(tileWindow(here).bbox, [0, centre[1]])).toBe(false);
});

test('a step does not change the window', () => {
  expect(tileWindow({ ...view, centre: [-121.75001, 44.35001] })).toEqual(tileWindow(view));
});
