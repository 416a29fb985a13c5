import { fileNameOf } from '@core/exchange/write/bundle';
import { type FileOutput, fileOutput } from '@data/exchange/fileOutput';
import { type FileStore, SCRATCH } from '@platform/files';

import type { TransferControls } from './transfers';

const MIME_TYPES = {
  kml: 'application/vnd.google-earth.kml+xml',
  kmz: 'application/vnd.google-earth.kmz',
  gpx: 'application/gpx+xml',
  csv: 'text/csv',
  geojson: 'application/geo+json',
  gpkg: 'application/geopackage+sqlite3',
  zip: 'application/zip',
  pdf: 'application/pdf',
};
export type Ending = keyof typeof MIME_TYPES;

export interface ExportFile {
  path: string;
  mimeType: string;
  /** What the format could not hold. */
  warnings: string[];
}

/** In the progress bar, a photo counts as this many features. */
export const PHOTO_WEIGHT = 200;
export const PHOTOS_GONE = 'Some photos could not be read, and were left out.';

const FOLDER = `${SCRATCH}/export`;
/** The app that a file was shared with may go on reading it for a while. */
const KEEP_MS = 30 * 60_000;

/** A place for a new export, in a folder of its own so that it can bear the user's name for it. */
export async function newExportFile(
  files: FileStore,
  name: string,
  ending: Ending,
): Promise<ExportFile> {
  const earlier = (await files.list(FOLDER)).map(Number);
  const now = Math.max(Date.now(), ...earlier.map((time) => time + 1));
  for (const time of earlier) if (time < now - KEEP_MS) await files.remove(`${FOLDER}/${time}`);
  return {
    path: `${FOLDER}/${now}/${fileNameOf(name)}.${ending}`,
    mimeType: MIME_TYPES[ending],
    warnings: [],
  };
}

/** Fills the file, or removes it. `total` is what `each` and `advance` will have counted at the end. */
export async function streamTo(
  files: FileStore,
  { path, warnings }: ExportFile,
  total: number,
  { pause, progress }: TransferControls,
  write: (output: FileOutput, advance: (amount: number) => void) => Promise<void>,
): Promise<void> {
  let done = 0;
  const advance = (amount: number) => progress((done += amount) / total);
  const warn = (sentence: string) => warnings.includes(sentence) || warnings.push(sentence);
  const output = fileOutput(files, path, {
    zipped: /\.(zip|kmz)$/.test(path),
    pause,
    warn,
    onWritten: advance,
  });
  try {
    await write(output, advance);
    await output.close();
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
