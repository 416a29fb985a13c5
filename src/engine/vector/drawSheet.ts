import { PMTiles } from 'pmtiles';

import type { VectorJobs } from '@core/engine/vectorJobs';
import { toScreen } from '@core/scene/camera';
import type { JobHandler } from '@engine/job';

/** About 250 pixels to the inch on the printed page. */
const DENSITY = 2.5;

export const drawSheet: JobHandler<VectorJobs['drawSheet']> = async (
  { view, pyramid, bbox },
  job,
) => {
  const file = await job.open('tiles');
  const archive = new PMTiles({
    getKey: () => 'sheet',
    getBytes: async (offset, length) => ({ data: (await file.read(offset, length)).buffer }),
  });
  const worldPx = 512 * 2 ** view.zoom * DENSITY;
  const sharpest = Math.ceil(Math.log2(worldPx / pyramid.tileSize));
  const zoom = Math.max(pyramid.minZoom, Math.min(pyramid.maxZoom, sharpest));
  const [across, side] = [2 ** zoom, worldPx / 2 ** zoom];
  const size: [number, number] = [view.width * DENSITY, view.height * DENSITY];
  const corners = [toScreen(view, [bbox[0], bbox[3]]), toScreen(view, [bbox[2], bbox[1]])] as const;

  /** The tiles along one axis that are both in view and on the sheet, on whole pixels. */
  function tilesAlong(axis: 0 | 1) {
    const origin = toScreen(view, [0, 0])[axis] * DENSITY - worldPx / 2;
    const edge = (index: number) => Math.round(origin + index * side);
    const [first = 0, last = 0] = corners.map((corner) =>
      Math.floor((Math.max(0, Math.min(size[axis], corner[axis] * DENSITY)) - origin) / side),
    );
    return Array.from({ length: last - first + 1 }, (_, step) => {
      const [index, start] = [first + step, edge(first + step)];
      return { index: (index + across) % across, start, length: edge(index + 1) - start };
    });
  }

  const canvas = new OffscreenCanvas(...size);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = '#fff';
  context.fillRect(0, 0, ...size);
  context.imageSmoothingQuality = 'high';
  for (const row of tilesAlong(1)) {
    for (const column of tilesAlong(0)) {
      const tile = await archive.getZxy(zoom, column.index, row.index);
      if (!tile) continue;
      const bitmap = await createImageBitmap(new Blob([tile.data]));
      context.drawImage(bitmap, column.start, row.start, column.length, row.length);
      bitmap.close();
    }
  }
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  const target = await job.create('target');
  await target.append(new Uint8Array(await jpeg.arrayBuffer()));
  await target.close();
  return null;
};
