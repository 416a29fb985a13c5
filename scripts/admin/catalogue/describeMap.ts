import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { UserError } from '@core/errors';
import { catalogueItemSchema, PIECE_BYTES } from '@core/model/catalogueItem';
import type { Engine } from '@data/engine/client';
import type { FileStore } from '@platform/files';

import { hashOf } from '../../../functions/src/hash';
import { checksumOf } from '../../../functions/src/maps/catalogue/mapFile';
import { launchEngines } from '../../engine/chromiumHost';
import { diskFiles } from '../../engine/diskFiles';
import { nodeEngine } from '../../engine/nodeEngine';

async function describe(source: string, engine: Engine, files: FileStore, folder: string) {
  const sizeBytes = await files.size(source);
  if (!sizeBytes) throw new UserError(`${source} is missing or empty.`);
  const thumbnail = path.join(folder, 'picture.jpg');
  const paths = { source, preview: 'preview.pmtiles', tiles: 'tiles.pmtiles', thumbnail };
  const map = await engine.run('tileMap', {}, { paths });
  if (map.outcome !== 'map') throw new UserError(`Buyers could not open this map. ${map.message}`);

  const checksums: string[] = [];
  for (let offset = 0; offset < sizeBytes; offset += PIECE_BYTES)
    checksums.push(checksumOf(await files.read(source, offset, PIECE_BYTES)));
  const fileType = catalogueItemSchema.shape.fileType.parse(map.fileType);
  const edition = hashOf(...checksums).slice(0, 12);
  return {
    facts: { fileType, bbox: map.sheet.bbox, sizeBytes, checksums, edition },
    jpegBase64: await readFile(thumbnail, 'base64'),
  };
}

export type MapDescription = Awaited<ReturnType<typeof describe>>;

/** What the catalogue says of each file, found by importing it as a buyer's phone will. */
export async function describeMaps(sources: readonly string[]): Promise<MapDescription[]> {
  const engines = await launchEngines();
  const folder = await mkdtemp(path.join(tmpdir(), 'backsight-'));
  try {
    const files = diskFiles(folder);
    const engine = nodeEngine(engines.host(), files);
    const described = [];
    for (const source of sources) described.push(await describe(source, engine, files, folder));
    return described;
  } finally {
    await engines.close();
    await rm(folder, { recursive: true });
  }
}
