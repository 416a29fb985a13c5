import { imageDimensionsFromData } from 'image-dimensions';

import { UserError } from '@core/errors';
import type { InputFile } from '@engine/job';
import type { Picture } from '@engine/raster/source';

/** Browsers decode these formats only whole. */
const MAX_MEGAPIXELS = 110;
const MAX_MB = 150;

const TOO_LARGE =
  `This picture is larger than the limit of ${MAX_MEGAPIXELS} megapixels or ${MAX_MB} MB. ` +
  'Save it smaller, or as a TIFF.';

/** A JPEG or PNG, turned upright as its EXIF orientation says. */
export async function openPhoto(file: InputFile): Promise<Picture<Blob>> {
  if (file.size > MAX_MB * 1e6) throw new UserError(TOO_LARGE);
  const bytes = await file.read(0, file.size);
  const recipe = new Blob([bytes]);
  try {
    const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
    if (width * height > MAX_MEGAPIXELS * 1e6) throw new UserError(TOO_LARGE);
    const upright = await createImageBitmap(recipe);
    const picture = { widthPx: upright.width, heightPx: upright.height, recipe, maxReaders: 1 };
    upright.close();
    return picture;
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError('This picture is damaged or cut off. Take or copy it again.');
  }
}
