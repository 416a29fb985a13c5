import type { Database, SqlValue } from 'sql.js';

import { UserError } from '@core/errors';
import { viewOf } from '@core/exchange/bytes';
import { damaged } from '@core/exchange/limits';
import { noParts, type Parts } from '@core/exchange/parts';

import { type Column, type Reading, type Row, toCell } from '../harvest';
import { place } from '../place';
import { readWkb } from '../wkb';
import { openDatabase, quoted } from './sqlite';

const PAGE_SIZE_AT = 16;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

// Views and virtual tables are left out, because they would run the file's own SQL.
const CONTENTS = `
  SELECT c.table_name, g.column_name, g.srs_id, s.organization, s.organization_coordsys_id,
    s.definition, m.rootpage
  FROM gpkg_contents c
  LEFT JOIN gpkg_geometry_columns g ON g.table_name = c.table_name COLLATE NOCASE
  LEFT JOIN gpkg_spatial_ref_sys s ON s.srs_id = g.srs_id
  LEFT JOIN sqlite_master m ON m.name = c.table_name COLLATE NOCASE AND m.type = 'table'`;
const OWN_TABLES = `
  SELECT name FROM sqlite_master WHERE type = 'table' AND rootpage > 0
    AND name IN ('gpkg_contents', 'gpkg_geometry_columns', 'gpkg_spatial_ref_sys')`;

const rowsOf = (database: Database, sql: string) => database.exec(sql)[0]?.values ?? [];

function partsOfBlob(blob: unknown): Parts {
  if (!(blob instanceof Uint8Array)) return noParts();
  return readWkb(blob.subarray(8 + (ENVELOPE_BYTES[(blob[3]! >> 1) & 7] ?? 0))).parts;
}

const typeOf = (declared: string): Column['type'] =>
  /INT|REAL|DOUB|FLOA|NUM/i.test(declared) ? 'number' : /^DATE$/i.test(declared) ? 'date' : 'text';

function readTable(database: Database, name: string, geometryKey: string, { harvest }: Reading) {
  const table = harvest.addTable(name, `${name}, feature`);
  const fields = rowsOf(database, `PRAGMA table_info(${quoted(name)})`)
    .map(([, key, type, , , primary]) => ({ key: String(key), type: String(type), primary }))
    .filter(
      ({ key, primary }) =>
        !(primary && key === 'fid') && key.toLowerCase() !== geometryKey.toLowerCase(),
    );
  for (const { key, type } of fields)
    table.addColumn(key, /BLOB/i.test(type) ? {} : { type: typeOf(type), listed: true });

  const keys = [geometryKey, ...fields.map(({ key }) => key)].map(quoted);
  const statement = database.prepare(`SELECT ${keys.join()} FROM ${quoted(name)}`);
  // The typings lack the option that keeps 64-bit identifiers whole.
  const get = statement.get.bind(statement) as (...options: unknown[]) => (SqlValue | bigint)[];
  while (statement.step()) {
    const [blob, ...values] = get(null, { useBigInt: true });
    const row: Row = { number: table.rows.length + 1, parts: partsOfBlob(blob), cells: [] };
    row.cells = values.map((value, index) => {
      if (value instanceof Uint8Array) {
        (row.photos ??= []).push({ name: table.label(row), read: async () => value });
        return undefined;
      }
      if (typeof value !== 'bigint') return toCell(value);
      if (fields[index]?.type === 'BOOLEAN') return String(Boolean(value));
      return Number.isSafeInteger(Number(value)) ? Number(value) : String(value);
    });
    harvest.addRow(table, row);
  }
  return table;
}

async function readTables(database: Database, reading: Reading): Promise<void> {
  if (rowsOf(database, OWN_TABLES).length < 3)
    throw new UserError('This database is not a GeoPackage of features.');
  const contents = rowsOf(database, CONTENTS);
  for (const [index, [name, column, srsId, authority, code, wkt, stored]] of contents.entries()) {
    reading.progress(index / contents.length);
    if (!column || !stored) {
      reading.harvest.leaveOut(String(name), 'Tiles, views and tables with no geometry');
      continue;
    }
    const table = readTable(database, String(name), String(column), reading);
    const stated = {
      wkt: String(wkt),
      code: /EPSG|ESRI/i.test(String(authority)) ? Number(code) : 0,
    };
    const undefinedCrs =
      Number(srsId) <= 0 || (/^(undefined|LOCAL_CS\["Undefined)/.test(stated.wkt) && !stated.code);
    await place(table, undefinedCrs ? null : stated, reading);
  }
}

export async function readGeoPackage(bytes: Uint8Array, reading: Reading): Promise<void> {
  // SQLite takes a last page that is cut short for an empty one.
  if (bytes.length % viewOf(bytes).getUint16(PAGE_SIZE_AT)) throw damaged('This GeoPackage');
  const database = await openDatabase(bytes);
  await readTables(database, reading).finally(() => database.close());
}
