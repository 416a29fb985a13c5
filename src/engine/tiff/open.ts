import type { InputFile } from '@engine/job';
import { wasmPart } from '@engine/page/parts';
import type { OpenRaster, Picture } from '@engine/raster/source';

import { readDirectories, type Tags } from './directory';
import { blame } from './errors';
import { blocksDown } from './image';
import { readLevels, type Level } from './layout';
import { readLook } from './look';
import { readPlacement } from './placement';
import type { TiffRecipe } from './rows';
import { planSketch } from './sampling';

/** A smaller sheet is finished about as soon as its preview would be. */
const PREVIEWED_PIXELS = 8e6;

function previewOf(levels: Level[], full: Picture<TiffRecipe>): Picture<TiffRecipe> | null {
  const sketch = full.widthPx * full.heightPx >= PREVIEWED_PIXELS && planSketch(levels);
  if (!sketch) return null;
  const { image } = sketch.level;
  const heightPx = sketch.rows.length;
  return {
    widthPx: Math.ceil((image.widthPx * heightPx) / image.heightPx),
    heightPx,
    recipe: { ...full.recipe, ...sketch, shrink: full.widthPx / image.widthPx },
    maxReaders: Infinity,
  };
}

async function readStructure(file: InputFile) {
  const directories = await readDirectories(file).catch(blame('header'));
  const levels = await readLevels(directories, file.size).catch(blame('header'));
  return { tags: directories[0]!, levels };
}

async function picturesOf(file: InputFile, tags: Tags, levels: Level[]) {
  const level = levels[0]!;
  const kernels = await wasmPart('kernels');
  const access = { readRanges: file.readRanges, kernels };
  const look = await readLook(tags, levels, access).catch(blame('colours'));
  const picture: Picture<TiffRecipe> = {
    widthPx: level.image.widthPx,
    heightPx: level.image.heightPx,
    recipe: { level, look, kernels, shrink: 1 },
    // A reader that starts inside a block has to unpack it from the top.
    maxReaders: blocksDown(level.image),
  };
  return { picture, preview: previewOf(levels, picture) };
}

/** A TIFF's pixels, whether or not it says where they lie. */
export async function tiffPictures(file: InputFile) {
  const { tags, levels } = await readStructure(file);
  return picturesOf(file, tags, levels);
}

export const openTiff: OpenRaster<TiffRecipe> = async (file, input) => {
  const { tags, levels } = await readStructure(file);
  const placement = await readPlacement(tags, levels[0]!.image, input.crs);
  return { fileType: 'geotiff', ...placement, ...(await picturesOf(file, tags, levels)) };
};
