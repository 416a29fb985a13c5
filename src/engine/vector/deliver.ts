import type { FoundFeature, FoundPhoto, ReadEvent, VectorJobs } from '@core/engine/vectorJobs';
import { requireWithin } from '@core/exchange/limits';
import { eachPosition } from '@core/exchange/parts';
import type { JobContext } from '@engine/job';

import type { Harvest, Row } from './harvest';
import { describePicture } from './picture';
import type { FoundLayer } from './toLayers';

/** About as much JSON as a phone parses between two frames. */
const BATCH_CHARS = 200_000;
const BATCH_POINTS = 2500;
const CHARS_PER_VERTEX = 40;

function weigh({ parts, cells, note = '' }: Row): number {
  let chars = 100 + note.length;
  eachPosition(parts, () => (chars += CHARS_PER_VERTEX));
  cells.forEach((cell) => (chars += 16 + (typeof cell === 'string' ? cell.length : 0)));
  return chars;
}

/** Hands the host its layers, photos and tracks in bounded pieces. */
export async function deliver(
  layers: FoundLayer[],
  harvest: Harvest,
  { emit, create }: JobContext<VectorJobs['readFeatures']>,
  progress: (fraction: number) => void,
): Promise<void> {
  const lists = [...layers.map(({ rows }) => rows), ...harvest.tracks.flatMap((t) => t.segments)];
  const total = lists.reduce((sum, { length }) => sum + length, 0);
  let [sent, photoCount, photoBytes] = [0, 0, 0];
  let last: Promise<void> | undefined;

  /** One piece is built while the host takes in the one before. */
  async function send(event: ReadEvent, count = 0): Promise<void> {
    const before = last;
    last = emit(event);
    progress((sent += count) / total);
    await before;
  }

  async function writePhotos(sources: NonNullable<Row['photos']>): Promise<FoundPhoto[]> {
    const photos: FoundPhoto[] = [];
    for (const source of sources) {
      const bytes = await source.read();
      requireWithin('photos', ++photoCount);
      requireWithin('unpackedMb', (photoBytes += bytes.length) / 1e6);
      const picture = describePicture(bytes);
      if (!picture) {
        harvest.leaveOut(source.name, 'Pictures that are not JPEG or PNG');
        continue;
      }
      const file = await create(`photos/${photoCount}`);
      await file.append(bytes);
      await file.close();
      photos.push({ ...picture, file: photoCount });
    }
    return photos;
  }

  for (const { layer, rows, featureAt } of layers) {
    await send({ type: 'layer', layer });
    let [features, chars]: [FoundFeature[], number] = [[], 0];
    for (let index = 0; index < rows.length; index++) {
      const [row, feature] = [rows[index]!, featureAt(index)];
      if (row.photos?.length) feature.photos = await writePhotos(row.photos);
      features.push(feature);
      chars += weigh(row) + (feature.photos ? BATCH_CHARS / 8 : 0);
      if (chars < BATCH_CHARS && index < rows.length - 1) continue;
      await send({ type: 'features', features }, features.length);
      [features, chars] = [[], 0];
    }
  }

  for (const { track, segments } of harvest.tracks) {
    await send({ type: 'track', track });
    for (const segment of segments) {
      for (let at = 0; at < segment.length; at += BATCH_POINTS) {
        const points = segment.slice(at, at + BATCH_POINTS);
        await send({ type: 'points', points, startsSegment: at === 0 }, points.length);
      }
    }
  }
  await last;
}
