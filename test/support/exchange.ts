import { strToU8, zipSync } from 'fflate';

import { openApp } from '@state/app';

import { testPlatform } from './platform';
import { vectorEngine } from './vectorEngine';

jest.mock('@engine/page/parts', () => ({
  wasmPart: () =>
    WebAssembly.compile(
      jest.requireActual('node:fs').readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
    ),
}));

export const zipOf = (files: Record<string, string | Uint8Array>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        new Uint8Array(typeof content === 'string' ? strToU8(content) : content),
      ]),
    ),
  );

/** The whole app, with the engine's readers in this process. */
export async function openOffice({ plan = 'pro', engineHost = vectorEngine, ...kept } = {}) {
  const platform = { ...testPlatform(kept), engineHost };
  platform.setPlan(plan);
  const app = await openApp(platform);

  async function contents() {
    const layers = Object.values(app.layers.getState().layers);
    const features = (await Promise.all(layers.map(({ id }) => app.features.load(id)))).flat();
    const tracks = await Promise.all(
      (await app.tracks.list()).map(async (track) => ({
        ...track,
        segments: await app.tracks.segments(track.id),
      })),
    );
    return { layers, features, tracks };
  }

  /** Accepts the columns that the app proposes, and answers with `crs` if it is asked for one. */
  async function bring(content: string | Uint8Array, { crs = '', name = 'Survey' } = {}) {
    const asked: string[] = [];
    const stop = app.dataImport.subscribe(({ question }) => {
      if (!question) return;
      asked.push(question.asked.outcome);
      const { proposal } = question.asked;
      question.answer(
        proposal ? { columns: proposal } : proposal === undefined && crs ? { crs } : null,
      );
    });
    app.dataImport.clearSummaries();
    await platform.files.write('tmp/in', content);
    await app.dataImport.importFile({ path: 'tmp/in', name }).finally(stop);
    const [summary] = app.dataImport.getState().summaries;
    const leftOut = Object.fromEntries(
      summary?.leftOut.map(({ reason, items }) => [reason, items]) ?? [],
    );
    return { ...(await contents()), asked, summary, leftOut };
  }

  const opened = (file) => ({
    ...file,
    bytes: new Uint8Array(platform.files.stored.get(file.path)),
  });
  return {
    ...app,
    contents,
    bring,
    send: async (choice, subject = { kind: 'everything' }) =>
      opened(await app.dataExport.exportAs(subject, choice)),
    sendAll: async () => opened(await app.dataExport.exportAll()),
  };
}

/** Imports a file on a new phone. */
export const bring = async (...file: Parameters<Awaited<ReturnType<typeof openOffice>>['bring']>) =>
  (await openOffice()).bring(...file);
