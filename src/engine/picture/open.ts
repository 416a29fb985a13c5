import { NO_LOCATION } from '@core/engine/job';
import type { TileMapInput } from '@core/engine/mapJobs';
import { UserError } from '@core/errors';
import type { MapFormat } from '@core/files/sniff';
import { fitPlacement } from '@core/georef/placement';
import { Refused, type InputFile } from '@engine/job';
import type { Raster } from '@engine/raster/source';
import { mappingOf } from '@engine/tiff/tiePoints';

import { openPhoto } from './photo';

type Pictures = Pick<Raster, 'picture' | 'preview'> & { pageCount?: number };

/** A file's pixels, whether or not it says where they lie. */
export async function openPictures(
  format: MapFormat,
  file: InputFile,
  pageIndex: number,
  password?: string,
): Promise<Pictures> {
  if (format === 'pdf')
    return (await import('@engine/pdf/open')).openPdfPage(file, pageIndex, password);
  if (format === 'tiff') return (await import('@engine/tiff/open')).tiffPictures(file);
  return { picture: await openPhoto(file), preview: null };
}

/** A picture where the user's control points put it. */
export async function openPlaced(
  format: MapFormat,
  file: InputFile,
  { placement, password }: TileMapInput,
): Promise<Raster> {
  if (!placement) throw new Refused({ outcome: 'no-location', message: NO_LOCATION });
  const { picture, preview } = await openPictures(format, file, placement.pageIndex, password);
  const fit = fitPlacement(placement, picture);
  if ('problem' in fit) throw new UserError(fit.problem);
  return {
    fileType: format === 'pdf' ? 'pdf' : 'picture',
    picture,
    preview,
    crs: fit.crs,
    ...mappingOf(fit.transform),
  };
}
