import { readFile } from 'node:fs/promises';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { pathLengthM } from '@core/geo/measure';
import { travel } from '@core/geo/sphere';

import { PRACTICE_CENTRE as HERE } from '../../dev/practice/place';
import { near } from '../support/fieldData';
import { expect, test } from './support/backEnd';
import { reopen } from './support/reopen';

const figure = (page, label: string) =>
  page.getByRole('group', { name: new RegExp(`^${label}: `) }).last();
const numberIn = async (group) =>
  Number(/: ([\d.]+)/.exec(await group.getAttribute('aria-label'))?.[1]);
const notifications = (page) => page.evaluate(() => globalThis.knobs.notifications.getState());

test('acceptance 4: a 200 m walk in airplane mode is saved within 5% and exports as GPX', async ({
  app,
  page,
}) => {
  await app.launch({ phone: { network: 'off' }, gps: { background: 'denied', noiseM: 0.2 } });
  await app.openPracticeSheet();
  await app.button('Record').click();
  await app.button('Start').click();
  await expect(app.text(/they stop if you or the phone close the app/)).toBeVisible();
  await app.look('record-warning');
  await app.button('Continue without').click();
  await expect.poll(() => notifications(page)).toMatchObject({ ongoing: 'Recording a track' });

  await app.turn('gps', { headingDeg: 20, skipM: 120 });
  await app.turn('gps', { headingDeg: 80, skipM: 80 });
  await expect.poll(() => numberIn(figure(page, 'Distance'))).toBeGreaterThan(190);
  await app.look('recording');
  await app.button('Hold to stop').hover();
  await page.mouse.down();
  await expect(app.button('Follow')).toBeVisible();
  await page.mouse.up();
  expect(Math.abs((await numberIn(figure(page, 'Distance'))) - 200)).toBeLessThan(10);
  await expect(page.getByRole('img', { name: /Elevation profile/ })).toBeVisible();
  expect((await notifications(page)).ongoing).toBeNull();
  await app.look('track');

  await app.button('Export').click();
  const download = page.waitForEvent('download');
  await app.button(/^GPX/).click();
  const xml = await readFile(await (await download).path(), 'utf8');
  expect(XMLValidator.validate(xml)).toBe(true);
  const { gpx } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml);
  expect(gpx).toMatchObject({ version: '1.1', xmlns: 'http://www.topografix.com/GPX/1/1' });
  const points = gpx.trk.trkseg.trkpt;
  expect(points[0]).toMatchObject({ ele: expect.any(Number), time: expect.stringMatching(/Z$/) });
  expect(Math.abs(pathLengthM(points.map(({ lon, lat }) => [+lon, +lat])) - 200)).toBeLessThan(10);
});

test('a boundary walk outlives a kill, is followed back, and becomes an area', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tab('Data').click();
  await app.radio(/^Tracks/).click();
  await app.button('Record a track').click();
  await app.button('Start').click();
  async function walk(headingDeg: number, soFarM: number) {
    await expect(app.button('Pause')).toBeVisible();
    await app.turn('gps', { headingDeg, skipM: 100 });
    await expect.poll(() => numberIn(figure(page, 'Distance'))).toBeCloseTo(soFarM, -1);
  }
  await walk(0, 100);
  await walk(90, 200);
  await app.button('Back').click();
  await app.button(/^Recording · /).click();
  await app.button('Way back').click();
  await expect.poll(() => numberIn(figure(page, 'Remaining'))).toBeCloseTo(200, -1);
  await app.button('Stop following').click();
  await expect(app.button('Pause')).toBeVisible();

  await app.launch();
  await expect(app.text('Recording was interrupted')).toBeVisible();
  await app.look('record-interrupted');
  await app.button('Resume').click();
  await walk(180, 300);
  await app.button('Hold to stop').press('Enter');
  await app.button('Stop and save').click();

  await app.button('Options').click();
  await app.button('Rename').click();
  await app.field('Name').fill('North stand');
  await app.button('Save').click();
  await app.button('Follow').click();
  await app.turn('gps', { headingDeg: 0, skipM: 60 });
  await expect.poll(() => numberIn(figure(page, 'Remaining'))).toBeCloseTo(240, -1);
  await expect(figure(page, 'Time left')).toContainText('2.9 min');
  await app.look('follow');
  await app.button('Stop following').click();

  await app.button('Layers').click();
  await app.button(/^Tracks/).click();
  await app.button(/^North stand/).click();
  await app.button('Options').click();
  await app.button(/^Make an area/).click();
  await expect(app.text(/Saved an area of (1\.0\d ha|9,9\d\d m²)/)).toBeVisible();

  await page.goto('/tracks');
  await app.button('Options for North stand').click();
  await app.button('Delete').click();
  await app.button('Delete track').click();
  await expect(app.text('No tracks yet.')).toBeVisible();
});

