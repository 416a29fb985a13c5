import fc from 'fast-check';

import { filterRows, sortRows } from '@core/attributes/arrangeRows';
import { columnsOf } from '@core/attributes/columns';
import { redefine } from '@core/attributes/redefine';
import { PlanError } from '@core/plans';
import { openApp } from '@state/app';

import { addCulverts } from '../fixtures/attributes/culverts';
import { testPlatform } from '../support/platform';

async function withCulverts(plan = 'pro', count = 6) {
  const platform = testPlatform();
  platform.setPlan(plan);
  const app = await openApp(platform);
  await addCulverts(app, count);
  await app.features.load('culverts');
  return app;
}

const valuesOf = (app, key, layerId = 'culverts') =>
  app.features.list(layerId).map(({ attributes }) => attributes[key]);
const keysOf = (app) => app.layers.get('culverts').schema.map(({ key }) => key);
const form = (key, type, choices = '') => ({ key, type, choices });
const picking = (...ids) => ({ layerId: 'culverts', ids: new Set(ids) });
const _ = undefined;

test.each(['free', 'plus'])(
  'the %s plan is refused every edit, and nothing is written',
  async (plan) => {
    const { schemas, bulkEdits, platform } = await withCulverts(plan);
    const before = [...platform.keyValue.stored];
    for (const edit of [
      () => schemas.save('culverts', form('Depth', 'number')),
      () => schemas.shift('culverts', 'Diameter', 1),
      () => schemas.remove('culverts', 'Diameter'),
      () => bulkEdits.setValue(picking('c1'), 'note', 'Blocked'),
      () => bulkEdits.move(picking('c1'), 'culverts'),
      () => bulkEdits.remove(picking('c1')),
    ])
      await expect(edit()).rejects.toThrow(PlanError);
    expect([...platform.keyValue.stored]).toEqual(before);
  },
);

describe('the schema', () => {
  test('a renamed field keeps its values and its labels through a restart, and can be undone', async () => {
    const app = await withCulverts();
    const before = valuesOf(app, 'Diameter');
    await app.layers.restyle('culverts', { labelKey: 'Diameter' });
    const undo = await app.schemas.save('culverts', form(' Bore ', 'text'), 'Diameter');

    const reopened = await openApp(testPlatform(app.platform));
    await reopened.features.load('culverts');
    expect(valuesOf(reopened, 'Bore')).toEqual(before);
    expect(valuesOf(reopened, 'Diameter')).toEqual([_, _, _, _, _, _]);
    expect(reopened.layers.get('culverts').labelKey).toBe('Bore');

    await undo();
    expect(valuesOf(app, 'Diameter')).toEqual(before);
    expect(app.layers.get('culverts').labelKey).toBe('Diameter');
  });

  test('a new type first reports what does not fit, then replaces or keeps it', async () => {
    const app = await withCulverts('pro', 8);
    const retype = (replacements?) =>
      app.schemas.save('culverts', form('Diameter', 'number'), 'Diameter', replacements);
    await expect(retype()).rejects.toMatchObject({
      misfits: [
        { value: '60 cm', count: 2 },
        { value: 'buried', count: 1 },
      ],
    });
    await retype(new Map([['60 cm', 600]]));
    expect(valuesOf(app, 'Diameter')).toEqual([450, 600, 1200, _, 37.5, 900, 450, 600]);
    expect(valuesOf(app, 'Diameter (old)')).toEqual([_, _, _, 'buried', _, _, _, _]);
    expect(keysOf(app)).toEqual(['Diameter', 'Diameter (old)', 'Condition', 'Inspected']);
  });

  test('a choice in use cannot be dropped unseen', async () => {
    const { schemas } = await withCulverts();
    await expect(
      schemas.save('culverts', form('Condition', 'choice', 'good\nFair\nBad'), 'Condition'),
    ).rejects.toMatchObject({ misfits: [{ value: 'Poor', count: 2 }] });
  });

  test('fields are added, ordered and deleted, and no two share a name', async () => {
    const app = await withCulverts();
    const add = (...field) => app.schemas.save('culverts', form(...field));
    await expect(add('diameter', 'text')).rejects.toThrow('already has a field');
    await expect(add('Material', 'choice', ' \n')).rejects.toThrow('one on each line');
    await add('constructor', 'number');
    await app.schemas.shift('culverts', 'constructor', -1);
    const undo = await app.schemas.remove('culverts', 'Diameter');
    expect(keysOf(app)).toEqual(['Condition', 'constructor', 'Inspected']);
    expect(app.features.get('c1').attributes).toEqual({ Condition: 'Good' });
    await undo();
    expect(valuesOf(app, 'Diameter')[0]).toBe('450');
  });

  const retyped = async (value, type) => {
    const old = { key: 'a', type: 'choice', options: [String(value)] };
    const features = [{ attributes: { a: value } }];
    const { update } = await redefine(
      { schema: [old], features },
      { key: 'b', type },
      old,
      new Map(),
    );
    return update[0].attributes;
  };

  test.each([
    ['007', 'number'],
    ['12345678901234567890', 'number'],
    ['1,234', 'number'],
    ['03/04/2026', 'date'],
    ['2026-03-04 10:15', 'date'],
  ])('%s is kept as text, for as a %s it would change or be a guess', async (value, type) => {
    expect(await retyped(value, type)).toEqual({ 'b (old)': value });
  });

  test('no value is lost to any change of type', () => {
    const value = fc.oneof(
      fc.string().filter((text) => !!text.trim()),
      fc.double({ noNaN: true }),
    );
    const type = fc.constantFrom('text', 'number', 'date', 'choice');
    const property = fc.asyncProperty(value, type, async (held, to) => {
      const kept = Object.values(await retyped(held, to));
      expect(kept).toHaveLength(1);
      if (typeof held === 'number' && to !== 'date') expect(`${kept}`).toBe(`${held}`);
    });
    return fc.assert(property, { seed: 5 });
  });
});

