import type { Track } from '@core/model/track';
import type { Watched } from '@data/field/vault';
import type { ImportBatch, ImportResult } from '@state/fieldData/importData';

import type { Sources } from './sources';

export type TrackBatch = ReturnType<Sources['tracks']['begin']>;

/** Stores the layers and the tracks that `feed` adds: both, or neither. */
export async function takeIn(
  { importData, tracks }: Sources,
  feed: (batch: ImportBatch, trackBatch: TrackBatch) => Promise<void>,
  watched: Watched,
): Promise<ImportResult & { tracks: Track[] }> {
  const trackBatch = tracks.begin();
  let tracksStored: ReturnType<TrackBatch['commit']> | undefined;
  const stored: Promise<ImportResult> = importData(async (batch) => {
    await feed(batch, trackBatch);
    // The tracks are written first, and count once their receipt is committed with the layers.
    await new Promise<void>((proceed, fail) => {
      tracksStored = trackBatch.commit((receiptId) => {
        batch.addReceipt(receiptId);
        proceed();
        return stored;
      });
      tracksStored.catch(fail);
    });
  }, watched);

  try {
    const layers = await stored;
    const { tracks: taken, kept } = await tracksStored!;
    return { ...layers, tracks: taken, kept: layers.kept + kept };
  } catch (error) {
    await (tracksStored ?? trackBatch.abort());
    throw error;
  }
}
