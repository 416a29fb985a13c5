import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import type { Inspection } from './inspection';

const pointsSchema = z.array(z.tuple([z.number(), z.number()]));

export async function inspectMap(inspection: Inspection): Promise<object> {
  const { engine, file, out, crs, password, frame } = inspection;
  const at = inspection.at
    ? pointsSchema.parse(JSON.parse(await readFile(inspection.at, 'utf8')))
    : undefined;
  const paths = {
    source: file,
    preview: path.join(out, 'preview.pmtiles'),
    tiles: path.join(out, 'tiles.pmtiles'),
    thumbnail: path.join(out, 'thumbnail.jpg'),
  };

  const startMs = performance.now();
  const elapsed = () => (performance.now() - startMs) / 1000;
  let firstView: number | undefined;
  const result = await engine.run(
    'tileMap',
    { crs, password, frameKey: frame, at },
    {
      paths,
      onEvent({ type }) {
        if (type === 'preview') firstView = elapsed();
      },
    },
  );
  const total = elapsed();
  if (result.outcome !== 'map') return result;

  const { sheet, frames, pyramid } = result;
  return {
    outcome: 'map',
    crs: sheet.crs.code ? `${sheet.crs.name} (${sheet.crs.code})` : sheet.crs.name,
    bbox: sheet.bbox,
    size: [sheet.widthPx, sheet.heightPx],
    metresPerPixel: sheet.metresPerPixel,
    frames,
    pyramid,
    tiles: paths.tiles,
    thumbnail: paths.thumbnail,
    seconds: { firstView: firstView ?? total, total },
    at: result.at,
  };
}
