import type { TileMapInput } from '@core/engine/mapJobs';
import { UserError } from '@core/errors';
import { SNIFF_BYTES, sniffMapFormat, type MapFormat } from '@core/files/sniff';
import type { InputFile } from '@engine/job';
import { openPlaced } from '@engine/picture/open';

import { checkSize } from './limits';
import type { OpenRaster, Raster } from './source';

/** Each format's half on the page, evaluated when it is first needed. */
const OPENERS: Partial<Record<MapFormat, () => Promise<OpenRaster>>> = {
  tiff: async () => (await import('@engine/tiff/open')).openTiff,
  pdf: async () => (await import('@engine/pdf/open')).openPdf,
};

export async function openRaster(
  file: InputFile,
  input: TileMapInput,
): Promise<{ format: MapFormat; raster: Raster }> {
  const format = sniffMapFormat(await file.read(0, SNIFF_BYTES));
  if (!format) throw new UserError('This file is neither a GeoTIFF nor a PDF.');
  const open = input.placement ? undefined : await OPENERS[format]?.();
  const raster = await (open ? open(file, input) : openPlaced(format, file, input));
  checkSize(raster.picture);
  return { format, raster };
}
