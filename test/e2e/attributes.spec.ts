import { readFileSync } from 'node:fs';

import { addCulverts } from '../fixtures/attributes/culverts';
import { expect, test } from './support/app';
import { seed } from './support/seed';

test('Pro retypes a field without losing a value, then edits rows in bulk', async ({
  app,
  page,
}) => {
  await seed(page, (stores) => addCulverts(stores, 120));
  await page.goto('/layer/culverts/schema');
  await expect(app.text('This tool is on the Pro plan.')).toBeVisible();
  await app.turn('account', { plan: 'pro' });

  await app.button('Add a field').click();
  await app.field('Name').fill('condition');
  await app.button('Save').click();
  await expect(app.text('already has a field of that name')).toBeVisible();
  await app.field('Name').fill('Material');
  await app.radio('Choice').click();
  await app.field('Choices').fill('Steel\nConcrete');
  await app.look('field');
  await app.button('Save').click();
  await expect(app.text('Choice · Steel, Concrete')).toBeVisible();
  await app.look('schema');

  await app.button(/^Diameter/).click();
  await app.field('Name').fill('Bore');
  await app.radio('Number').click();
  await app.button('Save').click();
  await app.field('“60 cm” in 20 features').fill('600');
  await app.look('misfits');
  await app.button('Save').click();
  await expect(app.button(/^Bore \(old\)/)).toBeVisible();

  await page.goto('/layer/culverts/table');
  await expect(app.button('Bore of Culvert 2: 600')).toBeVisible();
  await expect(app.button('Bore (old) of Culvert 4: buried')).toBeVisible();
  await app.look('table');
  await app.button('Bore of Culvert 6: 900').click();
  await app.field('Bore').fill('1500');
  await app.button('Save').click();
  await page.getByTestId('rows').evaluate((rows) => (rows.scrollTop = rows.scrollHeight));
  await expect(page.getByRole('checkbox', { name: 'Culvert 119' })).toBeInViewport();
  await app.button('Name column').click();
  await app.button('Z to A').click();
  await expect(page.getByRole('checkbox', { name: 'Culvert 120' })).toBeInViewport();
  await app.button('Bore column').click();
  await app.radio('is over').click();
  await app.field('Value').fill('1000');
  await app.look('column');
  await app.button('Filter').click();
  await expect(app.text('21 of 120 points')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await page.getByRole('checkbox', { name: 'Culvert 111' }).click();
  await app.button('Set value').click();
  await app.button('Column: Bore').click();
  await app.button('Material').click();
  await app.button('Material: Not set').click();
  await app.button('Concrete').click();
  await app.button('Save').click();
  await page.getByTestId('table').evaluate((table) => (table.scrollLeft = 312));
  await expect(app.button('Material of Culvert 117: Concrete')).toBeInViewport();
  await expect(app.button('Material of Culvert 111: empty')).toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'Culvert 117' })).toBeInViewport();
  await app.look('table-selected');

  await app.button('Export').click();
  const download = page.waitForEvent('download');
  await app.button(/^CSV/).click();
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(exported.match(/Culvert \d+/g)).toHaveLength(20);

  await app.button('Move').click();
  await app.field('Name').fill('Bridges');
  await app.button('Move').click();
  await expect(app.text('1 of 100 points')).toBeVisible();
  await app.button('Bore is over 1000').click();
  await app.field('Search this table').fill('BURIED');
  await expect(app.text('20 of 100 points')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await app.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.text('0 of 80 points')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('20 of 100 points')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.text('20 of 120 points')).toBeVisible();
});
