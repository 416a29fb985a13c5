import type { Position } from 'geojson';
import type { Database } from 'sql.js';

import type { Extent } from '@core/crs/landing';
import type { VectorJobs } from '@core/engine/vectorJobs';
import { Packer } from '@core/exchange/bytes';
import { hasHeights, noExtent, partsOf, stretch } from '@core/exchange/parts';
import type { PackageLine, PackageTable } from '@core/exchange/write/geoPackage';
import { WGS84_PRJ } from '@core/exchange/write/prj';
import { pathsOf, vertexCount } from '@core/features/geometry';
import type { Geometry } from '@core/model/feature';
import type { InputFile, JobHandler } from '@engine/job';

import { openDatabase, quoted } from './sqlite';

const SQL_TYPES = { text: 'TEXT', number: 'REAL', date: 'DATE', time: 'DATETIME' };
const WGS84_ID = 4326;
const READ_BYTES = 2 ** 21;

/** The tables that GeoPackage 1.3 requires. */
const PRELUDE = `
  PRAGMA application_id = 1196444487;
  PRAGMA user_version = 10300;
  BEGIN;
  CREATE TABLE gpkg_spatial_ref_sys (
    srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY, organization TEXT NOT NULL,
    organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT);
  INSERT INTO gpkg_spatial_ref_sys VALUES
    ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
    ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL),
    ('WGS 84', ${WGS84_ID}, 'EPSG', ${WGS84_ID}, '${WGS84_PRJ}', NULL);
  CREATE TABLE gpkg_contents (
    table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE,
    description TEXT DEFAULT '',
    last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE,
    srs_id INTEGER REFERENCES gpkg_spatial_ref_sys(srs_id));
  CREATE TABLE gpkg_geometry_columns (
    table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents(table_name), column_name TEXT NOT NULL,
    geometry_type_name TEXT NOT NULL,
    srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys(srs_id),
    z TINYINT NOT NULL, m TINYINT NOT NULL, PRIMARY KEY (table_name, column_name));`;

/** GeoPackage's header, then well-known binary. Widens `extent` on the way. */
function toBlob(geometry: Geometry, multi: boolean, extent: Extent): Uint8Array {
  const parts = partsOf(geometry);
  const { points, lines, polygons } = parts;
  const raised = hasHeights(parts);
  const members = points.length + lines.length + polygons.length;
  const counts = polygons.length + (points.length ? 0 : pathsOf(geometry).length);
  const packer = new Packer(
    8 + (multi ? 9 : 0) + 5 * members + 4 * counts + vertexCount(geometry) * (raised ? 24 : 16),
  );
  const type = (points.length ? 1 : lines.length ? 2 : 3) + (raised ? 1000 : 0);

  function position(values: Position): void {
    stretch(extent, values);
    packer.double(values[0]!).double(values[1]!);
    if (raised) packer.double(values[2] ?? 0);
  }
  const counted =
    <Item>(write: (item: Item) => void) =>
    (items: Item[]) => {
      packer.int32(items.length);
      items.forEach(write);
    };
  const typed =
    <Item>(write: (item: Item) => void) =>
    (item: Item) => {
      packer.byte(1).int32(type);
      write(item);
    };

  packer.byte(0x47).byte(0x50).byte(0).byte(1).int32(WGS84_ID);
  if (multi)
    packer
      .byte(1)
      .int32(type + 3)
      .int32(members);
  points.forEach(typed(position));
  lines.forEach(typed(counted(position)));
  polygons.forEach(typed(counted(counted(position))));
  return packer.bytes;
}

function startTable(database: Database, table: PackageTable) {
  const { name, columns } = table;
  const type = table.geometryType.toUpperCase();
  const fields = columns.map((column) => `${quoted(column.key)} ${SQL_TYPES[column.type]}`);
  database.run(
    `CREATE TABLE ${quoted(name)} (fid INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, geom ${type}, ${fields.join()})`,
  );
  const insert = database.prepare(
    `INSERT INTO ${quoted(name)} VALUES (NULL, ?${', ?'.repeat(columns.length)})`,
  );
  const extent = noExtent();
  return {
    add: ([geometry, ...values]: Exclude<PackageLine, PackageTable>) =>
      insert.run([toBlob(geometry, type.startsWith('MULTI'), extent), ...values]),
    end() {
      database.run(
        `INSERT INTO gpkg_contents (table_name, identifier, data_type, min_x, min_y, max_x, max_y, srs_id)
         VALUES (?, ?, 'features', ?, ?, ?, ?, ${WGS84_ID})`,
        [name, name, ...extent],
      );
      const heights = table.hasHeights ? 2 : 0;
      database.run(`INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', ?, ${WGS84_ID}, ?, 0)`, [
        name,
        type,
        heights,
      ]);
    },
  };
}

async function* linesOf(file: InputFile): AsyncGenerator<[lines: string[], fraction: number]> {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let at = 0; at < file.size; at += READ_BYTES) {
    const lines = decoder.decode(await file.read(at, READ_BYTES), { stream: true }).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield [lines, at / file.size];
  }
}

export const writeGeoPackage: JobHandler<VectorJobs['writeGeoPackage']> = async (_, context) => {
  const database = await openDatabase();
  database.run(PRELUDE);
  let table: ReturnType<typeof startTable> | undefined;
  for await (const [lines, fraction] of linesOf(await context.open('lines'))) {
    void context.emit({ fraction });
    for (const text of lines) {
      const line = JSON.parse(text) as PackageLine;
      if (Array.isArray(line)) table?.add(line);
      else {
        table?.end();
        table = startTable(database, line);
      }
    }
  }
  table?.end();
  database.run('COMMIT');
  const [bytes, file] = [database.export(), await context.create('target')];
  for (let at = 0; at < bytes.length; at += READ_BYTES)
    await file.append(bytes.subarray(at, at + READ_BYTES));
  await file.close();
  database.close();
  return null;
};
