import dayjs from 'dayjs';

import {
  ARCHIVE_FORMAT,
  featurePageName,
  MANIFEST,
  type Manifest,
  toArchived,
  trackPageName,
  unowned,
} from '@core/exchange/archive';
import { DATE_FORMAT } from '@core/features/attributes';
import { vertexCount } from '@core/features/geometry';
import type { Feature } from '@core/model/feature';
import { symbolPath } from '@core/model/symbolSet';
import type { FileOutput } from '@data/exchange/fileOutput';

import { type ExportFile, newExportFile, PHOTO_WEIGHT, PHOTOS_GONE, streamTo } from './exportFile';
import type { Sources } from './sources';
import type { TransferControls } from './transfers';

/** A page is parsed in one go when it is restored. */
const [PAGE_FEATURES, PAGE_VERTICES] = [500, 10_000];

/** Compressing takes a phone several times as long, and saves little beside the photos. */
const AS_IS = { compress: false };

async function writeLayer(
  id: string,
  features: readonly Feature[],
  output: FileOutput,
  advance: (amount: number) => void,
) {
  let [page, pages, vertices]: [Feature[], number, number] = [[], 0, 0];
  for (const feature of features) {
    const photos = [];
    for (const photo of feature.photos) {
      if (await output.picture(photo.localPath, photo.localPath)) photos.push(photo);
      else output.warn(PHOTOS_GONE);
      advance(PHOTO_WEIGHT);
    }
    page.push(photos.length < feature.photos.length ? { ...feature, photos } : feature);
    vertices += vertexCount(feature.geometry);
    if (page.length < PAGE_FEATURES && vertices < PAGE_VERTICES && feature !== features.at(-1))
      continue;
    await output.file(featurePageName(id, ++pages), AS_IS);
    output.write('{"type":"FeatureCollection","features":[');
    await output.each(page, (each, index) =>
      output.write(`${index ? ',' : ''}\n${JSON.stringify(toArchived(each))}`),
    );
    output.write('\n]}\n');
    [page, vertices] = [[], 0];
  }
  return pages;
}

/** The zip of "Export all data". */
export async function writeArchive(
  stores: Sources,
  controls: TransferControls,
): Promise<ExportFile> {
  const { platform, features, tracks, geofences, symbolSets } = stores;
  const { layers, tallies } = stores.layers.getState();
  const allTracks = await tracks.list();
  const total =
    Object.values(tallies).reduce(
      (sum, { count, photos }) => sum + count + photos * PHOTO_WEIGHT,
      1,
    ) + allTracks.reduce((sum, { pointCount }) => sum + pointCount, 0);
  const file = await newExportFile(
    platform.files,
    `Backsight ${dayjs().format(DATE_FORMAT)}`,
    'zip',
  );
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    exportedAt: Date.now(),
    layers: [],
    tracks: [],
    geofences: Object.values(geofences.getState().byId).map(unowned),
    symbolSets: [],
  };

  await streamTo(platform.files, file, total, controls, async (output, advance) => {
    if (stores.recorder.getState().track)
      output.warn('The track that is being recorded is not in this zip. Stop it to include it.');
    for (const layer of Object.values(layers)) {
      const pages = await writeLayer(layer.id, await features.load(layer.id), output, advance);
      manifest.layers.push({ ...unowned(layer), pages });
    }
    for (const track of allTracks) {
      let pages = 0;
      await tracks.read(track.id, async (points, startsSegment) => {
        await output.file(trackPageName(track.id, ++pages), AS_IS);
        output.write(JSON.stringify({ startsSegment, points }));
        advance(points.length);
      });
      manifest.tracks.push({ ...unowned(track), pages });
    }
    for (const set of symbolSets.getState().sets) {
      const symbols = [];
      for (const symbol of set.symbols)
        if (await output.picture(symbolPath(symbol.id), symbolPath(symbol.id)))
          symbols.push(symbol);
      manifest.symbolSets.push({ ...unowned(set), symbols });
    }
    await output.file(MANIFEST);
    output.write(JSON.stringify(manifest));
  });
  return file;
}
