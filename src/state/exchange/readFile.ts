import type { ReadEvent, ReadInput, VectorJobs } from '@core/engine/vectorJobs';
import { FORMATS } from '@core/exchange/formats';
import { joinBoxes } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import type { NewFeature } from '@core/model/feature';
import type { Photo } from '@core/model/photo';
import { SCRATCH } from '@platform/files';
import type { ImportBatch } from '@state/fieldData/importData';

import { takeIn, type TrackBatch } from './intake';
import type { Sources } from './sources';
import type { ImportSummary } from './summary';
import type { TransferControls } from './transfers';

export interface ScratchFile {
  path: string;
  name: string;
}

export type Unread = Exclude<VectorJobs['readFeatures']['result'], { outcome: 'features' }>;

/** The engine's share of the progress bar; the rest is storing. */
const READING_SHARE = 0.75;

function eventTaker(
  { entitlement }: Sources,
  batch: ImportBatch,
  trackBatch: TrackBatch,
  photoFolder: string,
) {
  let layerId = '';
  let track: ReturnType<TrackBatch['add']> | undefined;

  return async (event: ReadEvent): Promise<void> => {
    if (event.type === 'layer') layerId = batch.addLayer(event.layer).id;
    else if (event.type === 'track') track = trackBatch.add(event.track);
    else if (event.type === 'points') await track?.append(event.points, event);
    else if (event.type === 'format') {
      const { proTool } = FORMATS[event.format];
      if (proTool) entitlement.require(proTool);
    } else if (event.type === 'features') {
      const features: NewFeature[] = [];
      for (const found of event.features) {
        const photos: Photo[] = [];
        for (const { file, ...photo } of found.photos ?? []) {
          const takenAt = found.createdAt ?? Date.now();
          photos.push(await batch.addPhoto(`${photoFolder}/${file}`, { takenAt, ...photo }));
        }
        features.push(Object.assign(found, { photos }));
      }
      batch.addFeatures(layerId, features);
    }
  };
}

/** Has the engine read a file, and stores all that it finds. Otherwise says why it found nothing. */
export async function readFile(
  stores: Sources,
  file: ScratchFile,
  input: ReadInput,
  { signal, pause, progress }: TransferControls,
): Promise<ImportSummary | Unread> {
  const { engine, layers, platform } = stores;
  const photos = `${SCRATCH}/photos/${platform.device.newId()}`;
  let leftOut: ImportSummary['leftOut'] = [];
  let unread: Unread | undefined;

  async function feed(batch: ImportBatch, trackBatch: TrackBatch): Promise<void> {
    const take = eventTaker(stores, batch, trackBatch, photos);
    // A second try sends the same events again, and those that were taken are passed over.
    let [taken, heard] = [0, 0];
    const result = await engine.run('readFeatures', input, {
      signal,
      paths: { source: file.path, photos },
      onRetry: () => void (heard = 0),
      async onEvent(event) {
        if (event.type === 'progress') return progress(event.fraction * READING_SHARE);
        if (++heard <= taken) return;
        taken++;
        await take(event);
        await pause();
      },
    });
    if (result.outcome !== 'features') throw new Error((unread = result).message);
    leftOut = result.leftOut;
  }

  try {
    const onProgress = (fraction: number) =>
      progress(READING_SHARE + fraction * (1 - READING_SHARE));
    const stored = await takeIn(stores, feed, { signal, onProgress });
    const tallies = stored.layers.flatMap(({ id }) => layers.getState().tallies[id] ?? []);
    const photo = tallies.reduce((sum, tally) => sum + tally.photos, 0);
    const boxes = [...tallies, ...stored.tracks].flatMap(({ bbox }) => (bbox ? [bbox] : []));
    return {
      fileName: file.name,
      restored: false,
      layerIds: stored.layers.map(({ id }) => id),
      trackIds: stored.tracks.map(({ id }) => id),
      counts: { feature: stored.added, photo, track: stored.tracks.length },
      kept: 0,
      leftOut,
      bbox: boxes.reduce<Bbox | null>(joinBoxes, null),
    };
  } catch (error) {
    if (unread) return unread;
    throw error;
  } finally {
    await platform.files.remove(photos);
  }
}
