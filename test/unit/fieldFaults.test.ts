import { DISK_FULL, messageOf, UserError } from '@core/errors';
import { symbolPath } from '@core/model/symbolSet';

import { importCulverts } from '../fixtures/field/culverts';
import { everything, launch, photoFiles, putAway } from '../support/fieldData';

const layerId = (app, name) =>
  Object.values<any>(app.layers.getState().layers).find((each) => each.name === name).id;
const named = async (app, name) => (await app.features.search(name, 1))[0];

/** Typing is acknowledged by the absence of a warning once it has been flushed. */
const typing = (type) => async (app) => {
  await type(app.drafts, app);
  await app.drafts.flush();
  if (app.drafts.getState().unkept) throw new UserError(app.drafts.getState().unkept);
};

const DAY: ((app: any, memory: any) => Promise<unknown>)[] = [
  typing((drafts) => drafts.start({ at: [7, 46] })),
  (app) => app.drafts.addTakenPhoto({ uri: 'inlet' }),
  (app) => app.drafts.addTakenPhoto({ uri: 'outlet' }),
  typing((drafts) => drafts.set({ name: 'Gate 1', note: 'Chained' })),
  (app) => app.drafts.save(),
  (app) => importCulverts(app, 260, { photos: 2 }),
  typing((drafts) => drafts.start({ at: [7.1, 46.1] })),
  typing((drafts, app) => drafts.set({ layerId: layerId(app, 'Culverts') })),
  typing((drafts) => drafts.type('Diameter (mm)', '450')),
  (app) => app.drafts.addTakenPhoto({ uri: 'blurred' }),
  (app) => app.drafts.removePhoto(app.drafts.getState().draft.addedPhotos[0].id),
  (app) => app.drafts.save(),
  typing(async (drafts, app) => {
    drafts.edit(await named(app, 'Gate 1'));
    drafts.set({ note: 'Open' });
  }),
  async (app) => app.drafts.removePhoto((await named(app, 'Gate 1')).photos[0].id),
  (app) => app.drafts.addTakenPhoto({ uri: 'hinge' }),
  (app) => app.drafts.save(),
  async (app, memory) => {
    const { id } = await named(app, 'Gate 1');
    memory.undo = await app.features.change(() => ({ remove: [id] }));
  },
  (_app, memory) => memory.undo(),
  async (app, memory) => {
    const id = layerId(app, 'Culverts');
    const update = (await app.features.load(id)).map((each) => ({
      ...each,
      attributes: { Size: each.attributes['Diameter (mm)'] },
    }));
    memory.undo = await app.features.change(() => ({
      update,
      schemas: { [id]: [{ key: 'Size', type: 'number' }] },
    }));
  },
  (_app, memory) => memory.undo(),
  // Too long for one record, so it is stored in pieces.
  (app) =>
    app.features.add({
      note: 'x'.repeat(320_000),
      geometry: {
        type: 'LineString',
        coordinates: [
          [7, 46],
          [8, 47],
        ],
      },
    }),
  (app) => app.symbolSets.create('Signs'),
  (app) => {
    app.platform.files.outside.set('stop', Buffer.from('PNG'));
    return app.symbolSets.addImages(app.symbolSets.getState().sets[0].id, [
      { uri: 'stop', name: 'Stop.png' },
    ]);
  },
  typing((drafts) => drafts.start({ at: [7.2, 46.2] })),
  (app) => app.drafts.addTakenPhoto({ uri: 'mistake' }),
  (app) => app.drafts.discard(),
  (app) => app.layers.remove(layerId(app, 'Culverts')),
];