describe('the table', () => {
  test('values are set, rows deleted, and both undone in turn', async () => {
    const app = await withCulverts('pro', 3);
    const { setValue, remove } = app.bulkEdits;
    await expect(setValue(picking('c1'), 'field/Inspected', 'soon')).rejects.toThrow('not a date');
    const undoSet = await setValue(picking('c1', 'c2'), 'field/Inspected', '31 Mar 2026');
    const undoDelete = await remove(picking('c2'));
    expect(valuesOf(app, 'Inspected')).toEqual(['2026-03-31', _]);
    await undoDelete();
    await undoSet();
    expect(valuesOf(app, 'Inspected').filter(Boolean)).toEqual(['2026-02-15']);
  });

  test('moved features bring every value, even into a layer whose fields clash', async () => {
    const app = await withCulverts();
    const { id } = await app.layers.create({
      name: 'Repairs',
      geometryType: 'point',
      schema: [
        { key: 'condition', type: 'choice', options: ['Failed'] },
        { key: 'Diameter', type: 'number' },
      ],
    });
    const undo = await app.bulkEdits.move(picking('c4'), id);
    expect(app.features.get('c4')).toMatchObject({ layerId: id });
    expect(app.features.get('c4').attributes).toEqual({
      condition: 'Good',
      'Diameter (Culverts)': 'buried',
      Inspected: '2026-04-15',
    });
    expect(app.layers.get(id).schema).toEqual([
      { key: 'condition', type: 'choice', options: ['Failed', 'Good', 'Fair', 'Poor'] },
      { key: 'Diameter', type: 'number' },
      { key: 'Diameter (Culverts)', type: 'text' },
      { key: 'Inspected', type: 'date' },
    ]);
    await undo();
    expect(app.layers.get(id).schema).toHaveLength(2);
    expect(app.features.get('c4').attributes.Diameter).toBe('buried');
  });

  const rows = [10, _, -2, 9].map((depth, index) => ({
    name: ['Pit 10', 'pit 9', 'Écluse', 'Well'][index],
    note: '',
    attributes: depth === _ ? {} : { depth },
  }));
  const [name, depth] = columnsOf([{ key: 'depth', type: 'number' }]);

  test('rows sort as people count, with empty cells last', async () => {
    const sorted = async (column, descending) =>
      (await sortRows(rows, { column, descending })).map(column.read);
    expect(await sorted(name, false)).toEqual(['Écluse', 'pit 9', 'Pit 10', 'Well']);
    expect(await sorted(depth, false)).toEqual([-2, 9, 10, _]);
    expect(await sorted(depth, true)).toEqual([10, 9, -2, _]);
  });

  test('filters and the search narrow the rows together', async () => {
    const found = async (query, test, value?) =>
      (await filterRows(rows, query, [{ column: depth, test, value }])).map(name.read);
    expect(await found('', 'is under', 10)).toEqual(['Écluse', 'Well']);
    expect(await found('', 'is empty')).toEqual(['pit 9']);
    expect(await found('PIT', 'is over', 0)).toEqual(['Pit 10']);
  });
});
