import { LANDMARKS } from '../../dev/practice/place';
import { expect, test } from './support/app';
import { storedFiles, storedKeys } from './support/storage';

const HERE = LANDMARKS.flat.position;
const PICTURE = 'assets/images/icon.png';

test('acceptance 6: a placemark with two photos and a note survives a restart, and deleting it removes them', async ({
  app,
  page,
}) => {
  const shownPhotos = () =>
    page
      .getByRole('button', { name: /^Photo \d$/ })
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));

  await app.launch({ gps: { at: HERE } });
  await app.openPracticeSheet();
  await expect(page.getByTestId('position-bar')).toContainText('My position');
  await app.button('Placemark').click();
  await app.field('Name').fill('Culvert 14');
  await app.field('Note').fill('Inlet half blocked by gravel');
  await app.button('Camera').click();
  await app.button('Take photo').click();
  await expect(app.text('1 of 10 photos')).toBeVisible();
  await app.look('camera');
  await app.button('Done').click();
  await app.pick('Gallery', PICTURE);
  await expect.poll(shownPhotos).toEqual([900, 1024]);
  await app.look('placemark');
  await app.button('Save').click();
  await expect(app.text('Saved Culvert 14.')).toBeVisible();

  await app.launch();
  await app.tab('Data').click();
  await app.button('Placemarks 1 point · 2 photos').click();
  await app.button(/^Culvert 14/).click();
  await expect(app.button('Edit')).toBeVisible();
  await expect(app.text('Inlet half blocked by gravel')).toBeVisible();
  await expect(app.text(/^±5 m · Internal GPS/)).toBeVisible();
  await expect.poll(shownPhotos).toEqual([900, 1024]);
  await app.map.ready();
  await app.look('feature-card');
  await app.button('Photo 2').click();
  await app.button('Previous photo').click();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 2' })).toBeVisible();
  await app.look('photo');
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 6 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await app.button('Close').click();

  await app.button('Delete').click();
  await app.button('Undo').click();
  await expect(async () => {
    await app.map.tap(HERE);
    expect(await shownPhotos()).toEqual([900, 1024]);
  }).toPass();
  expect(await storedFiles(page, 'photos')).toHaveLength(2);
  await app.button('Delete').click();
  await expect(app.text('Deleted Culvert 14.')).toBeVisible();
  expect(await storedFiles(page, 'photos')).toEqual([]);
  await app.launch();
  expect([await storedFiles(page, 'tmp'), await storedKeys(page, 'field/page/')]).toEqual([[], []]);
});

test('a note is saved despite a poor fix, refused photos, a kill and a full disk', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch({
    gps: { at: HERE, accuracyM: 65 },
    media: { camera: 'denied', gallery: 'denied' },
  });
  await page.goto('/map');
  await expect(page.getByTestId('position-bar')).toContainText('My position');
  await app.button('Placemark').click();
  await app.field('Note').fill('Gate is chained');
  await app.button('Camera').click();
  await expect(app.text('Backsight may not use the camera.')).toBeVisible();
  await app.button('Gallery').click();
  await expect(app.text('Backsight may not open your photos.')).toBeVisible();
  await app.look('placemark-denied');

  await app.launch({ phone: { storage: 'full' } });
  await app.button('Continue').click();
  await app.button('Save').click();
  await expect(page.getByRole('dialog')).toContainText('only ±65 m');
  await app.button('Save anyway').click();
  await expect(app.text('storage is full')).toBeVisible();
  await expect(app.field('Note')).toHaveValue('Gate is chained');
  await app.look('placemark-full');
  await app.turn('phone', { storage: 'roomy' });
  await app.button('Save').click();
  await expect(app.text('Saved Placemark 1.')).toBeVisible();

  await app.tab('Data').click();
  await app.button(/^Placemarks/).click();
  await app.button(/^Placemark 1.+Gate is chained/).click();
  await app.map.ready();
  await app.look('feature-card-small');
  await app.button('Edit').click();
  await app.field('Note').fill('A slip of the thumb');
  await app.button('Close').click();
  await app.button('Discard').click();
  await expect(app.text('Gate is chained')).toBeVisible();
});
