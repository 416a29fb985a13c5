import { unzipSync } from 'fflate';
import pLimit from 'p-limit';

import { pacer } from '@core/pace';
import { GLYPHS_FOLDER, LABEL_FONT } from '@core/scene/labels';
import { type FileStore, SCRATCH } from '@platform/files';

const FOLDER = `${GLYPHS_FOLDER}/${LABEL_FONT}`;
const COMPLETE = `${FOLDER}/complete`;
const ARCHIVE = `${SCRATCH}/glyphs.zip`;

/** Unpacks the label font, once, to where a map view can read each range by its name. */
export async function installGlyphs(files: FileStore, archiveUri: () => Promise<string>) {
  if (await files.size(COMPLETE)) return;
  await files.copyIn(await archiveUri(), ARCHIVE);
  const ranges = unzipSync(await files.read(ARCHIVE, 0, (await files.size(ARCHIVE)) ?? 0));
  await files.remove(ARCHIVE);
  const pause = pacer();
  await pLimit(16).map(Object.entries(ranges), async ([name, bytes]) => {
    await files.write(`${FOLDER}/${name}`, bytes);
    await pause();
  });
  await files.write(COMPLETE, LABEL_FONT);
}