test('acceptance 7: on Plus a sixth geofence is refused, and walking into one notifies once', async ({
  app,
  page,
  backEnd,
}) => {
  await app.launch();
  await backEnd.signIn({ plan: 'plus' });
  await app.openPracticeSheet();
  async function newFence() {
    await app.button('Layers').click();
    await app.button(/^Geofences/).click();
    await app.button('New geofence').click();
  }
  async function save(name: string) {
    await app.button('Next').click();
    await app.field('Name').fill(name);
    if (name === 'Quarry') await app.look('fence-terms');
    await app.button('Save').click();
    await expect(app.text(`Watching ${name}.`)).toBeVisible();
  }

  await newFence();
  await app.map.tap(travel(HERE, 90, 200));
  await app.field('Radius (m)').fill('100');
  await save('Quarry');
  await newFence();
  await app.radio('Polygon').click();
  for (const [toward, metres] of [
    [200, 250],
    [230, 550],
    [290, 400],
  ])
    await app.map.tap(travel(HERE, toward, metres));
  await app.look('fence-polygon');
  await save('Marsh');
  for (const toward of [110, 140, 170]) {
    await newFence();
    await app.map.tap(travel(HERE, toward, 450));
    await save(`Nest ${toward}`);
  }
  await newFence();
  await expect(app.text(/The Plus plan allows 5 geofences on each map/)).toBeVisible();
  await expect(app.button('See plans')).toBeVisible();
  await expect(page.getByText('Watching · you are outside')).toHaveCount(5);
  await app.look('fences');
  await app.button('Back').click();

  await app.turn('gps', { headingDeg: 90, skipM: 105 });
  await expect(app.text(/Entered Quarry at \d\d:\d\d/)).toBeVisible();
  for (const headingDeg of [270, 90, 270, 90, 270, 90])
    await app.turn('gps', { headingDeg, skipM: 15 });
  await app.look('fence-alert');
  await page.goto('/geofences');
  await expect(app.text('Watching · you are inside')).toBeVisible();
  await app.turn('gps', { skipM: 50 });
  await page.getByRole('switch', { name: 'Marsh' }).click();
  await expect
    .poll(() => notifications(page))
    .toMatchObject({ ongoing: 'Watching 4 geofences', shown: [{ title: 'Entered Quarry' }] });

  await app.button(/^Nest 170/).click();
  await app.button('Change shape').click();
  await app.field('Radius (m)').fill('120');
  await app.button('Save').click();
  await expect(app.button('Layers')).toBeVisible();
  await app.map.panTo(travel(HERE, 170, 450), 15);
  await app.map.tap(travel(HERE, 170, 570));
  await app.button('Delete').click();
  await app.button('Delete geofence').click();
  await expect.poll(() => notifications(page)).toMatchObject({ ongoing: 'Watching 3 geofences' });
});

async function pairReceiver(app) {
  await app.tab('Settings').click();
  await app.button(/^GPS source/).click();
  await app.button(/^Pair a receiver/).click();
  await app.button('Test receiver').click();
}

test('acceptance 8: an average of 30 fixes is stored with its count and accuracy', async ({
  app,
  page,
  backEnd,
}) => {
  await app.launch({ receiver: { quality: 5 } });
  await backEnd.signIn({ plan: 'pro' });
  await pairReceiver(app);
  await expect(app.button('Disconnect')).toBeVisible();
  await page.goto('/map');
  await expect(page.getByTestId('position-bar')).toContainText(
    '±0.25 m · RTK float · Test receiver',
  );
  await app.button('Placemark').click();
  await app.turn('receiver', { quality: 6 });
  await app.button('Average position').click();
  await expect(app.text('Paused: estimated positions are not averaged.')).toBeVisible();
  await expect(app.text('Averaging 0 of 30 fixes')).toBeVisible();
  await app.turn('receiver', { quality: 5 });
  await app.look('averaging');
  await expect(app.text(/Average of 30 fixes · ±0\.\d\d m/)).toBeVisible({ timeout: 60_000 });
  await app.button('Save').click();

  await expect(app.button('Average position')).toBeHidden();
  const [{ feature }] = await near(await reopen(page), HERE, 0.3);
  expect(feature).toMatchObject({
    averagedFixes: 30,
    positionSource: 'Test receiver',
    fixQuality: 5,
  });
  expect(feature.accuracyM).toBeGreaterThan(0.1);
  expect(feature.accuracyM).toBeLessThan(0.4);
});

test('acceptance 9: the source is the receiver, and 5 s after it stops the internal GPS', async ({
  app,
  page,
  backEnd,
}) => {
  const inUse = page.getByRole('group', { name: 'Source in use' });
  await app.launch();
  await backEnd.signIn({ plan: 'pro' });
  await pairReceiver(app);
  await expect(inUse).toContainText('Test receiver');
  await expect(app.text('RTK fixed')).toBeVisible();
  await expect(figure(page, 'Satellites')).toContainText('18');
  await expect(figure(page, 'HDOP')).toContainText('0.7');
  await app.look('gps-source');

  await app.turn('receiver', { power: 'silent' });
  await expect(app.text('Test receiver stopped sending. Using the internal GPS.')).toBeVisible();
  await expect(inUse).toContainText('Internal GPS');
  await app.turn('receiver', { power: 'streaming' });
  await expect(inUse).toContainText('Test receiver');
  await app.button('Disconnect').click();
  await expect(inUse).toContainText('Internal GPS');
  await app.turn('gps', { approximate: true });
  await expect(app.text(/only approximate/)).toBeVisible();
});
