import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { LANDMARKS, PRACTICE_CENTRE, sheetGrid } from '../../dev/practice/place';
import { culvertsKmz } from '../fixtures/exchange/culverts';
import { appOn, expect, test } from './support/app';

const { lonLatAt, gridAt } = sheetGrid(PRACTICE_CENTRE);
const kmzOf = (culverts) => ({ name: 'Survey.kmz', buffer: Buffer.from(culvertsKmz(culverts)) });

async function sharedBy(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** From the map. */
async function openExport(app, layer: string) {
  await app.button('Back').click();
  await app.tab('Data').click();
  await app.button(`Options for ${layer}`).click();
  await app.button('Export').click();
}

test('acceptance 10: on Free, shapefile export is locked, and a KMZ goes there and back', async ({
  app,
  page,
  browser,
}) => {
  const at = LANDMARKS.flat.position;
  await app.launch();
  await app.pick('Import', kmzOf([{ name: 'Culvert Ø450', at, note: 'Inlet blocked', photos: 2 }]));
  await expect(app.text('1 feature, 2 photos from Survey.kmz.')).toBeVisible();
  await app.button('Done').click();
  await app.map.ready();
  await expect(async () => {
    await app.map.tap(at);
    await app.button('Edit').click({ timeout: 1000 });
  }).toPass();
  await app.field('Note').fill('Cleared <by hand> & photographed');
  await app.field('Diameter').fill('600');
  await app.button('Save').click();
  await expect(app.text('Saved Culvert Ø450.')).toBeVisible();

  await openExport(app, 'Culverts');
  await expect(app.button(/^Shapefile/)).toContainText('Pro');
  await app.look('export');
  const kmz = await sharedBy(page, app.button(/^KML/));
  expect(kmz.name).toBe('Culverts.kmz');
  await app.button('Export everything').click();
  await app.button(/^Shapefile/).click();
  await expect(page).toHaveURL(/\/plans\?tool=shapefile/);

  await app.button('Back').click();
  await app.tab('Settings').click();
  const archive = await sharedBy(page, app.button(/^Export all data/));

  await test.step('another phone takes the KMZ, and the archive twice', async () => {
    const otherPage = await browser.newPage();
    const other = appOn(otherPage);
    await other.launch();
    await other.pick('Import', kmz);
    await other.button('Done').click();
    await other.button('Back').click();
    await other.pick('Import', archive, archive);
    await expect(other.text(/^1 feature, 2 photos from Backsight/)).toBeVisible();
    await expect(other.text(/^Nothing new from .* 1 item was on this phone already/)).toBeVisible();
    await other.look('restored');
    await other.button('Done').click();
    await other.tab('Data').click();
    const layers = otherPage.getByRole('button', { name: 'Culverts 1 point · 2 photos' });
    await expect(layers).toHaveCount(2);
    await other.button('Export everything').click();
    await other.button(/^CSV/).click();
    const files = unzipSync((await sharedBy(otherPage, other.button(/^Table and photos/))).buffer);
    const rows = strFromU8(files['Field data.csv']).split('\r\n').slice(1, -1);
    expect(rows).toEqual(
      Array(2).fill(
        expect.stringContaining('Culvert Ø450,Cleared <by hand> & photographed,001,600,Poor'),
      ),
    );
    const photos = Object.keys(files).filter((name) => name.endsWith('.png'));
    expect(new Set(photos.map((name) => files[name].join())).size).toBe(2);
    expect(photos).toHaveLength(4);
    await otherPage.close();
  });
});

test('a surveyor’s file is asked about, lands on the sheet, and leaves in the sheet’s grid', async ({
  app,
  page,
}) => {
  const [east, north] = gridAt(LANDMARKS.flat.point).map(Math.round);
  const rows = [
    `1,${north}.25,${east}.50,912.4,${'Iron pipe. '.repeat(30)}`,
    `2,${north + 90}.75,${east + 60}.10,915.0,EP`,
    '3,,,,Not found',
  ];
  await page.setViewportSize({ width: 360, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch({ account: { plan: 'pro' } });
  await app.openPracticeSheet();
  await app.button('Back').click();
  await app.pick('Import', { name: 'Control.txt', buffer: Buffer.from(rows.join('\r\n')) });
  await expect(app.button('Northing: Column 2')).toBeVisible();
  await app.look('columns');
  await app.button('Next: coordinate system').click();
  await app.field('Name, place or EPSG code').fill('32610');
  await app.button(/^WGS 84 \/ UTM zone 10N/).click();
  await app.button('Use this system').click();
  await expect(app.text('Row 3 “3”')).toBeVisible();
  await app.map.ready();
  await app.look('imported');
  await app.button('Done').click();

  await openExport(app, 'Control');
  await app.button(/^Shapefile/).click();
  await app.look('export-grid');
  await app.button(/^WGS 84 \/ UTM zone 10N/).click();
  await expect(app.text(/1 text in “note” cut to 254 bytes/)).toBeVisible();
  await app.look('export-warnings');
  const shp = Buffer.from(
    unzipSync((await sharedBy(page, app.button('Share'))).buffer)['Control.shp'],
  );
  expect([shp.readDoubleLE(112), shp.readDoubleLE(120)]).toEqual([
    expect.closeTo(east + 0.5),
    expect.closeTo(north + 0.25),
  ]);

  await app.button('Export everything').click();
  const geoPackage = await sharedBy(page, app.button(/^GeoPackage/));
  await app.tab('Library').click();
  await app.pick('Import', geoPackage);
  await expect(app.text('2 features from Field data.gpkg.')).toBeVisible();
});

test('a field report shows thirty numbered features on the sheet, with text kept as text', async ({
  app,
  page,
  context,
}) => {
  const { lake } = LANDMARKS;
  const names = [
    'Lake outlet',
    '<script>alert(1)</script>',
    '涵洞 三号',
    'عبّارة رقم ٤',
    'Труба №5 😀',
    'ท่อระบายน้ำ',
  ];
  const culverts = Array.from({ length: 30 }, (_, index) => ({
    name: names[index] ?? `Culvert ${index + 1}`,
    at: index
      ? lonLatAt(index > 24 ? [300 + index, 400] : [90 + ((index * 83) % 400), 130 + index * 19])
      : lake.position,
    note:
      index % 3
        ? ''
        : 'Inlet half blocked by gravel & <b>brush</b>.\nClear before the autumn rains.',
    photos: [2, 0, 1, 5, 0, 3][index % 6],
  }));
  await app.launch();
  await app.openPracticeSheet();
  await app.button('Back').click();
  await app.pick('Import', kmzOf(culverts));
  await app.button('Done').click();
  await openExport(app, 'Culverts');
  await app.button(/^Field report/).click();

  const html = await page.locator('#printed').getAttribute('srcdoc', { timeout: 60_000 });
  const report = await context.newPage();
  await report.setContent(html);
  await expect(report.locator('h2')).toHaveText(
    culverts.map(({ name }, index) => `${index + 1}${name}`),
  );
  await expect(report.locator('section').first()).toContainText(
    /Position44\.3.*Accuracy.*14 May 2026.*Asset number001.*<b>brush<\/b>/,
  );
  await expect(report.locator('figure img')).toHaveCount(55);
  await expect(report.locator('svg circle.plate')).toHaveCount(30);
  const underFirst = await report.evaluate(() => {
    const sheet = document.querySelector<HTMLImageElement>('.overview img');
    const [frame, dot] = [sheet, document.querySelector('.dot')].map((each) =>
      each.getBoundingClientRect(),
    );
    const scale = sheet.naturalWidth / frame.width;
    const pen = new OffscreenCanvas(1, 1).getContext('2d');
    pen.drawImage(
      sheet,
      (frame.x - dot.x - dot.width / 2) * scale,
      (frame.y - dot.y - dot.height / 2) * scale,
    );
    return [...pen.getImageData(0, 0, 1, 1).data];
  });
  lake.rgb.forEach((value, channel) =>
    expect(Math.abs(underFirst[channel] - value)).toBeLessThan(12),
  );

  const path = process.env.SHOTS && `${process.env.SHOTS}/report.pdf`;
  const pages = (await report.pdf({ format: 'A4', path }))
    .toString('latin1')
    .match(/\/Type \/Page\b/g);
  expect(pages.length).toBeGreaterThan(8);
});