/** What the user would see, less the ids and times that differ between runs. It throws on a missing file. */
async function seen(app) {
  const paths: string[] = [];
  function picture(path) {
    paths.push(path);
    return app.platform.files.stored.get(path).subarray(-7).toString('hex');
  }
  const pictures = (photos) => photos.map(({ localPath }) => picture(localPath));
  const { draft } = app.drafts.getState();
  const { tallies } = app.layers.getState();
  const saved = JSON.stringify([
    (await everything(app)).map(({ id, name, schema, features }) => [
      [name, schema, tallies[id].count, tallies[id].photos],
      features.map((each) => [
        each.name,
        each.note.slice(0, 20),
        each.note.length,
        each.geometry,
        each.attributes,
        pictures(each.photos),
      ]),
    ]),
    app.symbolSets
      .getState()
      .sets.map(({ name, symbols }) => [
        name,
        symbols.map(({ id }) => app.platform.files.stored.get(symbolPath(id)).length),
      ]),
  ]);
  const drafted = JSON.stringify(
    draft && [
      draft.name,
      draft.note,
      draft.typed,
      draft.removedPhotoIds.length,
      pictures(draft.addedPhotos),
    ],
  );
  return { saved, drafted, all: saved + drafted, paths: paths.sort() };
}

/** Launches the app on a phone that throws at each write for which `fails` is true. */
async function faulty(fails: (write: number) => boolean) {
  const app = await launch();
  const { files, keyValue } = app.platform;
  const count = { writes: 0 };
  files.beforeWrite = keyValue.beforeWrite = () => {
    if (fails(count.writes++)) throw new Error('ENOSPC: no space left on device');
  };
  const relaunch = () => {
    files.beforeWrite = keyValue.beforeWrite = () => {};
    return launch(app);
  };
  return { app, count, relaunch };
}

const expected: Awaited<ReturnType<typeof seen>>[] = [];
let writes: number[];

beforeAll(async () => {
  const { app, count } = await faulty(() => false);
  const memory = {};
  expected.push(await seen(app));
  for (const step of DAY) {
    await step(app, memory);
    expected.push(await seen(app));
  }
  writes = [...Array(count.writes).keys()];
});

test('a kill at any write of a day loses nothing acknowledged and leaves no step half done', async () => {
  expect(writes.length).toBeGreaterThan(100);
  for (const fatal of writes) {
    const { app, count, relaunch } = await faulty((write) => write >= fatal);
    const memory = {};
    let [step, acknowledged] = [0, true];
    while (count.writes <= fatal)
      await DAY[step++](app, memory).catch(() => (acknowledged = false));

    const reopened = await relaunch();
    const found = await seen(reopened);
    const allowed = expected.slice(acknowledged ? step : step - 1, step + 1);
    expect({ fatal, step, whole: allowed.some(({ all }) => all === found.all) }).toEqual({
      fatal,
      step,
      whole: true,
    });

    // What the killed commit left behind must not count as part of the next one.
    await reopened.layers.remove(
      (await reopened.layers.create({ name: 'Next', geometryType: 'line' })).id,
    );
    await putAway(reopened);
    expect(photoFiles(reopened)).toEqual(found.paths);
    expect((await seen(await launch(reopened))).all).toBe(found.all);
  }
});

test('a full disk at any write says so, keeps the draft, and lets the step be done again', async () => {
  let refusals = 0;
  for (const failing of writes) {
    const { app, count, relaunch } = await faulty((write) => write === failing);
    const memory = {};
    let step = 0;
    // Two steps on from the failure, whatever it left behind has met a later commit.
    for (let more = 2; step < DAY.length && (count.writes <= failing || more-- > 0); step++) {
      const hadDraft = app.drafts.getState().draft !== null;
      const error = await DAY[step](app, memory).then(
        () => null,
        (thrown) => thrown,
      );
      if (!error) continue;
      refusals++;
      const found = await seen(app);
      expect(messageOf(error)).toContain(DISK_FULL);
      expect(found.saved).toBe(expected[step].saved);
      expect([expected[step].drafted, expected[step + 1].drafted]).toContain(found.drafted);
      if (hadDraft) expect(found.drafted).not.toBe('null');
      await DAY[step](app, memory);
    }
    expect((await seen(await relaunch())).all).toBe(expected[step].all);
  }
  expect(refusals).toBeGreaterThan(DAY.length);
});
