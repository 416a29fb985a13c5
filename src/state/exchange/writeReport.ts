import pLimit from 'p-limit';

import { UserError } from '@core/errors';
import { bboxCentre } from '@core/geo/bbox';
import type { Photo } from '@core/model/photo';
import { type Report, reportHtml } from '@core/report/document';
import { OVERVIEW_SIZE } from '@core/report/overview';
import { fitCamera, type Size, zoomForScale } from '@core/scene/camera';
import { formatNumber } from '@core/units/number';
import { redrawInto, scaled } from '@data/field/pictures';
import { SCRATCH } from '@platform/files';
import type { Paper } from '@platform/printing';

import { type ExportFile, newExportFile, PHOTOS_GONE } from './exportFile';
import type { Sources } from './sources';
import { describe, type ExportSubject, gather } from './subject';
import type { TransferControls } from './transfers';

const [MOST_FEATURES, MOST_PHOTOS] = [500, 1000];
/** Android prints about 15 MB of HTML at most, so the photos share this many pixels. */
const PHOTO_PIXELS = 24e6;
const LONGEST_SIDE_PX = 800;
const PHOTOS_AT_ONCE = 4;
/** The closest that the overview comes to features with no sheet under them. */
const BARE_METRES_PER_POINT = 0.05;

const A4: Paper = { widthPt: 595, heightPt: 842, marginPt: 40 };
const LETTER: Paper = { ...A4, widthPt: 612, heightPt: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** Null where a print dialog has taken the report over. */
export async function writeReport(
  stores: Sources,
  subject: ExportSubject,
  { signal, pause, progress }: TransferControls,
): Promise<ExportFile | null> {
  const { platform, engine, settings, coordinates } = stores;
  const { files, device, printer } = platform;
  const [layer] = (await gather(stores, subject)).layers;
  const { bbox, sheet } = describe(stores, subject);
  const photos = layer?.features.flatMap((feature) => feature.photos) ?? [];
  if (!layer || !bbox || layer.features.length > MOST_FEATURES || photos.length > MOST_PHOTOS) {
    throw new UserError(
      `A report holds up to ${MOST_FEATURES} features and ${formatNumber(MOST_PHOTOS)} photos. ` +
        'Select some in the layer’s table (Pro), then export those.',
    );
  }

  const file = await newExportFile(files, `${layer.name} report`, 'pdf');
  async function inBase64(draw: (path: string) => Promise<unknown>): Promise<string> {
    const scratch = `${SCRATCH}/${device.newId()}.jpg`;
    await draw(scratch);
    const base64 = await files.readBase64(scratch, 0, (await files.size(scratch)) ?? 0);
    await files.remove(scratch);
    return base64;
  }

  const finest = sheet ? sheet.frame.sheet.metresPerPixel / 3 : BARE_METRES_PER_POINT;
  const view = {
    ...fitCamera(bbox, OVERVIEW_SIZE, zoomForScale(bboxCentre(bbox), finest)),
    ...OVERVIEW_SIZE,
  };
  const paper = LETTER_REGIONS.includes(device.locale().regionCode ?? '') ? LETTER : A4;
  const report: Report = {
    layer,
    view,
    pictures: new Map<Photo, string>(),
    units: settings.getState().units,
    notation: coordinates.getState(),
    marginPt: paper.marginPt,
  };

  if (sheet) {
    const { tilesPath, pyramid } = sheet.frame;
    const input = { view, pyramid, bbox: sheet.frame.sheet.bbox };
    const picture = await inBase64((target) =>
      engine.run('drawSheet', input, { signal, paths: { tiles: tilesPath, target } }),
    );
    report.sheet = { name: sheet.mapName, picture };
  }
  const sidePx = Math.min(LONGEST_SIDE_PX, Math.floor(Math.sqrt(PHOTO_PIXELS / photos.length)));
  const shrunk = { format: 'jpg', sizeFor: (size: Size) => scaled(size, sidePx, 1) } as const;
  await pLimit(PHOTOS_AT_ONCE).map(photos, async (photo, index) => {
    await pause();
    progress((index + 1) / (photos.length + 2));
    try {
      const uri = files.uri(photo.localPath);
      report.pictures.set(photo, await inBase64((path) => redrawInto(platform, uri, path, shrunk)));
    } catch {
      file.warnings = [PHOTOS_GONE];
    }
  });

  const printed = await printer.toPdf(reportHtml(report), paper, file.path);
  await pause();
  return printed ? file : null;
}
