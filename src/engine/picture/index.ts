import type { PictureJobs } from '@core/engine/pictureJobs';
import { UserError } from '@core/errors';
import { SNIFF_BYTES, sniffMapFormat } from '@core/files/sniff';
import type { JobHandlers } from '@engine/job';
import { checkSize } from '@engine/raster/limits';
import { withCrew } from '@engine/tiles/crew';

import { openPictures } from './open';

export const pictureJobs: JobHandlers<PictureJobs> = {
  async showPicture({ pageIndex, password }, { open, create }) {
    const file = await open('source');
    const format = sniffMapFormat(await file.read(0, SNIFF_BYTES));
    if (!format) throw new UserError('This file is not a picture.');
    const { picture, pageCount = 1 } = await openPictures(format, file, pageIndex, password);
    checkSize(picture);
    const jpeg = await withCrew(file, 1, ([hand]) => hand!.shrink({ format, picture }));
    const output = await create('picture');
    await output.append(jpeg);
    await output.close();
    return { outcome: 'picture', widthPx: picture.widthPx, heightPx: picture.heightPx, pageCount };
  },
};
