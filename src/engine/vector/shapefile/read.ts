import { damaged } from '@core/exchange/limits';
import { noParts } from '@core/exchange/parts';

import type { Reading } from '../harvest';
import { place } from '../place';
import { decodeText } from '../text';
import { openDbf } from './dbf';
import { readShapes } from './shapes';

/** `fileOf` gives the member of the set with that ending, if the zip has it. */
export async function readShapefile(
  fileOf: (ending: string) => Promise<Uint8Array> | undefined,
  reading: Reading,
): Promise<void> {
  const { harvest, name } = reading;
  const endings = ['shp', 'shx', 'dbf', 'prj', 'cpg', 'cst'];
  const [shp, shx, dbf, ...texts] = await Promise.all(endings.map(fileOf));
  const [wkt, cpg, cst] = texts.map((bytes) => (bytes && decodeText(bytes).trim()) || undefined);
  const table = harvest.addTable(name, `${name}, record`);
  try {
    const shapes = readShapes(shp!, shx);
    const records = dbf?.length ? openDbf(dbf, cpg ?? cst) : undefined;
    if (!records) harvest.leaveOut(name, 'Attributes, because the .dbf file is missing');
    records?.columns.forEach((column) => table.addColumn(column.key, column));
    const count = Math.max(shapes.length, records?.count ?? 0);
    for (let index = 0; index < count; index++) {
      const [parts = noParts(), number] = [shapes[index], index + 1];
      const cells = records ? records.cellsAt(index) : [];
      if (!cells) harvest.leaveOut(table.label({ number }), 'Marked as deleted');
      else if (!parts) harvest.leaveOut(table.label({ number }), '3D surfaces (multipatch)');
      else harvest.addRow(table, { number, parts, cells });
      reading.progress(index / count);
    }
  } catch (error) {
    throw error instanceof RangeError ? damaged(`The shapefile “${name}”`) : error;
  }
  await place(table, wkt ? { wkt } : null, reading);
}
