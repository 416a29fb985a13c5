import type { CsvColumns } from '@core/exchange/csvColumns';
import { type Parts, pointParts } from '@core/exchange/parts';
import { FORMULA, PHOTO_SEPARATOR, PHOTOS_KEY } from '@core/exchange/recorded';
import { readNumber } from '@core/units/number';

import { BAD_POSITION, NO_POSITION, type Reading, type Row } from '../harvest';

import { axisReader, isCoordinate, readPlace } from './cells';

const SHIFTED = 'More cells than the header, so the coordinates may have moved along';

/** Excel's ="007" and an apostrophe before a formula both only say that the cell is text. */
function toText(cell: string): string | undefined {
  if (cell[0] === "'" && FORMULA.test(cell)) return cell.slice(1);
  return (cell[0] === '=' && /^="([^"]*)"$/.exec(cell)?.[1]) || cell || undefined;
}

/** The rows as a table in the file's own coordinates, and the codes that its geometries carry. */
export function toTable(
  rows: string[][],
  firstRow: number,
  header: string[] | undefined,
  keys: string[],
  columns: CsvColumns,
  reading: Reading,
) {
  const { harvest } = reading;
  const table = harvest.addTable(reading.name, 'Row');

  const used = columns.kind === 'one' ? [columns.column] : [columns.y, columns.x];
  // The app's own export repeats a point's WKT in columns for spreadsheets.
  const repeated =
    keys[0] === 'WKT' && keys.includes('created_at') ? ['latitude', 'longitude'] : [];
  const dropped = [...used, ...repeated.map((key) => keys.indexOf(key))];
  const photosAt = keys.indexOf(PHOTOS_KEY);
  const srids = new Set<number>();
  keys.forEach((key, at) =>
    table.addColumn(toText(key) ?? '', {
      listed: !!key && at !== photosAt && !dropped.includes(at),
    }),
  );

  function placeReader(): (row: string[]) => Parts | null {
    if (columns.kind === 'one') {
      return (row) => {
        const { parts, srid } = readPlace(row[columns.column]!, columns.xFirst);
        if (srid) srids.add(srid);
        return parts;
      };
    }
    const [xOf, yOf] = [
      axisReader(header ?? [], columns, 'lon'),
      axisReader(header ?? [], columns, 'lat'),
    ];
    return (row) => {
      const [x, y] = [xOf(row), yOf(row)];
      if (Number.isNaN(x + y)) return null;
      const height = row[columns.z ?? -1];
      if (!height) return pointParts([x, y]);
      // "1,212" is read in the way that the row's coordinates are written.
      const mark = /,\d+[^\d.]*$/.test(row[columns.x]!) ? '.' : '';
      return pointParts([
        x,
        y,
        Number(height) || (readNumber(height) ?? Number(height.replace(',', mark))),
      ]);
    };
  }
  const partsIn = placeReader();

  function mayBeShifted(row: string[]): boolean {
    let extra = row.length - (header ?? row).length;
    while (extra > 0 && !row[header!.length + extra - 1]) extra--;
    return extra > 0 && used.every((at) => isCoordinate(row[at + extra] ?? ''));
  }

  for (let number = firstRow + 1; number <= rows.length; number++) {
    const cells = rows[number - 1]!;
    const placed = used.some((at) => cells[at]);
    const parts = placed ? partsIn(cells) : null;
    if (!parts) {
      if (cells.every((cell, at) => !cell || cell === header?.[at])) continue;
      const name = placed ? used.map((at) => cells[at]).join(', ') : cells.find(Boolean);
      harvest.leaveOut(table.label({ number, name }), placed ? BAD_POSITION : NO_POSITION);
    } else if (mayBeShifted(cells)) harvest.leaveOut(table.label({ number }), SHIFTED);
    else {
      while (table.columns.length < cells.length) table.addColumn('');
      const row: Row = { number, parts, cells: cells.map(toText) };
      for (const at of dropped) if (at >= 0) row.cells[at] = undefined;
      const photos =
        photosAt < 0 ? undefined : cells[photosAt]?.split(PHOTO_SEPARATOR).map(reading.beside);
      if (photos?.every((entry) => entry !== undefined)) {
        row.photos = photos;
        row.cells[photosAt] = undefined;
      }
      harvest.addRow(table, row);
    }
  }
  return { table, srids: [...srids] };
}
