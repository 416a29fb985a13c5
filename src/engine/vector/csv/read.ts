import { UserError } from '@core/errors';
import type { ColumnsQuestion, CsvColumns } from '@core/exchange/csvColumns';

import type { Reading, Table } from '../harvest';
import { centreOf, extentOf, mostlyDegrees, place } from '../place';
import { isGeometry } from './cells';
import { wordsOf } from './headers';
import { readRows } from './rows';
import { toTable } from './table';

/** Ends the reading with a question for the user. */
export class ColumnsUnclear extends Error {
  constructor(readonly question: ColumnsQuestion) {
    super(question.message);
  }
}

const PREVIEW_ROWS = 4;
const METRES_PER_FOOT = 0.3048;
/** Degrees on these lie up to hundreds of metres from the same numbers on WGS 84. */
const OLD_DATUM =
  /\b(NAD[ _-]?(19)?27|ED[ _-]?50|OSGB[ _-]?(19)?36|AGD[ _-]?(66|84)|NZGD[ _-]?(19)?49|SAD[ _-]?69|Pulkovo)\b/i;

const turned = (columns: CsvColumns): CsvColumns =>
  columns.kind === 'one'
    ? { ...columns, xFirst: !columns.xFirst }
    : { ...columns, x: columns.y, y: columns.x };

/** Names for a file with no header, which around the coordinates is nearly always a surveyor's. */
function surveyKeys(width: number, columns: CsvColumns | null): string[] {
  const last = columns?.kind === 'two' ? Math.max(columns.x, columns.y, columns.z ?? 0) : NaN;
  return Array.from({ length: width }, (_, at) => {
    if (columns?.kind === 'two' && at === columns.z) return 'Elevation';
    return at === 0 ? 'Point' : at === last + 1 && at === width - 1 ? 'Description' : '';
  });
}

function requireOneZone(words: string[], data: string[][]): void {
  const at = words.findIndex((each) => /^(utm ?)?(zone|zona|huso)$/.test(each));
  const zones = new Set(
    at < 0 ? [] : data.flatMap((row) => /^\d\d?(?= ?[a-z]?$)/i.exec(row[at] ?? '') ?? []),
  );
  if (zones.size < 2) return;
  throw new UserError(
    `The rows lie in zones ${[...zones].join(', ')}, which no one coordinate system places. ` +
      'Import one zone at a time, or rename the column if these are not grid zones.',
  );
}

function scaleHeights({ rows }: Table, metresPerUnit: number): void {
  if (metresPerUnit !== 1) for (const { parts } of rows) parts.points[0]![2]! *= metresPerUnit;
}

export async function readCsv(text: string, reading: Reading): Promise<void> {
  const { rows, layout } = readRows(text);
  if (!layout) return;
  const header = rows[layout.headerRow];
  const words = (header ?? []).map(wordsOf);
  const sample = rows
    .slice(layout.firstRow, layout.firstRow + 300)
    .filter((row) => row.some(Boolean));
  const width = Math.max(
    header?.length ?? 0,
    ...sample.map((row) => row.findLastIndex(Boolean) + 1),
  );
  const unclear = (message: string, proposal: CsvColumns | null) =>
    new ColumnsUnclear({
      outcome: 'needs-columns',
      message,
      headers: Array.from({ length: width }, (_, at) => header?.[at] || `Column ${at + 1}`),
      firstRows: sample.slice(0, PREVIEW_ROWS).map((row) => row.map((cell) => cell.slice(0, 80))),
      proposal,
    });

  const columns = reading.columns ?? layout.columns;
  if (!columns) throw unclear('No column is named as a coordinate. If two are, choose them.', null);
  const keys = header ?? surveyKeys(width, columns);
  const { table, srids } = toTable(rows, layout.firstRow, header, keys, columns, reading);
  if (srids.length > 1)
    throw new UserError('The rows of this file are in different coordinate systems.');
  if (!table.rows.length) return;

  const extent = extentOf(table);
  const degrees = mostlyDegrees(table);
  const hasAxes =
    columns.kind === 'two' || !sample.some((row) => isGeometry(row[columns.column] ?? ''));
  const datumAt = words.findIndex((each) => /datum/.test(each));
  const remarks = [...rows.slice(0, layout.firstRow).flat(), ...sample.map((row) => row[datumAt])]
    .join(' ')
    .replaceAll('_', ' ');
  const otherCrs =
    !degrees || (columns.otherCrs ?? (OLD_DATUM.test(remarks) && !/WGS/i.test(remarks)));

  if (!reading.columns) {
    const [leastX, leastY, mostX, mostY] = extent.map(Math.abs) as typeof extent;
    if (!degrees && hasAxes && Math.max(leastX, mostX) <= 90 && Math.max(leastY, mostY) <= 180)
      throw unclear(
        'The latitudes are beyond 90°, so the columns seem to be swapped.',
        turned(columns),
      );
    // Small numbers under X and Y may be degrees, or metres on a site's own grid.
    if (!layout.sure || (degrees && (layout.naming ?? 'degrees') !== 'degrees'))
      throw unclear('Check which columns hold the position.', { ...columns, otherCrs });
  }

  let metresPerUnit = 1;
  if (otherCrs && hasAxes) {
    if (!degrees) requireOneZone(words, rows.slice(layout.firstRow));
    const check = reading.crs && (await import('./grid')).checkAxes(reading.crs, centreOf(extent));
    if (check && check.fitsTurned && columns.orderCheckedIn !== reading.crs) {
      const { name, northFirst } = check.system;
      const checked = { ...columns, otherCrs, orderCheckedIn: reading.crs };
      if (!check.fits)
        throw unclear(
          `The points lie within ${name} only with the columns swapped, as below.`,
          turned(checked),
        );
      if (northFirst && layout.naming === 'xy')
        throw unclear(`In ${name}, X often means the northing. Check the columns.`, checked);
    }
    if (check && !degrees) metresPerUnit = check.system.unit.size;
  }
  if (columns.kind === 'two' && columns.z !== undefined) {
    const unit = words[columns.z] ?? '';
    scaleHeights(
      table,
      /\b(ft|feet)$/.test(unit) ? METRES_PER_FOOT : /\b(m|met\w+)$/.test(unit) ? 1 : metresPerUnit,
    );
  }
  await place(table, srids.length || otherCrs ? { code: srids[0] } : null, reading);
}
