import type { MapJobs, TileMapInput } from '@core/engine/mapJobs';
import { UserError } from '@core/errors';
import { joinBytes } from '@engine/bytes';
import { isUserError, type InputFile, type JobContext, type JobHandlers } from '@engine/job';
import { startArchive } from '@engine/tiles/archive';
import { withCrew, type Hand } from '@engine/tiles/crew';
import { gridOf } from '@engine/tiles/grid';
import { makeTiles } from '@engine/tiles/makeTiles';
import { layOutTiles } from '@engine/tiles/plan';
import { startThumbnail } from '@engine/tiles/thumbnail';

import { describe, locate } from './describe';
import { openRaster } from './openRaster';
import { cornersOf, outline } from './outline';
import { fullPixelSide, previewPixelSide } from './resolution';
import type { Picture } from './source';

type TileMap = MapJobs['tileMap'];

const NEAR_POLE = 'This map lies within 5° of a pole, where Backsight cannot draw maps.';
const BLANK = 'This map is blank: all of its pixels are marked as having no data.';

async function tileMap(
  file: InputFile,
  input: TileMapInput,
  { create, emit }: JobContext<TileMap>,
  crew: Hand[],
): Promise<TileMap['result']> {
  const { format, raster } = await openRaster(file, input);
  const { preview } = raster;
  // Each reader of a PDF holds the whole parsed page, which takes the memory of two workers.
  const affordable = format === 'pdf' ? Math.ceil(crew.length / 2) : crew.length;
  const picture = {
    ...raster.picture,
    maxReaders: Math.min(raster.picture.maxReaders, affordable),
  };
  const described = describe(raster);
  const grid = gridOf(raster);
  if (!Number.isFinite(grid.pixelSide)) throw new UserError(NEAR_POLE);
  const { bbox } = outline(raster, cornersOf(picture.widthPx, picture.heightPx));

  async function writePreview(small: Picture, hands: Hand[]): Promise<void> {
    const shares = hands.map((hand, share) =>
      hand.readShare({ format, picture: small }, share, hands.length),
    );
    const inMemory = {
      ...small,
      recipe: joinBytes(await Promise.all(shares)),
      maxReaders: Infinity,
    };
    const plan = layOutTiles(grid, previewPixelSide(grid), picture, small);
    const archive = await startArchive(await create('preview'), plan.pyramid, bbox);
    await makeTiles(hands, { format: 'pixels', picture: inMemory }, plan, {
      onTile: (at, { image }) => archive.add(at, image),
    });
    await archive.finish();
    await emit({ type: 'preview', ...described, pyramid: plan.pyramid });
  }

  async function writeTiles(hands: Promise<Hand>[]) {
    const output = await create('tiles');
    const plan = layOutTiles(grid, fullPixelSide(grid, picture), picture);
    const archive = await startArchive(output, plan.pyramid, bbox);
    const { paste, pixels, widthPx, heightPx } = startThumbnail(grid, plan);
    let [blank, reported] = [true, 0];
    await makeTiles(hands, { format, picture }, plan, {
      onTile(at, { image, quarter }) {
        blank = false;
        paste(at, quarter);
        return archive.add(at, image);
      },
      onProgress(fraction) {
        if (Math.floor(fraction * 100) === reported) return;
        reported = Math.floor(fraction * 100);
        void emit({ type: 'progress', fraction });
      },
    });
    if (blank) throw new UserError(BLANK);
    await archive.finish();
    const thumbnail = await create('thumbnail');
    await thumbnail.append(await crew[0]!.toJpeg(pixels, widthPx, heightPx));
    await thumbnail.close();
    return plan.pyramid;
  }

  // Those who make the preview turn to the rest only then, which leaves the bridge to it.
  const previewers = crew.slice(0, Math.min(preview?.maxReaders ?? 0, affordable));
  const previewing = preview && writePreview(preview, previewers);
  const whenFree = crew.map(async (hand) => {
    if (previewers.includes(hand)) await previewing;
    return hand;
  });
  const pyramid = await writeTiles(whenFree);
  return { outcome: 'map', ...described, pyramid, at: input.at && locate(raster, input.at) };
}

export const mapJobs: JobHandlers<MapJobs> = {
  async tileMap(input, context) {
    const file = await context.open('source');
    try {
      return await withCrew(file, input.workers, (crew) => tileMap(file, input, context, crew));
    } catch (error) {
      if (isUserError(error)) return { outcome: 'refused', message: error.message };
      throw error;
    }
  },
};
