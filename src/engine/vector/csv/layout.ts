import { type CsvColumns, readCoordinate } from '@core/exchange/csvColumns';

import { axisOf, isCoordinate, isGeometry, splitPair } from './cells';
import { heightColumn, namedPairs, type Naming, wordsOf } from './headers';

/** Where a table starts and where its positions seem to be. */
export interface Layout {
  /** -1 where there is none. */
  headerRow: number;
  firstRow: number;
  columns: CsvColumns | null;
  /** Whether the file itself says so, and the user need not be asked. */
  sure: boolean;
  naming?: Naming;
}

/** Title rows are looked for this far down. */
const HEADER_ROWS = 100;

/** In several languages, the word for longitude is also the word for length. */
const ALSO_LENGTH = /^(lae?nge|lengte|dlugosc|delka)( [ck]?m)?$/;

const filled = (row: string[]) => row.filter(Boolean).length;
const isData = (row: string[]) =>
  row.some((cell) => isCoordinate(cell) || isGeometry(cell) || splitPair(cell));

function byHeaders(rows: string[][]): Layout | undefined {
  let unproven: Layout | undefined;
  for (const [headerRow, header] of rows.slice(0, HEADER_ROWS).entries()) {
    const words = header.map(wordsOf);
    for (const { x, y, naming, tied } of namedPairs(words)) {
      // "Latitude, 48.1, Longitude, 11.5" is a title, and "48.1, N, 11.5, E" is data.
      const besideNumbers = (step: number) =>
        [x, y].every((at) => isCoordinate(header[at + step] ?? ''));
      if (besideNumbers(1) || besideNumbers(-1)) continue;
      const columns = { kind: 'two', x, y, z: heightColumn(words) } as const;
      const layout = { headerRow, firstRow: headerRow + 1, columns, sure: !tied, naming };
      const proves = (row: string[]) => isCoordinate(row[x] ?? '') && isCoordinate(row[y] ?? '');
      const data = rows.slice(headerRow + 1).filter(proves);
      const measures =
        ALSO_LENGTH.test(words[x]!) && !data.some((row) => /°|[.,]\d{4}/.test(row[x]!));
      if (data.length && !measures) return layout;
      if (naming === 'degrees') unproven ??= { ...layout, sure: layout.sure && !measures };
    }
  }
  return unproven;
}

/** The header is the nearest row above that is wide enough, is not a comment and holds no data. */
function startingAt(
  rows: string[][],
  dataRow: number,
  columns: CsvColumns | null,
  sure: boolean,
): Layout {
  const used = columns?.kind === 'one' ? [columns.column] : columns ? [columns.x, columns.y] : [];
  const heads = (row: string[]) =>
    2 * filled(row) > filled(rows[dataRow]!) &&
    (used.length
      ? used.every((at) => /\p{L}/u.test(row[at] ?? '') && !/^(na|n\/a|null|none)$/i.test(row[at]!))
      : !isData(row));
  let headerRow = dataRow - 1;
  while (headerRow >= 0 && !heads(rows[headerRow]!)) headerRow--;
  return { headerRow, firstRow: headerRow < 0 ? dataRow : headerRow + 1, columns, sure };
}

function byCell(rows: string[][], test: (cell: string) => unknown, sure: boolean) {
  const dataRow = rows.findIndex((row) => row.some(test));
  const column = rows[dataRow]?.findIndex(test);
  if (column === undefined) return undefined;
  const below = rows.slice(dataRow).flatMap((row) => row[column] || []);
  if (2 * below.filter(test).length < below.length) return undefined;
  return startingAt(rows, dataRow, { kind: 'one', column, xFirst: false }, sure);
}

function byPair(rows: string[][]): Layout | undefined {
  const layout = byCell(rows, splitPair, false);
  if (layout?.columns?.kind !== 'one') return undefined;
  const { column } = layout.columns;
  const header = wordsOf(rows[layout.headerRow]?.[column] ?? '');
  const xFirst = /(lon|lng).*lat|^x ?y$/.test(header);
  const lettered = axisOf(splitPair(rows[layout.firstRow]?.[column] ?? '')?.[0] ?? '');
  const sure = xFirst || /lat.*(lon|lng)/.test(header) || !!lettered;
  return { ...layout, columns: { ...layout.columns, xFirst }, sure };
}

function byLetters(rows: string[][]): Layout | undefined {
  for (const [dataRow, row] of rows.slice(0, HEADER_ROWS).entries()) {
    const axes = row.map(axisOf);
    const [x, y] = [axes.indexOf('lon'), axes.indexOf('lat')];
    if (x >= 0 && y >= 0) return startingAt(rows, dataRow, { kind: 'two', x, y }, true);
  }
  return undefined;
}

/** With no header: a surveyor's point, northing, easting and height, or a list of degrees. */
function guessColumns(row: string[], below: string[][]): CsvColumns | null {
  const numeric = row.map(
    (_, at) => 2 * below.filter((each) => isCoordinate(each[at] ?? '')).length > below.length,
  );
  const fractional = row.map((_, at) => below.some((each) => /[.,]0*[1-9]/.test(each[at] ?? '')));
  const numbered = numeric[0] && !fractional[0] && numeric[1] && numeric[2];
  const starts = row
    .map((_, at) => at)
    .filter((at) => numeric[at] && numeric[at + 1] && !(numbered && at === 0));
  const first = starts.find((at) => fractional[at] && fractional[at + 1]) ?? starts[0];
  if (first === undefined) return null;
  const [a = 0, b = 0] = [first, first + 1].map((at) =>
    Math.abs(readCoordinate(row[at] ?? '', 'lon')),
  );
  const degrees = a <= 180 && b <= 180;
  const xFirst = degrees ? a > 90 : a < 1e6 && b >= 1e6;
  const [x, y] = xFirst ? [first, first + 1] : [first + 1, first];
  return { kind: 'two', x, y, z: !degrees && numeric[first + 2] ? first + 2 : undefined };
}

function byNumbers(rows: string[][]): Layout | undefined {
  const dataRow = rows.findIndex((row) => row.filter(isCoordinate).length >= 2);
  if (dataRow < 0) return undefined;
  const layout = startingAt(rows, dataRow, null, false);
  if (layout.headerRow >= 0) return layout;
  const below = rows.slice(dataRow, dataRow + 50).filter(filled);
  const isYear = (cell: string) => /^(19|20)\d\d$/.test(cell);
  if (rows[dataRow]!.filter(isCoordinate).every(isYear))
    return { ...layout, headerRow: dataRow, firstRow: dataRow + 1 };
  return { ...layout, columns: guessColumns(rows[dataRow]!, below) };
}

/** The ways to find positions in a table's first rows, the surest first. */
export const LAYOUT_FINDERS: ((rows: string[][]) => Layout | undefined)[] = [
  (rows) => byCell(rows, isGeometry, true),
  byHeaders,
  byLetters,
  byPair,
  byNumbers,
];
