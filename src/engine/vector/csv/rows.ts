import { parse } from 'papaparse';

import { UserError } from '@core/errors';
import { mostOf, requireWithin } from '@core/exchange/limits';

import { type Layout, LAYOUT_FINDERS } from './layout';

/** The comma is last of the real ones, because it may be the decimal mark. */
const DELIMITERS = ['\t', ';', '|', ',', ' '];
const SAMPLE_ROWS = 300;
/** A list of unquoted geometries, perhaps under a one-word header. Their commas are their own. */
const BARE_WKT = /^\s*(\w+\n)?[A-Z ]+\([-+.,()\dA-Z ]*\)(\n|$)/;
/** A row that has two numbers side by side before any other delimiter. */
const SPACED_NUMBERS = /^ *([^\s,;|(]+ +){0,3}-?\d[\d.]{3,} +-?\d[\d.]{3,}( [^\n;|\t]*)?$/gm;

function split(text: string, delimiter: string, preview: number) {
  const spaced = delimiter === ' ' ? text.replace(/[ \t]+/g, ' ').replace(/^ | $/gm, '') : text;
  const { data, errors } = parse<string[]>(spaced, { delimiter, newline: '\n', preview });
  for (const row of data) for (let at = 0; at < row.length; at++) row[at] = row[at]!.trim();
  return { rows: data, errors };
}

/** How many rows have the commonest width, of two columns or more, and sound quotes. */
function regularRows({ rows, errors }: ReturnType<typeof split>): number {
  const counts = new Map<number, number>();
  for (const { length } of rows) if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  return Math.max(0, ...counts.values()) - errors.length / 2;
}

function delimiterOf(text: string): string {
  // Enough for the first rows, unless they hold outlines.
  const head = text.slice(0, text.indexOf('\n', 100_000) + 1 || undefined);
  if (BARE_WKT.test(head)) return '\t';
  const scores = DELIMITERS.map((delimiter) => {
    if (delimiter === ' ') return Math.min(head.match(SPACED_NUMBERS)?.length ?? 0, SAMPLE_ROWS);
    const score = regularRows(split(head, delimiter, SAMPLE_ROWS));

    // Decimal commas are as regular as any delimiter, so another wins with fewer rows.
    return delimiter === ',' ? Math.max(score, 0.2) * 0.6 : score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

/** A table's trimmed cells, empty rows included so that rows keep their numbers. */
export function readRows(file: string): { rows: string[][]; layout: Layout | undefined } {
  let text = file.replace(/[\0\x1a]+/g, '').replace(/\r\n?/g, '\n');
  const stated = /^"?sep=(.)"?.*/i.exec(text);
  if (stated) text = text.slice(stated[0].length);
  const delimiter = stated?.[1] ?? delimiterOf(text);
  // People type a space after the delimiter, which would hide the quotes of the next cell.
  if (text.includes(`${delimiter} "`))
    text = text.replace(/(?<=^|[,;|\t]) *("[^"]*(?:""[^"]*)*")/gm, '$1');

  const { rows, errors } = split(text, delimiter, 3 * mostOf('features'));
  requireWithin('features', (rows.length + 1) / 3);
  const swallowing = errors.find(
    ({ code, row = 0 }) =>
      code === 'MissingQuotes' || rows[row]?.some((cell) => cell.includes('\n')),
  );
  if (swallowing) {
    throw new UserError(
      `A quotation mark in row ${(swallowing.row ?? 0) + 1} is not closed, so the file is cut ` +
        'off or damaged. Mend that row, then try again.',
    );
  }
  const sample = rows.slice(0, SAMPLE_ROWS);
  for (const { length } of sample) requireWithin('fields', length);
  for (const find of LAYOUT_FINDERS) {
    const layout = find(sample);
    if (layout) return { rows, layout };
  }
  return { rows, layout: undefined };
}
