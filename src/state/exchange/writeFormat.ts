import type { Crs } from '@core/crs/crs';
import { type Format, FORMATS } from '@core/exchange/formats';
import { type Bundle, namePhotos, type Output } from '@core/exchange/write/bundle';
import { writeCsv } from '@core/exchange/write/csv';
import { writeGeoJson } from '@core/exchange/write/geoJson';
import { writePackageLines } from '@core/exchange/write/geoPackage';
import { writeGpx } from '@core/exchange/write/gpx';
import { writeKml } from '@core/exchange/write/kml';
import { writeShapefiles } from '@core/exchange/write/shapefile';
import { formatCount } from '@core/units/number';

import {
  type Ending,
  type ExportFile,
  newExportFile,
  PHOTO_WEIGHT,
  PHOTOS_GONE,
  streamTo,
} from './exportFile';
import type { Sources } from './sources';
import { describe, type ExportSubject, gather } from './subject';
import type { TransferControls } from './transfers';

export interface ExportChoice {
  format: Format;
  /** For the formats that can carry them. */
  withPhotos?: boolean;
  /** For a shapefile that is not to be in WGS 84. */
  crs?: Crs;
}

interface Writer {
  write(bundle: Bundle, output: Output, crs?: Crs): Promise<void>;
  ending: Ending;
  endingWithPhotos?: Ending;
}

const WRITERS: Record<Format, Writer> = {
  kml: { write: writeKml, ending: 'kml', endingWithPhotos: 'kmz' },
  gpx: { write: writeGpx, ending: 'gpx' },
  csv: { write: writeCsv, ending: 'csv', endingWithPhotos: 'zip' },
  geojson: { write: writeGeoJson, ending: 'geojson' },
  shp: { write: writeShapefiles, ending: 'zip' },
  gpkg: { write: writePackageLines, ending: 'gpkg' },
};

export async function writeFormat(
  stores: Sources,
  subject: ExportSubject,
  { format, withPhotos, crs }: ExportChoice,
  controls: TransferControls,
): Promise<ExportFile> {
  const { files } = stores.platform;
  const [{ proTool }, { write, ending, endingWithPhotos }] = [FORMATS[format], WRITERS[format]];
  if (proTool) stores.entitlement.require(proTool);
  const bundle = await gather(stores, subject);
  if (withPhotos && endingWithPhotos) bundle.photoPaths = namePhotos(bundle.layers);
  const { name, layers, tracks, photoPaths } = bundle;
  const file = await newExportFile(files, name, (photoPaths.size && endingWithPhotos) || ending);
  const total =
    layers.reduce((sum, { features }) => sum + features.length, photoPaths.size * PHOTO_WEIGHT) +
    tracks.reduce((sum, { pointCount }) => sum + pointCount, 0);

  const streamed = format === 'gpkg' ? { ...file, path: `${file.path}.lines` } : file;
  await streamTo(files, streamed, total, controls, async (output, advance) => {
    await write(bundle, output, crs);
    const behind = endingWithPhotos ? 0 : describe(stores, subject).photos;
    if (behind)
      output.warn(
        `This file leaves out ${formatCount(behind, 'photo')}. KML and CSV carry photos.`,
      );
    for (const [photo, path] of photoPaths) {
      if (!(await output.picture(path, photo.localPath))) output.warn(PHOTOS_GONE);
      advance(PHOTO_WEIGHT);
    }
  });
  if (streamed !== file) {
    await stores.engine
      .run('writeGeoPackage', null, {
        signal: controls.signal,
        paths: { lines: streamed.path, target: file.path },
        onEvent: ({ fraction }) => controls.progress(0.5 + fraction / 2),
      })
      .finally(() => files.remove(streamed.path));
  }
  return file;
}
