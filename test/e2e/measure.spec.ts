import { travel } from '@core/geo/sphere';

import { PRACTICE_CENTRE } from '../../dev/practice/place';
import { expect, test } from './support/app';
import { expectFigures } from './support/figures';

const at = (eastM, northM) => travel(travel(PRACTICE_CENTRE, 90, eastM), 0, northM);
const CORNERS = [at(-50, -70), at(50, -70), at(50, 30), at(-50, 30)];

async function drag({ app, page }, from, to) {
  const [start, end] = [await app.map.pointOf(from), await app.map.pointOf(to)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await page.mouse.up();
}

async function openMeasure({ app, page }) {
  await page.goto('/map');
  await app.map.ready();
  await app.button('Measure').click();
  // A tap lands on a whole pixel: two to the metre, with no corner on a pixel's edge.
  await app.map.panTo(at(-0.125, 0.125), 16.7708);
}

test('acceptance 5: a 100 m square is 1.00 ha, 400 m round and 4.8 min on foot', async ({
  app,
  page,
}) => {
  await app.launch({ gps: { at: at(0, -20), noiseM: 0 } });
  await openMeasure({ app, page });
  await app.map.tap(CORNERS[0]);
  await expectFigures(page, 'Distance: –');
  await expect(app.button('Save')).toBeDisabled();
  await app.look('measure-begun');
  for (const corner of CORNERS.slice(1)) await app.map.tap(corner);
  await expectFigures(page, 'Distance: 300 m', 'Last bearing: 270° true');
  await app.map.tap(CORNERS[0]);
  await expectFigures(page, 'Area: 1.00 ha', 'Perimeter: 400 m', 'Time: 4.8 min');
  await app.look('measure');

  await app.radio('Bike 15 km/h').click();
  await expectFigures(page, 'Time: 1.6 min');
  await app.radio('Custom').click();
  await app.field('Speed (km/h)').fill('0');
  await app.button('Use this speed').click();
  await expect(app.text('Type a speed from')).toBeVisible();
  await app.field('Speed (km/h)').fill('2,5');
  await app.button('Use this speed').click();
  await expectFigures(page, 'Time: 9.6 min');

  await drag({ app, page }, CORNERS[2], at(50, -20));
  await expectFigures(page, 'Area: 0.75 ha');
  await drag({ app, page }, CORNERS[3], at(85, -50));
  await expect(app.text('The sides cross')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Undo').click({ clickCount: 2 });
  await app.map.tap(CORNERS[1]);
  await app.button('Remove this point').click();
  await expectFigures(page, 'Area: 0.50 ha');

  await app.launch({ gps: { at: CORNERS[1] } });
  await openMeasure({ app, page });
  await app.button('Add my position').click();
  await expectFigures(page, 'Area: 1.00 ha');
  await app.button('Save').click();
  await app.field('Name').fill('Plot A');
  await app.look('measure-save');
  await app.button('Save').click();
  await expect(app.text('Saved “Plot A” in Areas.')).toBeVisible();

  await app.map.tap(at(0, -20));
  await app.button('Reshape').click();
  await expectFigures(page, 'Points: 4');
  await app.map.panTo(PRACTICE_CENTRE, 16.7708);
  await drag({ app, page }, at(0, 30), at(0, 50));
  await expectFigures(page, 'Points: 5', 'Area: 1.10 ha');
  await app.look('reshape');
  await app.button('Save').click();
  await expect(app.text('Shape saved.')).toBeVisible();
  await app.map.tap(at(0, 40));
  await expect(app.button('Reshape')).toBeVisible();
  await expect(app.text(/1.10 ha/)).toBeVisible();
});
